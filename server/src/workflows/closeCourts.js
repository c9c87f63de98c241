import { runInTransaction } from '../database/transaction.js';
import { createClosure } from '../features/courts/closureService.js';
import { cancelAndUnlinkBookings } from './cancelBooking.js';

/** Creates a closure and cancels the future bookings that it overlaps, with its label as reason. */
export function closeCourts(context, params) {
  return runInTransaction(context, async (context) => {
    const { closure, affectedBookingIds } = await createClosure(context, params);
    await cancelAndUnlinkBookings(context, {
      bookingIds: affectedBookingIds,
      actorId: params.userId,
      cancellationReason: closure.label,
    });
    return closure;
  });
}
