import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { getClubRoom } from '../../realtime/rooms.js';
import { assertCourtAdmin } from '../courts/service.js';
import { markSubjectNotificationsRead } from '../notifications/service.js';
import { canMemberCancel, MAX_FUTURE_BOOKINGS, toBooking } from './bookingRules.js';
import { notifyBookingHolder } from './notifications.js';
import {
  deleteBookingsOfUser,
  findBooking,
  listBookingsByIds,
  listFutureBookings,
  listPastBookings,
  listUpcomingBookings,
  lockBooking,
  lockBookingMatches,
  markBookingsCancelled,
} from './queries.js';
import { scheduleBookingReminder } from './reminders.js';
import { listMemberClubs } from './scheduleQueries.js';
import { listClubFreeSlots } from './scheduleService.js';
import { reserveSlot } from './slotReservation.js';

function publishSlotUpdate(context, { clubId }) {
  publishEvent(context, { room: getClubRoom(clubId), event: 'slot:update', payload: { clubId } });
}

function publishBookingUpdates(context, bookings) {
  for (const { id, userId } of bookings) {
    publishEvent(context, {
      userIds: [userId],
      event: 'booking:update',
      payload: { bookingId: id },
    });
  }
  for (const clubId of new Set(bookings.map((booking) => booking.clubId))) {
    publishSlotUpdate(context, { clubId });
  }
}

export async function getBooking(context, { bookingId, viewerId }) {
  const row = await findBooking(context.db, { bookingId });
  if (!row) throw createProblem('NOT_FOUND', { detail: `booking ${bookingId} does not exist` });
  return toBooking(row, { viewerId, now: context.clock.now() });
}

export async function listBookings(context, { userId, tab, cursor, limit }) {
  const now = context.clock.now();
  const after = decodeCursor(cursor, ['instant', 'uuid']);
  const listRows = tab === 'past' ? listPastBookings : listUpcomingBookings;
  return buildPage(await listRows(context.db, { userId, now, after, limit }), {
    limit,
    getCursorValues: (row) => [row.start, row.id],
    mapRow: (row) => toBooking(row, { viewerId: userId, now }),
  });
}

export async function listFutureBookingIds(context, { userId, clubId }) {
  const rows = await listFutureBookings(context.db, { userId, clubId, now: context.clock.now() });
  return rows.map((row) => row.id);
}

/** Books the slot that begins at `start` (a Date) for `userId`. `actorId` made the request. */
export function createBooking(context, params) {
  const { userId, actorId = userId, courtId, start, isMadeWithMatch = false } = params;
  return runInTransaction(context, async (context) => {
    const now = context.clock.now();
    const reservation = { userId, actorId, courtId, start, isMadeWithMatch, now };
    const bookingId = await reserveSlot(context.db, reservation);
    const booking = await getBooking(context, { bookingId, viewerId: actorId });
    await scheduleBookingReminder(context, { booking });
    publishBookingUpdates(context, [booking]);
    return booking;
  });
}

export function createBookingForMember(context, { adminId, memberId, courtId, start }) {
  return runInTransaction(context, async (context) => {
    await assertCourtAdmin(context, { courtId, userId: adminId });
    const booking = await createBooking(context, {
      userId: memberId,
      actorId: adminId,
      courtId,
      start,
    });
    if (memberId !== adminId) {
      await notifyBookingHolder(context, { booking, type: 'bookingMadeByClub' });
    }
    return booking;
  });
}

/**
 * Cancels the active ones among `bookingIds`, within the caller's transaction. With a
 * `cancellationReason` the club cancels, and each member other than `actorId` is notified.
 */
export async function cancelBookings(context, { bookingIds, actorId, cancellationReason = null }) {
  const { db } = context;
  // Match workflows lock the match and then its booking. The same order here prevents a deadlock.
  await lockBookingMatches(db, { bookingIds });
  const cancelledIds = await markBookingsCancelled(db, { bookingIds, cancellationReason });
  const bookings = await listBookingsByIds(db, { bookingIds: cancelledIds });
  publishBookingUpdates(context, bookings);
  for (const booking of bookings) {
    // An unread reminder would still be displayed by the app's next background fetch.
    const subject = { userIds: [booking.userId], data: { bookingId: booking.id } };
    await markSubjectNotificationsRead(context, subject);
    if (cancellationReason && booking.userId !== actorId) {
      await notifyBookingHolder(context, { booking, type: 'bookingCancelledByClub' });
    }
  }
}

/** Locks and returns a booking that can serve a match of `userId` at `scheduledAt` (a Date). */
export async function getBookingForMatch(context, { userId, bookingId, scheduledAt }) {
  await lockBooking(context.db, { bookingId });
  const booking = await getBooking(context, { bookingId, viewerId: userId });
  const isCoveringMatch = booking.start <= scheduledAt && scheduledAt < booking.end;
  if (booking.userId !== userId || booking.state !== 'booked' || !isCoveringMatch) {
    throw createProblem('BOOKING_NOT_USABLE', {
      detail: `booking ${bookingId} must be the creator's own, be active and cover scheduledAt`,
    });
  }
  if (booking.matchId) {
    throw createProblem('BOOKING_IN_USE', {
      detail: `booking ${bookingId} already serves match ${booking.matchId}`,
    });
  }
  return booking;
}

/**
 * Cancels a booking that was made together with its match, unless `releasedAt` is after the
 * cancellation deadline. Returns whether it did. The caller clears the match.
 */
export async function releaseMatchBooking(
  context,
  { bookingId, releasedAt = context.clock.now() },
) {
  const row = await findBooking(context.db, { bookingId });
  const isReleasable = row.isMadeWithMatch && canMemberCancel(row, releasedAt);
  if (isReleasable) await cancelBookings(context, { bookingIds: [bookingId] });
  return isReleasable;
}

/**
 * Lists the user's future bookings that have no match, and the free slots that start within
 * `startRanges`. Each range is `{ from, to }` and shorter than a day.
 */
export async function listCourtOptions(context, { userId, startRanges }) {
  const clubs = await listMemberClubs(context.db, { userId });
  // Leaving a club cancels the future bookings there, so a player with no club has none.
  if (clubs.length === 0) return { bookings: [], freeSlots: [] };

  const now = context.clock.now();
  const futureBookings = await listFutureBookings(context.db, { userId, now });
  const freeSlots = [];
  for (const club of clubs) {
    const bookingCount = futureBookings.filter(({ clubId }) => clubId === club.id).length;
    if (bookingCount < MAX_FUTURE_BOOKINGS) {
      freeSlots.push(...(await listClubFreeSlots(context, { club, startRanges })));
    }
  }
  return {
    bookings: futureBookings
      .filter((row) => !row.matchId)
      .map((row) => toBooking(row, { viewerId: userId, now })),
    freeSlots: freeSlots.sort((first, second) => first.start - second.start),
  };
}

export async function deleteUserBookings(context, { userId }) {
  for (const { clubId } of await deleteBookingsOfUser(context.db, { userId })) {
    publishSlotUpdate(context, { clubId });
  }
}
