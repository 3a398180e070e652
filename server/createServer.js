import express from 'express';
import { createApiRouter } from './http/createApiRouter.js';
import { createErrorHandler } from './http/handleError.js';
import { routeTable } from './routeTable.js';
import { createChangeFeed } from './sync/changeFeed.js';

/**
 * Builds the Express application from what it is handed. `close` releases what the server opened
 * itself; the caller still owns `pool` and the listening socket.
 */
export function createServer({ pool, mailer, clock, config, logger }) {
  const changeFeed = createChangeFeed();
  const dependencies = { pool, mailer, clock, config, logger, changeFeed };

  const app = express();
  app.set('etag', false);
  app.use('/api', createApiRouter(routeTable, dependencies));
  app.use(createErrorHandler(logger));

  async function close() {}

  return { app, dependencies, close };
}
