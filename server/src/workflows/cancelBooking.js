import { runInTransaction } from '../database/transaction.js';
import { cancelBookings, getBooking, listFutureBookingIds } from '../features/bookings/service.js';
import { assertClubAdmin } from '../features/clubs/service.js';
import { clearMatchBookings } from '../features/matches/service.js';
import { createProblem } from '../problems/index.js';
import { cleanLine } from '../utils/text.js';

/** Cancels the bookings and removes them from their matches, within the caller's transaction. */
export async function cancelAndUnlinkBookings(
  context,
  { bookingIds, actorId, cancellationReason },
) {
  await cancelBookings(context, { bookingIds, actorId, cancellationReason });
  await clearMatchBookings(context, { bookingIds, actorId });
}

function assertBeforeDeadline(context, deadline) {
  if (context.clock.now() > deadline) {
    throw createProblem('CANCELLATION_CLOSED', {
      detail: `the booking could be cancelled until ${deadline.toISOString()}`,
    });
  }
}

/**
 * With no `reason`, a member cancels their own booking until its deadline. With one, an admin
 * cancels any booking of the club until it ends. Cancelling twice changes nothing.
 */
export function cancelBooking(context, { bookingId, userId, reason = '' }) {
  return runInTransaction(context, async (context) => {
    const booking = await getBooking(context, { bookingId, viewerId: userId });
    const cancellationReason = cleanLine(reason) || null;
    const isByClub = cancellationReason !== null || booking.userId !== userId;
    if (isByClub) {
      await assertClubAdmin(context, { clubId: booking.clubId, userId });
      if (!cancellationReason) throw createProblem('CANCELLATION_REASON_REQUIRED');
    }
    if (booking.state === 'cancelled') return booking;

    assertBeforeDeadline(context, isByClub ? booking.end : booking.cancelUntil);
    const bookingIds = [bookingId];
    await cancelAndUnlinkBookings(context, { bookingIds, actorId: userId, cancellationReason });
    return getBooking(context, { bookingId, viewerId: userId });
  });
}

/** Cancels the user's bookings that have not started, at `clubId` or at every club. */
export function cancelFutureBookings(context, { userId, clubId }) {
  return runInTransaction(context, async (context) => {
    const bookingIds = await listFutureBookingIds(context, { userId, clubId });
    await cancelAndUnlinkBookings(context, { bookingIds, actorId: userId });
  });
}
