import { runInTransaction } from '../database/transaction.js';
import { getOtherPlayerId, listParticipantIds } from '../features/matches/matchState.js';
import { notifyUsers } from '../features/notifications/service.js';
import { unlockPrizes } from '../features/prizes/service.js';
import { addMatchToTotals } from '../features/ranking/service.js';
import {
  assertResultVersion,
  lockDisputedMatch,
  lockResultForAction,
} from '../features/results/guards.js';
import { requiresOperator } from '../features/results/resultFields.js';
import { orientSets } from '../features/results/score.js';
import { saveDispute, saveScore, saveValidation } from '../features/results/service.js';
import { awardTrophies } from '../features/trophies/service.js';
import { publishEvent } from '../realtime/publishEvent.js';
import { cleanMultilineText, requireText } from '../utils/text.js';
import { changeResultState } from './changeResultState.js';

/**
 * Applies points, trophies and prizes. The caller holds the lock on `match` and has checked its
 * state, which is what makes this happen exactly once.
 */
export async function applyValidation(context, { match, result, source }) {
  const playerResults = await saveValidation(context, { match, result, source });
  await changeResultState(context, { match, state: 'validated' });
  await addMatchToTotals(context, { matchId: match.id });

  for (const { userId, opponentId, isWin, points } of playerResults) {
    const hasConfirmed = source === 'opponent' && userId !== result.submittedBy;
    if (!hasConfirmed) {
      const sets = orientSets(result.sets, match, userId);
      await notifyUsers(context, {
        userIds: [userId],
        type: 'resultValidated',
        actorId: opponentId,
        data: { matchId: match.id, sets, isWin, points, source },
      });
    }
    await awardTrophies(context, { userId });
    await unlockPrizes(context, { userId });
  }
  publishEvent(context, {
    userIds: listParticipantIds(match),
    event: 'result:validated',
    payload: { matchId: match.id },
  });
}

async function lockPendingResult(context, { matchId, userId, resultVersion }) {
  const locked = await lockResultForAction(context, { matchId, userId, action: 'validate' });
  assertResultVersion(locked.result, resultVersion);
  return locked;
}

export function confirmResult(outerContext, { matchId, userId, resultVersion }) {
  return runInTransaction(outerContext, async (context) => {
    const { match, result } = await lockPendingResult(context, { matchId, userId, resultVersion });
    await applyValidation(context, { match, result, source: 'opponent' });
  });
}

/** Null `correctedSets` says that the match was not played or not finished. */
export function disputeResult(
  outerContext,
  { matchId, userId, resultVersion, reason: rawReason, correctedSets },
) {
  return runInTransaction(outerContext, async (context) => {
    const { match } = await lockPendingResult(context, { matchId, userId, resultVersion });
    const reason = requireText(cleanMultilineText(rawReason), 'reason');
    const result = await saveDispute(context, { match, userId, reason, correctedSets });
    await changeResultState(context, { match, state: 'disputed' });

    const recipientId = getOtherPlayerId(match, userId);
    await notifyUsers(context, {
      userIds: [recipientId],
      type: 'dispute',
      actorId: userId,
      data: {
        matchId,
        needsAnswer: true,
        sets: correctedSets && orientSets(correctedSets, match, recipientId),
        requiresOperator: requiresOperator(result),
      },
    });
  });
}

/** The operator's decision: `sets` counts at once. */
export function settleDispute(outerContext, { matchId, sets }) {
  return runInTransaction(outerContext, async (context) => {
    const { match } = await lockDisputedMatch(context, { matchId });
    const result = await saveScore(context, { match, sets, submittedBy: null });
    await applyValidation(context, { match, result, source: 'operator' });
  });
}
