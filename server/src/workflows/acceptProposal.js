import { runInTransaction } from '../database/transaction.js';
import { releaseMatchBooking } from '../features/bookings/service.js';
import { isBookingKept } from '../features/matches/courtRules.js';
import { markMatchAccepted } from '../features/matches/invitationService.js';
import { notifyMatchPlayers } from '../features/matches/matchEvents.js';
import { closeProposal, lockMatchForProposalAction } from '../features/matches/proposalService.js';
import { updateMatch } from '../features/matches/queries.js';
import { getMatch } from '../features/matches/service.js';

/** Moves a match to the proposed time and place, and releases a court that no longer serves it. */
export function acceptProposal(outerContext, { user, matchId, proposalId }) {
  return runInTransaction(outerContext, async (context) => {
    const params = { matchId, proposalId, userId: user.id, action: 'acceptProposal' };
    const match = await lockMatchForProposalAction(context, params);
    const { scheduledAt, place } = match.proposal;
    await closeProposal(context, { match, proposal: match.proposal, state: 'accepted' });
    if (match.state === 'invited') {
      await markMatchAccepted(context, { match, opponentId: match.opponentId });
    }

    const bookingId = isBookingKept({ match, scheduledAt, place }) ? match.bookingId : null;
    const movedMatch = await updateMatch(context.db, { matchId, scheduledAt, place, bookingId });
    if (bookingId !== match.bookingId) {
      await releaseMatchBooking(context, { bookingId: match.bookingId });
    }

    await notifyMatchPlayers(context, {
      match: movedMatch,
      type: 'proposalAccepted',
      actorId: user.id,
    });
    return getMatch(context, { matchId, viewerId: user.id });
  });
}
