import { object } from 'yup';
import { createMoment, createTextSchema } from '../../utils';

export const MAX_LENGTHS = { title: 120, description: 2000, address: 120, signupUrl: 2000 };
const ISO_SATURDAY = 6;
const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION_HOURS = 2;

// The server owns the rules for dates and links, and names the field that breaks one.
export const eventFormSchema = object({
  title: createTextSchema({ maxLength: MAX_LENGTHS.title, isRequired: true }),
  description: createTextSchema({ maxLength: MAX_LENGTHS.description }),
  address: createTextSchema({ maxLength: MAX_LENGTHS.address }),
  signupUrl: createTextSchema({ maxLength: MAX_LENGTHS.signupUrl }),
});

/** An empty form that starts on the Saturday of next week. */
export function buildNewValues({ timeZone }) {
  const nextSaturday = createMoment(Date.now(), timeZone).add(1, 'week').isoWeekday(ISO_SATURDAY);
  return {
    kind: 'tournament',
    title: '',
    description: '',
    startsAt: nextSaturday.hour(DEFAULT_START_HOUR).startOf('hour').toISOString(),
    endsAt: null,
    signupUrl: '',
    pin: null,
    address: '',
  };
}

export function buildEditValues(event) {
  return {
    kind: event.kind,
    title: event.title,
    description: event.description,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    signupUrl: event.signupUrl ?? '',
    pin: event.hasOwnLocation ? { lat: event.lat, lon: event.lon } : null,
    address: event.hasOwnLocation ? event.address : '',
  };
}

/** Copies `event` to its next weekly occurrence in the future, at the same wall-clock time. */
export function buildDuplicateValues(event) {
  const { startsAt, endsAt, timeZone } = event;
  const now = createMoment(Date.now(), timeZone);
  const weekCount = Math.max(now.diff(createMoment(startsAt, timeZone), 'weeks'), 0) + 1;
  const shiftInstant = (instant) =>
    createMoment(instant, timeZone).add(weekCount, 'weeks').toISOString();
  return {
    ...buildEditValues(event),
    startsAt: shiftInstant(startsAt),
    endsAt: endsAt && shiftInstant(endsAt),
  };
}

/** @returns {import('../../api/apiTypes').EventInput} */
export function buildEventInput({ pin, address, ...values }) {
  return pin ? { ...values, ...pin, address } : values;
}

export function suggestEnd(startsAt) {
  return createMoment(startsAt).add(DEFAULT_DURATION_HOURS, 'hours').toDate();
}

/** Returns the end that keeps the duration. An `endsAt` that is null or not after `startsAt` stays. */
export function shiftEnd({ startsAt, endsAt, nextStartsAt }) {
  const durationMs = endsAt ? createMoment(endsAt).diff(startsAt) : 0;
  return durationMs > 0 ? createMoment(nextStartsAt).add(durationMs, 'ms').toISOString() : endsAt;
}
