import path from 'node:path';
import express from 'express';
import { createNotFoundError } from '../http/errors.js';
import { renderAccountDeletionPage } from './accountDeletionPage.js';
import { renderPrivacyPage } from './privacyPage.js';

// Expo puts a content hash in the name of every file in these directories.
const HASHED_DIRECTORIES = ['_expo', 'assets'];

function addBuildRoutes(router, portalDirectory) {
  for (const directory of HASHED_DIRECTORIES) {
    const options = { immutable: true, maxAge: '1y', redirect: false };
    router.use(`/${directory}`, express.static(path.join(portalDirectory, directory), options));
  }
  router.use(express.static(portalDirectory, { index: false, redirect: false }));

  // Any other path is a screen, except a missing file, which must not get an HTML response.
  router.get('/{*screen}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    const options = { root: portalDirectory, headers: { 'Cache-Control': 'no-cache' } };
    return response.sendFile('index.html', options, (error) => error && next());
  });
}

/** Serves the public pages and, from `config.portalDirectory` if it is set, the web portal. */
export function createPortalRouter(config) {
  const router = express.Router();
  router.get('/privacy', (_, response) => response.send(renderPrivacyPage(config)));
  router.get('/account-deletion', (_, response) =>
    response.send(renderAccountDeletionPage(config)),
  );
  if (config.portalDirectory) addBuildRoutes(router, config.portalDirectory);
  router.use(() => {
    throw createNotFoundError('page');
  });
  return router;
}
