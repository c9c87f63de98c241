import { formatClubDateTime } from '../../utils/clubDateTime.js';
import { getEventPath } from './eventResponses.js';

const EVENT_LIST_PATH = '/find?segment=events';

const TEXTS = {
  en: {
    nearby: {
      tournament: 'New tournament near you',
      clinic: 'New clinic near you',
      event: 'New event near you',
    },
    changed: { time: 'New time', location: 'New location', details: 'Updated' },
    reminder: 'Tomorrow',
    cancelled: 'Cancelled',
    removed: 'An event you saved is no longer available',
    formatNearbyCount: (count) => `${count} new events near you`,
    formatFirstAndOthers: (title, otherCount) => `${title} and ${otherCount} more`,
  },
  es: {
    nearby: {
      tournament: 'Nuevo torneo cerca de ti',
      clinic: 'Nuevo clínic cerca de ti',
      event: 'Nuevo evento cerca de ti',
    },
    changed: { time: 'Nuevo horario', location: 'Nueva ubicación', details: 'Actualizado' },
    reminder: 'Mañana',
    cancelled: 'Cancelado',
    removed: 'Un evento que guardaste ya no está disponible',
    formatNearbyCount: (count) => `${count} eventos nuevos cerca de ti`,
    formatFirstAndOthers: (title, otherCount) => `${title} y ${otherCount} más`,
  },
};

export function buildNotificationData({ id, kind, title, startsAt, timeZone, clubName }) {
  return { eventId: id, kind, title, startsAt, timeZone, clubName };
}

function formatStartAndClub({ data, locale, timeZone }) {
  const options = { locale, clubTimeZone: data.timeZone, readerTimeZone: timeZone };
  return `${formatClubDateTime(data.startsAt, options)} · ${data.clubName}`;
}

function defineSavedEventType(getPrefix) {
  return {
    category: 'savedEvent',
    tab: 'Find',
    render: ({ data, locale, timeZone }) => ({
      title: `${getPrefix(TEXTS[locale], data)}: ${data.title}`,
      body: formatStartAndClub({ data, locale, timeZone }),
      link: getEventPath(data.eventId),
    }),
  };
}

function renderNearbyEvents({ data, locale, timeZone }) {
  const texts = TEXTS[locale];
  if (data.eventCount === 1) {
    return {
      title: texts.nearby[data.kind],
      body: `${data.title} · ${formatStartAndClub({ data, locale, timeZone })}`,
      link: getEventPath(data.eventId),
    };
  }
  return {
    title: texts.formatNearbyCount(data.eventCount),
    body: texts.formatFirstAndOthers(data.title, data.eventCount - 1),
    link: EVENT_LIST_PATH,
  };
}

export const eventNotificationTypes = {
  nearbyEvents: { category: 'nearbyEvent', tab: 'Find', render: renderNearbyEvents },
  eventReminder: defineSavedEventType((texts) => texts.reminder),
  eventChanged: defineSavedEventType((texts, data) => texts.changed[data.change]),
  eventCancelled: defineSavedEventType((texts) => texts.cancelled),
  eventRemoved: {
    category: 'savedEvent',
    tab: 'Find',
    render: ({ data, locale, timeZone }) => ({
      title: TEXTS[locale].removed,
      body: formatStartAndClub({ data, locale, timeZone }),
      link: EVENT_LIST_PATH,
    }),
  },
};
