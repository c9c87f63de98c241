import { runInTransaction } from '../database/transaction.js';

/** Runs every feature's `deleteUserData` in one transaction. */
export function deleteAccount(outerContext, { userId }) {
  return runInTransaction(outerContext, async (context) => {
    for (const feature of context.features) {
      await feature.deleteUserData?.(context, { userId });
    }
  });
}
