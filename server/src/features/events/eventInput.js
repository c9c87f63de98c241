import { createProblem } from '../../problems/index.js';
import { DAY_MS } from '../../utils/dates.js';
import { cleanLine, cleanMultilineText, normalizeSearchText } from '../../utils/text.js';
import { calculateListedUntil } from './eventTimes.js';
import { parseSignupUrl } from './signupUrl.js';

const MAX_LEAD_TIME_MS = 731 * DAY_MS;

// In order of importance to a player: a notification names the first group that changed.
const FIELDS_BY_CHANGE = {
  time: ['startsAt', 'endsAt'],
  location: ['lat', 'lon', 'ownAddress'],
  details: ['kind', 'title', 'description', 'signupUrl'],
};

/** Returns `{ lat, lon }`, or null when both are absent. */
export function parseCoordinates({ lat, lon }) {
  if ((lat === undefined) !== (lon === undefined)) {
    throw createProblem('INCOMPLETE_COORDINATES', { field: lat === undefined ? 'lat' : 'lon' });
  }
  return lat === undefined ? null : { lat, lon };
}

function parseTexts(input) {
  const title = cleanLine(input.title);
  if (!title) {
    throw createProblem('EVENT_TITLE_REQUIRED', { field: 'title' });
  }
  const description = cleanMultilineText(input.description ?? '');
  return { title, description, searchText: normalizeSearchText(`${title} ${description}`) };
}

function parseTimes(input, { now, timeZone, currentStartsAt }) {
  const startsAt = new Date(input.startsAt);
  const endsAt = input.endsAt ? new Date(input.endsAt) : null;
  // A running event stays editable as long as startsAt is unchanged.
  if (startsAt < now && startsAt.getTime() !== currentStartsAt?.getTime()) {
    throw createProblem('EVENT_START_IN_PAST', { field: 'startsAt' });
  }
  if (endsAt && endsAt <= startsAt) {
    throw createProblem('EVENT_END_BEFORE_START', { field: 'endsAt' });
  }
  for (const [field, instant] of Object.entries({ startsAt, endsAt })) {
    if (instant && instant - now > MAX_LEAD_TIME_MS) {
      throw createProblem('EVENT_TOO_FAR_AHEAD', { field });
    }
  }
  return { startsAt, endsAt, listedUntil: calculateListedUntil({ startsAt, endsAt, timeZone }) };
}

function parseLocation(input, club) {
  const coordinates = parseCoordinates(input);
  return coordinates
    ? { hasOwnLocation: true, ...coordinates, ownAddress: cleanLine(input.address ?? '') }
    : { hasOwnLocation: false, lat: club.lat, lon: club.lon, ownAddress: '' };
}

function parseOptionalSignupUrl(text) {
  if (!text?.trim()) {
    return null;
  }
  const signupUrl = parseSignupUrl(text);
  if (!signupUrl) {
    throw createProblem('INVALID_SIGNUP_URL', { field: 'signupUrl' });
  }
  return signupUrl;
}

/** Converts an EventInput to column values, or throws a problem that names the invalid `field`. */
export function parseEventInput(input, { club, now, currentStartsAt }) {
  return {
    kind: input.kind,
    ...parseTexts(input),
    ...parseTimes(input, { now, timeZone: club.timeZone, currentStartsAt }),
    ...parseLocation(input, club),
    signupUrl: parseOptionalSignupUrl(input.signupUrl),
  };
}

/** Returns 'time', 'location' or 'details', or undefined when `fields` changes nothing. */
export function classifyEventChange(event, fields) {
  const isChanged = (name) => event[name]?.valueOf() !== fields[name]?.valueOf();
  return Object.keys(FIELDS_BY_CHANGE).find((change) => FIELDS_BY_CHANGE[change].some(isChanged));
}
