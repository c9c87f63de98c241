import { runInTransaction } from '../database/transaction.js';
import { lockUnsettledMatches } from '../features/results/queries.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { addMilliseconds, MINUTE_MS } from '../utils/dates.js';

// Longer than the 5 minutes for which Node waits for the body of an authenticated request.
export const DELETION_REPEAT_DELAY_MS = 6 * MINUTE_MS;

/** Runs every feature's `deleteUserData` in one transaction. Also a job. */
export function deleteAccountData(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    // A validation locks its match before its players' rows. The same order prevents a deadlock.
    await lockUnsettledMatches(context.db, { userId });
    for (const feature of context.features) {
      await feature.deleteUserData?.(context, { userId });
    }
  });
}

/**
 * A request in progress, the player's own or another's, can store a row that this transaction does
 * not see. A job therefore repeats the deletion once every such request has ended.
 */
export function deleteAccount(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    await deleteAccountData(context, { userId });
    const runAt = addMilliseconds(context.clock.now(), DELETION_REPEAT_DELAY_MS);
    await enqueueJob(context, 'deleteAccountData', { userId }, { runAt });
  });
}
