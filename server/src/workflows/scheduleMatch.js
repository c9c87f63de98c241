import { runInTransaction } from '../database/transaction.js';
import { formatCourtPlace } from '../features/matches/courtRules.js';
import { assertCanInvite, createMatch } from '../features/matches/invitationService.js';
import { acquireInvitationLock, findMatchByIdempotencyKey } from '../features/matches/queries.js';
import { getMatch } from '../features/matches/service.js';
import { createProblem } from '../problems/index.js';
import { reserveMatchCourt, scheduleUnansweredBookingRelease } from './bookMatchCourt.js';

function assertExclusive(params, firstName, secondName) {
  if (params[firstName] && params[secondName]) {
    throw createProblem('VALIDATION_FAILED', {
      detail: `${firstName} and ${secondName} cannot be combined`,
    });
  }
}

async function createMatchOnCourt(context, params) {
  const booking = await reserveMatchCourt(context, params);
  const match = await createMatch(context, {
    ...params,
    bookingId: booking.id,
    place: formatCourtPlace(booking),
  });
  if (params.courtId) {
    await scheduleUnansweredBookingRelease(context, { matchId: match.id, booking });
  }
  return match;
}

async function sendInvitation(context, params) {
  await assertCanInvite(context, params);
  const hasCourt = params.courtId || params.bookingId;
  return hasCourt ? createMatchOnCourt(context, params) : createMatch(context, params);
}

/** Sends an invitation and books its court in one transaction. Returns the API match. */
export function scheduleMatch(outerContext, params) {
  assertExclusive(params, 'opponentId', 'isOpen');
  assertExclusive(params, 'courtId', 'bookingId');
  const { idempotencyKey } = params;
  const creatorId = params.user.id;

  return runInTransaction(outerContext, async (context) => {
    // Serialize one player's requests, so that concurrent ones see each other's key and count.
    await acquireInvitationLock(context.db, { creatorId });
    const existingMatch = idempotencyKey
      ? await findMatchByIdempotencyKey(context.db, { creatorId, idempotencyKey })
      : null;
    const match = existingMatch ?? (await sendInvitation(context, params));
    return getMatch(context, { matchId: match.id, viewerId: creatorId });
  });
}
