import { Router } from 'express';
import { DateTime } from 'luxon';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { formatDateTime } from '../../utils/dates.js';
import { isUuid } from '../../utils/formats.js';
import { getEventPath, getEventStatus } from './eventResponses.js';
import { EVENT_PAGE_TEXTS } from './pageTexts.js';
import { findEvent } from './queries.js';

const SURFACES_BY_KIND = { tournament: 'clay', clinic: 'hard', event: 'grass' };

function formatFullDateTime(instant, { locale, timeZone }) {
  const { dateTimeFormat } = EVENT_PAGE_TEXTS[locale];
  return DateTime.fromJSDate(instant, { zone: timeZone, locale }).toFormat(dateTimeFormat);
}

function buildEventPage(event, { locale, now }) {
  const texts = EVENT_PAGE_TEXTS[locale];
  const timeOptions = { locale, timeZone: event.timeZone };
  const closedLabel = texts.closedStatus[getEventStatus(event, now)];
  const start = formatDateTime(event.startsAt, timeOptions);
  const summary = `${start} · ${event.clubName}`;
  return {
    template: new URL('./eventPage.eta', import.meta.url),
    title: event.title,
    description: closedLabel ? `${closedLabel} · ${summary}` : summary,
    appPath: getEventPath(event.id),
    cover: {
      surface: SURFACES_BY_KIND[event.kind],
      badge: [texts.kind[event.kind], closedLabel].filter(Boolean).join(' · '),
      heading: event.title,
      subheading: summary,
    },
    data: {
      event,
      texts,
      closedLabel,
      start: formatFullDateTime(event.startsAt, timeOptions),
      end: event.endsAt && formatFullDateTime(event.endsAt, timeOptions),
    },
  };
}

function buildNotFoundPage(locale) {
  const { title, description } = EVENT_PAGE_TEXTS[locale].notFound;
  return { status: 404, title, description, cover: { surface: 'hard', heading: title } };
}

export function createEventPageRouter(context) {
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
