import { queryRows } from '../database/query.js';

/**
 * Enqueues the task `name` in the caller's transaction. With no `runAt` it runs at once. A job with
 * the same `jobKey` is replaced.
 */
export async function enqueueJob({ db }, name, payload, { runAt = null, jobKey = null } = {}) {
  await queryRows(
    db,
    'SELECT id FROM graphile_worker.add_job(:name, :payload, run_at => :runAt, job_key => :jobKey)',
    { name, payload: JSON.stringify(payload), runAt, jobKey },
  );
}
