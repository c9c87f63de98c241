import { runInTransaction } from '../database/transaction.js';
import { lockMatchResult } from '../features/results/guards.js';
import { cancelUnplayedMatch } from './cancelUnplayedMatch.js';
import { applyValidation } from './validateResult.js';

/**
 * The job that runs 72 h after a submission or a not-played report. It does nothing once the
 * match has another state or a newer score, so it is safe to run twice.
 */
export function applyResponseTimeout(outerContext, { matchId, resultVersion }) {
  return runInTransaction(outerContext, async (context) => {
    const { match, result } = await lockMatchResult(context, { matchId });
    if (result.resultVersion !== resultVersion) {
      return;
    }
    if (match.state === 'pending_validation') {
      await applyValidation(context, { match, result, source: 'timeout' });
    } else if (match.state === 'accepted') {
      await cancelUnplayedMatch(context, { match });
    }
  });
}
