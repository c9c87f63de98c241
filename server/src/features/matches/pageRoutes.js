import { Router } from 'express';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { MATCH_TEXTS } from './texts.js';

export function createMatchPageRouter(context) {
  const router = Router();

  // The page reads no match: only the app, after sign-in, can tell who may see it.
  router.get('/m/:id', (request, response) => {
    const { pageTitle, pageDescription } = MATCH_TEXTS[getPageLocale(request)];
    return renderPage(context, {
      request,
      response,
      title: pageTitle,
      description: pageDescription,
      appPath: `/m/${encodeURIComponent(request.params.id)}`,
      cover: { surface: 'clay', heading: pageTitle },
    });
  });

  return router;
}
