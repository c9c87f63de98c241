import { runInTransaction } from '../database/transaction.js';
import { lockUnsettledMatches } from '../features/results/queries.js';

/** Runs every feature's `deleteUserData` in one transaction. */
export function deleteAccount(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    // A validation locks its match before its players' rows. The same order prevents a deadlock.
    await lockUnsettledMatches(context.db, { userId });
    for (const feature of context.features) {
      await feature.deleteUserData?.(context, { userId });
    }
  });
}
