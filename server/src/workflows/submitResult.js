import { runInTransaction } from '../database/transaction.js';
import { getOtherPlayerId } from '../features/matches/matchState.js';
import { notifyUsers } from '../features/notifications/service.js';
import { lockResultForAction } from '../features/results/guards.js';
import { orientSets } from '../features/results/score.js';
import { saveScore, scheduleResponseTimeout } from '../features/results/service.js';
import { changeResultState } from './changeResultState.js';

/** With `isEdit`, the submitter replaces a score that is still pending. */
export function submitResult(outerContext, { matchId, userId, sets, isEdit = false }) {
  return runInTransaction(outerContext, async (context) => {
    const action = isEdit ? 'editResult' : 'submitResult';
    const { match } = await lockResultForAction(context, { matchId, userId, action });
    const result = await saveScore(context, { match, sets, submittedBy: userId });
    await changeResultState(context, { match, state: 'pending_validation' });
    await scheduleResponseTimeout(context, { matchId, resultVersion: result.resultVersion });

    const recipientId = getOtherPlayerId(match, userId);
    await notifyUsers(context, {
      userIds: [recipientId],
      type: 'resultToValidate',
      actorId: userId,
      data: {
        matchId,
        needsAnswer: true,
        resultVersion: result.resultVersion,
        sets: orientSets(sets, match, recipientId),
        isWin: result.winnerId === recipientId,
      },
    });
    return result;
  });
}
