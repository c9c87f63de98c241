import express from 'express';
import helmet from 'helmet';
import { createUserLoader, requireProfile } from './middleware/authentication.js';
import { createErrorHandler, sendProblemJson } from './middleware/errorHandler.js';
import { createWriteLimiter } from './middleware/rateLimits.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createBodyParser, createRequestValidator, parseQuery } from './middleware/validation.js';
import { createPagesRouter } from './pages/routes.js';

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param context `{ config, db, clock, logger, passkeyVerifier, pushGateway, realtime, features }`
 * @param middleware The entry point's own middleware, which runs before every route.
 */
export function createApp(context, middleware = []) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('query parser', parseQuery);
  app.set('etag', false);

  app.use(createRequestLogger(context));
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(disableCaching, ...middleware);
  app.use(createPagesRouter(context));

  app.use(createUserLoader(context));
  app.use(createBodyParser(context));
  app.use(createRequestValidator(context));
  app.use(requireProfile);
  app.use(createWriteLimiter(context));

  app.get('/health', async (_request, response) => {
    await context.db.raw('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(context.features.flatMap((feature) => feature.createRouter?.(context) ?? []));

  app.use(createErrorHandler(context, sendProblemJson));
  return app;
}
