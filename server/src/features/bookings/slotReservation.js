import { createProblem } from '../../problems/index.js';
import { getLocalDay } from '../../utils/wallClock.js';
import { lockCourtForBooking } from '../courts/queries.js';
import { findSlot, getDayPeriod } from '../courts/slots.js';
import {
  BOOKING_WINDOW_DAYS,
  getLastBookableDay,
  MAX_FUTURE_BOOKINGS,
  toBooking,
} from './bookingRules.js';
import { insertBooking, listFutureBookings, lockMembership } from './queries.js';
import { listCourtSchedules } from './scheduleQueries.js';
import { listNearestFreeSlots } from './slotStatus.js';

function getBookableSlot(court, { start, now }) {
  const { timeZone } = court;
  const received = `received ${start.toISOString()}`;
  if (!court.active) {
    throw createProblem('COURT_DISABLED', { detail: `court ${court.id} is disabled` });
  }
  if (start <= now) {
    throw createProblem('SLOT_STARTED', { detail: `start must be in the future, ${received}` });
  }
  if (start >= getDayPeriod(getLastBookableDay(now, timeZone), timeZone).end) {
    throw createProblem('BOOKING_NOT_OPEN', {
      detail: `start must be within ${BOOKING_WINDOW_DAYS} days, ${received}`,
      limit: BOOKING_WINDOW_DAYS,
    });
  }
  const slot = findSlot(court, start, timeZone);
  if (!slot) {
    throw createProblem('INVALID_SLOT', { detail: `start must begin a slot, ${received}` });
  }
  return slot;
}

async function assertCourtOpen(db, { court, slot }) {
  const courts = await listCourtSchedules(db, { clubId: court.clubId, periods: [slot] });
  const { closures } = courts.find(({ id }) => id === court.id);
  if (closures.length > 0) {
    throw createProblem('COURT_CLOSED', {
      detail: `closure ${closures[0].id} overlaps the slot`,
      label: closures[0].label,
    });
  }
}

async function assertBelowBookingLimit(db, { clubId, userId, actorId, now }) {
  const bookings = await listFutureBookings(db, { clubId, userId, now });
  if (bookings.length >= MAX_FUTURE_BOOKINGS) {
    throw createProblem('BOOKING_LIMIT_REACHED', {
      detail: `a member can hold at most ${MAX_FUTURE_BOOKINGS} future bookings at a club`,
      limit: MAX_FUTURE_BOOKINGS,
      bookings: bookings.map((booking) => toBooking(booking, { viewerId: actorId, now })),
    });
  }
}

async function createSlotTakenProblem(db, { court, start, now }) {
  const { clubId, timeZone } = court;
  const day = getLocalDay(start, timeZone);
  const courts = await listCourtSchedules(db, { clubId, periods: [getDayPeriod(day, timeZone)] });
  return createProblem('SLOT_TAKEN', {
    alternatives: listNearestFreeSlots(courts, { courtId: court.id, start, day, timeZone, now }),
  });
}

/** Checks every booking rule, inserts the booking and returns its id. `db` is a transaction. */
export async function reserveSlot(db, { userId, actorId, courtId, start, isMadeWithMatch, now }) {
  const court = await lockCourtForBooking(db, { courtId });
  if (!court) throw createProblem('NOT_FOUND', { detail: `court ${courtId} does not exist` });
  const { clubId } = court;

  // Lock the membership row so concurrent requests cannot exceed MAX_FUTURE_BOOKINGS.
  if (!(await lockMembership(db, { clubId, userId }))) {
    throw createProblem('BOOKING_REQUIRES_MEMBERSHIP', {
      detail: `user ${userId} is not a member of club ${clubId}`,
    });
  }
  const slot = getBookableSlot(court, { start, now });
  await assertCourtOpen(db, { court, slot });
  await assertBelowBookingLimit(db, { clubId, userId, actorId, now });

  const booking = await insertBooking(db, {
    clubId,
    courtId,
    userId,
    ...slot,
    isMadeWithMatch,
    now,
  });
  if (!booking) throw await createSlotTakenProblem(db, { court, start, now });
  return booking.id;
}
