import { once } from 'node:events';

// graphile-worker leaves the jobs of a killed process locked for 4 hours. To free them sooner, each
// worker pool names its listening connection after itself: a lock with no such connection is stale.

export async function unlockOrphanedJobs({ db }) {
  await db.raw(`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_by IS NOT NULL
      AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = locked_by)`);
}

/** The listener for graphile-worker's `pool:listen:success` event. */
export async function registerWorkerPool(context, { workerPool, client }) {
  try {
    // graphile-worker sends LISTEN right after this event, and a client runs one query at a time.
    await once(client, 'drain');
    await client.query("SELECT set_config('application_name', $1, false)", [workerPool.id]);
    await unlockOrphanedJobs(context);
  } catch (error) {
    context.logger.warn({ err: error }, 'Worker pool registration failed');
  }
}
