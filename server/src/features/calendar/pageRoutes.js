import { Router } from 'express';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { renderCalendarFile } from './service.js';

const EXPIRED_LINK_TEXTS = {
  en: {
    title: 'This calendar link has expired',
    description: 'Go back to Volea and tap “Add to calendar” again.',
  },
  es: {
    title: 'Este enlace de calendario ha caducado',
    description: 'Vuelve a Volea y toca «Añadir al calendario» otra vez.',
  },
};

export function createCalendarPageRouter(context) {
  const router = Router();

  router.get('/calendar/:token', async (request, response) => {
    const calendarFile = await renderCalendarFile(context, { token: request.params.token });
    if (!calendarFile) {
      const texts = EXPIRED_LINK_TEXTS[getPageLocale(request)];
      const cover = { surface: 'hard', heading: texts.title };
      await renderPage(context, {
        request,
        response,
        status: 410,
        ...texts,
        cover,
        appPath: '/home',
      });
      return;
    }
    response
      .type('text/calendar')
      .set({ 'Cache-Control': 'no-store', 'Content-Disposition': 'inline; filename="volea.ics"' })
      .send(calendarFile);
  });

  return router;
}
