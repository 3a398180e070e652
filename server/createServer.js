import compression from 'compression';
import express from 'express';
import { createIdentityLoader } from './auth/createIdentityLoader.js';
import { createPdfRenderer } from './documents/createPdfRenderer.js';
import { createApiRouter } from './http/createApiRouter.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createErrorHandler } from './http/handleError.js';
import { createSecurityMiddleware } from './http/security.js';
import { createBackgroundTasks } from './jobs/createBackgroundTasks.js';
import { createPortalRouter } from './portal/createPortalRouter.js';
import { routeTable } from './routeTable.js';
import { createChangeFeed } from './sync/changeFeed.js';
import { createWriteBatcher } from './writes/createWriteBatcher.js';

// A smaller response fits a few packets, and compressing it costs more time than it saves.
const MIN_COMPRESSED_BYTES = 4096;

/**
 * Builds the Express application from injected dependencies. `close` releases what the server opened
 * itself; the caller still owns `pool` and the listening socket.
 */
export function createServer({ pool, mailer, clock, config, logger }) {
  const changeFeed = createChangeFeed({ pool, logger });
  const backgroundTasks = createBackgroundTasks(logger);
  const pdfRenderer = createPdfRenderer({ chromiumPath: config.chromiumPath, logger });
  const dependencies = {
    pool,
    mailer,
    clock,
    config,
    logger,
    backgroundTasks,
    changeFeed,
    pdfRenderer,
    loadIdentity: createIdentityLoader(pool),
    runPaymentWrite: createWriteBatcher({ pool, changeFeed }),
  };

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.trustProxy);
  app.use(createRequestLogger(logger));
  app.use(createSecurityMiddleware(config));
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));
  app.use('/api', createApiRouter(routeTable, dependencies));
  app.use(createPortalRouter(config));
  app.use(createErrorHandler(logger));

  /** Ends the waiting long polls, so that a shutdown does not wait for their timeout. */
  const endLongPolls = changeFeed.close;

  async function close() {
    await endLongPolls();
    await backgroundTasks.waitUntilIdle();
    await pdfRenderer.close();
  }

  return { app, dependencies, endLongPolls, close };
}
