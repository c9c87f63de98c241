import { buildPage, decodeCursor } from '../../database/paging.js';
import { normalizeSearchText } from '../../utils/text.js';
import { parseCoordinates } from './eventInput.js';
import { toEventPin, toEventSummary } from './eventResponses.js';
import { PIN_COLUMNS_SQL, SUMMARY_COLUMNS_SQL } from './eventSql.js';
import { calculateDayRange } from './eventTimes.js';
import {
  findNearestEventLocation,
  listClubsInRadius,
  searchNearbyEvents,
  searchSavedEvents,
} from './searchQueries.js';

const HOME_EVENT_COUNT = 3;
const MAX_MAP_EVENTS = 200;
const MAX_MAP_CLUBS = 100;
// Widening in steps keeps the common case from sorting every event of a country.
const NEAREST_EVENT_RADII_KM = [50, 200, 1000];

function buildSearch(context, { user, filters }) {
  const now = context.clock.now();
  const { lat, lon } = parseCoordinates(filters) ?? user;
  const { dates } = filters;
  return {
    viewer: { id: user.id, lat, lon },
    hasCoordinates: lat !== null,
    radiusKm: filters.km ?? user.radiusKm,
    now,
    kind: filters.kind,
    dayRange: dates && calculateDayRange({ dates, now, timeZone: user.timeZone }),
    text: normalizeSearchText(filters.query ?? ''),
    isSavedOnly: filters.saved,
  };
}

async function searchEvents({ db }, search) {
  if (search.isSavedOnly) {
    return searchSavedEvents(db, search);
  }
  return search.hasCoordinates ? searchNearbyEvents(db, search) : [];
}

export async function listEvents(context, { user, filters, cursor, limit }) {
  const search = buildSearch(context, { user, filters });
  const after = decodeCursor(cursor, ['instant', 'uuid']);
  const events = await searchEvents(context, {
    ...search,
    columnsSql: SUMMARY_COLUMNS_SQL,
    after,
    limit: limit + 1,
  });
  return buildPage(events, {
    limit,
    getCursorValues: (event) => [event.startsAt, event.id],
    mapRow: (event) => toEventSummary(event, search.now),
  });
}

export async function loadHomeSections(context, { user }) {
  const { items } = await listEvents(context, { user, filters: {}, limit: HOME_EVENT_COUNT });
  return { events: items };
}

export async function getNearestEvent(context, { user, filters }) {
  const search = buildSearch(context, { user, filters });
  for (const radiusKm of search.hasCoordinates ? NEAREST_EVENT_RADII_KM : []) {
    const location = await findNearestEventLocation(context.db, { ...search, radiusKm });
    if (location) {
      return { location };
    }
  }
  return { location: null };
}

export async function getEventMap(context, { user, filters }) {
  const search = buildSearch(context, { user, filters });
  const [events, clubs] = await Promise.all([
    searchEvents(context, { ...search, columnsSql: PIN_COLUMNS_SQL, limit: MAX_MAP_EVENTS + 1 }),
    search.hasCoordinates && !search.isSavedOnly
      ? listClubsInRadius(context.db, { ...search, limit: MAX_MAP_CLUBS })
      : [],
  ]);
  return {
    events: events.slice(0, MAX_MAP_EVENTS).map((event) => toEventPin(event, search.now)),
    hasMoreEvents: events.length > MAX_MAP_EVENTS,
    clubs,
  };
}
