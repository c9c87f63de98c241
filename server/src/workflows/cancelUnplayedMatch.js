import { runInTransaction } from '../database/transaction.js';
import { getOtherPlayerId, listParticipantIds } from '../features/matches/matchState.js';
import { setMatchState } from '../features/matches/service.js';
import { notifyUsers } from '../features/notifications/service.js';
import { lockDisputedMatch, lockResultForAction } from '../features/results/guards.js';
import {
  discardScore,
  saveNotPlayedReport,
  scheduleResponseTimeout,
} from '../features/results/service.js';
import { changeResultState } from './changeResultState.js';

/** Cancels a locked match with no points, and notifies each player other than `actorId`. */
export async function cancelUnplayedMatch(context, { match, actorId = null }) {
  await discardScore(context, { match });
  await changeResultState(context, { match, state: 'cancelled' });

  for (const userId of listParticipantIds(match).filter((id) => id !== actorId)) {
    await notifyUsers(context, {
      userIds: [userId],
      type: 'unplayedMatchCancelled',
      actorId: getOtherPlayerId(match, userId),
      data: { matchId: match.id },
    });
  }
}

/** The first player's report starts the 72 h; the second player's cancels the match. */
export function reportNotPlayed(outerContext, { matchId, userId }) {
  return runInTransaction(outerContext, async (context) => {
    const action = 'reportNotPlayed';
    const { match, result } = await lockResultForAction(context, { matchId, userId, action });
    if (result?.notPlayedBy) {
      await cancelUnplayedMatch(context, { match, actorId: userId });
      return;
    }

    const { resultVersion } = await saveNotPlayedReport(context, { match, userId });
    await scheduleResponseTimeout(context, { matchId, resultVersion });
    await setMatchState(context, { matchId, state: match.state });
    await notifyUsers(context, {
      userIds: [getOtherPlayerId(match, userId)],
      type: 'notPlayedReport',
      actorId: userId,
      data: { matchId, needsAnswer: true },
    });
  });
}

/** The operator's decision: a disputed match does not count. */
export function cancelDispute(outerContext, { matchId }) {
  return runInTransaction(outerContext, async (context) => {
    const { match } = await lockDisputedMatch(context, { matchId });
    await cancelUnplayedMatch(context, { match });
  });
}
