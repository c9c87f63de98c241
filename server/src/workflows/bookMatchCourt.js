import { runInTransaction } from '../database/transaction.js';
import { getCancellationDeadline } from '../features/bookings/bookingRules.js';
import {
  createBooking,
  getBookingForMatch,
  listCourtOptions,
} from '../features/bookings/service.js';
import {
  canAddCourt,
  formatCourtPlace,
  isCourtAtPlace,
  isWithinBooking,
  toBookingOption,
} from '../features/matches/courtRules.js';
import { notifyMatchPlayers } from '../features/matches/matchEvents.js';
import { updateMatch } from '../features/matches/queries.js';
import { getMatch, lockMatch } from '../features/matches/service.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { createProblem } from '../problems/index.js';

/** Books the slot of `courtId` at `scheduledAt`, or locks the user's existing `bookingId`. */
export function reserveMatchCourt(context, { user, courtId, bookingId, scheduledAt }) {
  const userId = user.id;
  return courtId
    ? createBooking(context, { userId, courtId, start: scheduledAt, isMadeWithMatch: true })
    : getBookingForMatch(context, { userId, bookingId, scheduledAt });
}

export async function scheduleUnansweredBookingRelease(context, { matchId, booking }) {
  const cutoff = getCancellationDeadline(booking.start);
  if (cutoff > context.clock.now()) {
    const payload = { matchId, bookingId: booking.id, cutoff };
    await enqueueJob(context, 'releaseUnansweredBooking', payload, { runAt: cutoff });
  }
}

/** Lists the courts that addMatchCourt accepts: the user's own bookings, or else free slots. */
export async function listAddableCourts(context, { user, matchId }) {
  const match = await getMatch(context, { matchId, viewerId: user.id });
  if (match.creatorId !== user.id || !canAddCourt(match, context.clock.now())) {
    return { items: [] };
  }

  const { bookings, freeSlots } = await listCourtOptions(context, {
    userId: user.id,
    startRanges: [{ from: match.scheduledAt, to: match.scheduledAt }],
  });
  const isAtMatchPlace = (court) => isCourtAtPlace(court, match.place);
  const ownCourts = bookings
    .filter((booking) => isAtMatchPlace(booking) && isWithinBooking(match.scheduledAt, booking))
    .map(toBookingOption);
  return { items: ownCourts.length > 0 ? ownCourts : freeSlots.filter(isAtMatchPlace) };
}

async function lockMatchWithoutCourt(context, { user, matchId }) {
  await lockMatch(context, { matchId });
  const match = await getMatch(context, { matchId, viewerId: user.id });
  if (match.creatorId !== user.id) {
    throw createProblem('FORBIDDEN', { detail: 'only the creator can add a court' });
  }
  if (!canAddCourt(match, context.clock.now())) {
    throw createProblem('INVALID_MATCH_STATE', {
      detail: 'a court can be added only to a future match with no booking',
    });
  }
  return match;
}

/** Gives a court to a match that has none, for example after it was moved. */
export function addMatchCourt(outerContext, { user, matchId, courtId, bookingId }) {
  return runInTransaction(outerContext, async (context) => {
    const { scheduledAt, place } = await lockMatchWithoutCourt(context, { user, matchId });
    const booking = await reserveMatchCourt(context, { user, courtId, bookingId, scheduledAt });
    if (!isCourtAtPlace(booking, place)) {
      throw createProblem('INVALID_MATCH_STATE', {
        detail: "place must be null or the name of the court's club",
      });
    }

    const match = await updateMatch(context.db, {
      matchId,
      bookingId: booking.id,
      place: formatCourtPlace(booking),
    });
    if (courtId) {
      await scheduleUnansweredBookingRelease(context, { matchId, booking });
    }
    await notifyMatchPlayers(context, { match, type: 'matchCourtBooked', actorId: user.id });
    return getMatch(context, { matchId, viewerId: user.id });
  });
}
