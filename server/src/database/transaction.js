// The write is already committed, so a failed callback must not fail the request.
async function runCallback({ logger }, callback) {
  try {
    await callback();
  } catch (error) {
    logger.error({ err: error }, 'After-commit callback failed');
  }
}

/** Calls `run` with a context whose `db` is a transaction. Joins a transaction that is open. */
export async function runInTransaction(context, run) {
  if (context.db.isTransaction) {
    return run(context);
  }
  const afterCommitCallbacks = [];
  const result = await context.db.transaction(async (db) =>
    run({ ...context, db, afterCommitCallbacks }),
  );
  for (const callback of afterCommitCallbacks) {
    await runCallback(context, callback);
  }
  return result;
}

/** Defers `callback` until the open transaction commits. With none open, calls it at once. */
export async function runAfterCommit(context, callback) {
  if (context.db.isTransaction) {
    context.afterCommitCallbacks.push(callback);
  } else {
    await runCallback(context, callback);
  }
}
