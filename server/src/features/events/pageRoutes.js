import { Router } from 'express';
import { DateTime } from 'luxon';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { formatDateTime } from '../../utils/dates.js';
import { isUuid } from '../../utils/formats.js';
import { getEventPath, getEventStatus } from './eventResponses.js';
import { PAGE_MESSAGES } from './pageMessages.js';
import { findEvent } from './queries.js';

const SURFACES_BY_KIND = { tournament: 'clay', clinic: 'hard', event: 'grass' };

function formatFullDateTime(instant, { locale, timeZone }) {
  const { dateTimeFormat } = PAGE_MESSAGES[locale];
  return DateTime.fromJSDate(instant, { zone: timeZone, locale }).toFormat(dateTimeFormat);
}

function buildEventPage(event, { locale, now }) {
  const messages = PAGE_MESSAGES[locale];
  const timeOptions = { locale, timeZone: event.timeZone };
  const closedLabel = messages.closedStatus[getEventStatus(event, now)];
  const start = formatDateTime(event.startsAt, timeOptions);
  const summary = `${start} · ${event.clubName}`;
  return {
    template: new URL('./eventPage.eta', import.meta.url),
    title: event.title,
    description: closedLabel ? `${closedLabel} · ${summary}` : summary,
    appPath: getEventPath(event.id),
    cover: {
      surface: SURFACES_BY_KIND[event.kind],
      badge: [messages.kind[event.kind], closedLabel].filter(Boolean).join(' · '),
      heading: event.title,
      subheading: summary,
    },
    data: {
      event,
      messages,
      closedLabel,
      start: formatFullDateTime(event.startsAt, timeOptions),
      end: event.endsAt && formatFullDateTime(event.endsAt, timeOptions),
    },
  };
}

function buildNotFoundPage(locale) {
  const { title, description } = PAGE_MESSAGES[locale].notFound;
  return { status: 404, title, description, cover: { surface: 'hard', heading: title } };
}

export function createPageRouter(context) {
  const router = Router();

  router.get('/e/:id', async (request, response) => {
    const locale = getPageLocale(request);
    const eventId = request.params.id;
    const event = isUuid(eventId) && (await findEvent(context.db, { eventId }));
    const page = event
      ? buildEventPage(event, { locale, now: context.clock.now() })
      : buildNotFoundPage(locale);
    renderPage(context, { request, response, ...page });
  });

  return router;
}
