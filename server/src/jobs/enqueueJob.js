import { queryRows } from '../database/query.js';

/**
 * Enqueues the task `name` once for each `{ payload, runAt, jobKey, priority }`, in one statement of
 * the caller's transaction. With no `runAt` a job runs at once. A job with the same `jobKey` is
 * replaced. Among due jobs, the lowest `priority` runs first.
 */
export async function enqueueJobs({ db }, name, jobs) {
  const jobSpecs = jobs.map(({ payload, runAt, jobKey, priority }) => ({
    identifier: name,
    payload,
    run_at: runAt,
    job_key: jobKey,
    priority,
  }));
  // Key order, so that concurrent calls lock the keys that they share in the same order.
  await queryRows(
    db,
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT spec FROM json_populate_recordset(CAST(NULL AS graphile_worker.job_spec), :jobSpecs) spec
       ORDER BY spec.job_key))`,
    { jobSpecs: JSON.stringify(jobSpecs) },
  );
}

export function enqueueJob(context, name, payload, options) {
  return enqueueJobs(context, name, [{ payload, ...options }]);
}
