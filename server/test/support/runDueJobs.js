import { queryRow } from '../../src/database/query.js';
import { collectTasks } from '../../src/jobs/worker.js';

// A job enqueued with no runAt has the database's time in both run_at and created_at.
function takeDueJob({ db, clock }) {
  return queryRow(
    db,
    `DELETE FROM graphile_worker._private_jobs j USING graphile_worker._private_tasks t
     WHERE t.id = j.task_id AND j.id = (
       SELECT id FROM graphile_worker._private_jobs
       WHERE run_at <= :now OR run_at = created_at
       ORDER BY run_at <> created_at, run_at, id LIMIT 1)
     RETURNING t.identifier, j.payload`,
    { now: clock.now() },
  );
}

/** Runs the jobs that are due by `context.clock`, including those that they enqueue. */
export async function runDueJobs(context) {
  const tasks = collectTasks(context.features);
  for (let job = await takeDueJob(context); job; job = await takeDueJob(context)) {
    await tasks[job.identifier](context, job.payload);
  }
}
