import { queryRows } from '../database/query.js';

/**
 * Enqueues the task `name` in the caller's transaction. With no `runAt` it runs at once. A job with
 * the same `jobKey` is replaced. Among due jobs, the lowest `priority` runs first.
 */
export async function enqueueJob({ db }, name, payload, options = {}) {
  const { runAt = null, jobKey = null, priority = 0 } = options;
  await queryRows(
    db,
    `SELECT id FROM graphile_worker.add_job(
       :name, :payload, run_at => :runAt, job_key => :jobKey, priority => :priority)`,
    { name, payload: JSON.stringify(payload), runAt, jobKey, priority },
  );
}
