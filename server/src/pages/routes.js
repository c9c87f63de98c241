import { fileURLToPath } from 'node:url';
import express from 'express';
import { createErrorHandler } from '../middleware/errorHandler.js';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './appAssociation.js';
import { pageTexts } from './pageTexts.js';
import { getPageLocale, renderPage } from './renderPage.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));

function allowCaching(response) {
  response.set('Cache-Control', 'public, max-age=86400');
}

function getProblemTextKey({ status }) {
  if (status >= 500) {
    return 'unavailable';
  }
  return status === 429 ? 'rateLimited' : 'notFound';
}

function sendProblemPage(context, { request, response, problem }) {
  const texts = pageTexts[getPageLocale(request)][getProblemTextKey(problem)];
  renderPage(context, { request, response, status: problem.status, ...texts });
}

/** Everything outside the API contract: public pages, their assets and the association files. */
export function createPagesRouter(context) {
  const router = express.Router();
  router.use('/assets', express.static(ASSET_DIRECTORY, { setHeaders: allowCaching }));

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAssetLinks(context.config));
  });
  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAppSiteAssociation(context.config));
  });

  return router.use(
    context.features.flatMap((feature) => feature.createPageRouter?.(context) ?? []),
    createErrorHandler(context, (failure) => sendProblemPage(context, failure)),
  );
}
