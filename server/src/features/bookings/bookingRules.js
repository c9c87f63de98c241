import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../utils/dates.js';
import { getLocalDay } from '../../utils/wallClock.js';
import { addDays } from '../courts/slots.js';

export const MAX_FUTURE_BOOKINGS = 2;
export const CANCELLATION_CUTOFF_MINUTES = 120;
export const BOOKING_WINDOW_DAYS = 60;

export function getLastBookableDay(now, timeZone) {
  return addDays(getLocalDay(now, timeZone), BOOKING_WINDOW_DAYS);
}

/** Returns the last instant at which a member can cancel a booking that begins at `start`. */
export function getCancellationDeadline(start) {
  return addMilliseconds(start, -CANCELLATION_CUTOFF_MINUTES * MINUTE_MS);
}

export function canMemberCancel(booking, now) {
  return booking.state === 'booked' && now <= getCancellationDeadline(booking.start);
}

function getReminderTime(start) {
  return addMilliseconds(start, -HOUR_MS);
}

/** Maps a booking row to the API's Booking. Only the member who holds it sees its match. */
export function toBooking(row, { viewerId, now }) {
  const isOwner = row.userId === viewerId;
  return {
    id: row.id,
    userId: row.userId,
    clubId: row.clubId,
    clubName: row.clubName,
    timeZone: row.timeZone,
    courtId: row.courtId,
    courtName: row.courtName,
    surface: row.surface,
    start: row.start,
    end: row.end,
    state: row.state,
    createdAt: row.createdAt,
    cancelUntil: getCancellationDeadline(row.start),
    canCancel: canMemberCancel(row, now),
    cancellationReason: row.cancellationReason,
    remindAt: getReminderTime(row.start),
    matchId: isOwner ? row.matchId : null,
    opponentName: isOwner ? row.opponentName : null,
  };
}
