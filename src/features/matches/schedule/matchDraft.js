import { createMoment } from '../../../utils';

/**
 * @typedef {{ kind: 'link' | 'open' } | { kind: 'player', playerId: string }} Recipient
 * @typedef {import('../../../api/apiTypes').CourtOption} CourtOption
 */

/** Values of the form's `courtKey` that name no particular court. */
const ANY_COURT = 'any';
export const NO_COURT = 'none';

/** @returns {Recipient} */
export function getInitialRecipient({ opponentId, mode }) {
  if (opponentId) {
    return { kind: 'player', playerId: opponentId };
  }
  return { kind: mode === 'open' ? 'open' : 'link' };
}

/** A free court is chosen by its club, so that the choice survives a change of time. */
export function getCourtKey(court) {
  return court.bookingId ?? `club:${court.clubName}`;
}

/** A booking serves any time that it covers. A free slot is booked from its start. */
export function isCourtUsableAt(court, scheduledAt) {
  return court.bookingId
    ? createMoment(scheduledAt).isBetween(court.start, court.end, null, '[)')
    : createMoment(scheduledAt).isSame(court.start);
}

/** @returns {CourtOption | null} The chosen court, or else the first that serves the time. */
export function findSelectedCourt({ courts, courtKey, scheduledAt }) {
  if (courtKey === NO_COURT) {
    return null;
  }
  const usableCourts = courts.filter((court) => isCourtUsableAt(court, scheduledAt));
  return usableCourts.find((court) => getCourtKey(court) === courtKey) ?? usableCourts[0] ?? null;
}

function getSuggestedTime({ times, freeCourts, bookings }, bookingId) {
  const requestedBooking = bookings.find((booking) => booking.bookingId === bookingId);
  const courts = [...bookings, ...freeCourts];
  const timeWithCourt = times.find((time) => courts.some((court) => isCourtUsableAt(court, time)));
  return requestedBooking?.start ?? timeWithCourt ?? times[0];
}

/** Replaces the last of `times` with `requestedTime`, unless it is null or already listed. */
export function includeRequestedTime(times, requestedTime) {
  return !requestedTime || times.includes(requestedTime)
    ? times
    : [requestedTime, ...times.slice(0, -1)].sort();
}

/** Builds the form's values from the suggestions, which are undefined while they load. */
export function buildSuggestedValues({ suggestions, bookingId, initialTime }) {
  return {
    scheduledAt: initialTime ?? (suggestions && getSuggestedTime(suggestions, bookingId)) ?? null,
    courtKey: bookingId ?? ANY_COURT,
    place: suggestions?.place ?? '',
    format: suggestions?.format ?? 'bo3',
    note: '',
  };
}

/** @returns {import('../../../api/apiTypes').NewMatchCourt} */
export function buildCourtFields(court) {
  return court.bookingId ? { bookingId: court.bookingId } : { courtId: court.courtId };
}

/** @returns {import('../../../api/apiTypes').NewMatch} */
export function buildNewMatch({ recipient, court, values: { scheduledAt, place, format, note } }) {
  return {
    opponentId: recipient.playerId,
    isOpen: recipient.kind === 'open',
    scheduledAt,
    format,
    note,
    ...(court ? buildCourtFields(court) : { place }),
  };
}
