import { Router } from 'express';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { deletionTexts } from './deletionTexts.js';
import { privacyTexts } from './privacyTexts.js';
import { termsTexts } from './termsTexts.js';

const TEMPLATE = new URL('./legalPage.eta', import.meta.url);
const CONTACT_HEADINGS = { en: 'Contact', es: 'Contacto' };

const PAGES = [
  { path: '/terms', texts: termsTexts, surface: 'grass' },
  { path: '/privacy', texts: privacyTexts, surface: 'hard' },
  { path: '/delete-account', texts: deletionTexts, surface: 'clay', appPath: '/delete-account' },
];

export function createLegalPageRouter(context) {
  const router = Router();
  const { contactEmail } = context.config;

  for (const { path, texts, surface, appPath } of PAGES) {
    router.get(path, (request, response) => {
      const locale = getPageLocale(request);
      const { title, description, sections } = texts[locale];
      renderPage(context, {
        request,
        response,
        title,
        description,
        appPath,
        cover: { surface },
        template: TEMPLATE,
        data: { description, sections, contactEmail, contactHeading: CONTACT_HEADINGS[locale] },
      });
    });
  }

  return router;
}
