import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/createPool.js';
import { deleteExpiredRateLimits } from '../middleware/rateLimits.js';
import { callRealtime } from '../realtime/queuedRealtime.js';
import { registerWorkerPool, unlockOrphanedJobs } from './orphanedJobs.js';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

/** Every task by name, as `(context, payload) => Promise`. */
export function collectTasks(features) {
  const featureTasks = features.map((feature) => feature.tasks);
  return Object.assign(
    { callRealtime, deleteExpiredRateLimits, unlockOrphanedJobs },
    ...featureTasks,
  );
}

function collectCronItems(features) {
  return parseCronItems([
    { task: 'deleteExpiredRateLimits', match: '7 * * * *' },
    { task: 'unlockOrphanedJobs', match: '* * * * *' },
    ...features.flatMap((feature) => feature.cronItems ?? []),
  ]);
}

function createWorkerLogger(logger) {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
  return new Logger(() => (level, message) => logger[pinoLevels[level]](message));
}

function startRunner(context, pgPool) {
  const taskEntries = Object.entries(collectTasks(context.features)).map(([name, runTask]) => [
    name,
    async (payload) => {
      await runTask(context, payload);
    },
  ]);
  const events = new EventEmitter();
  events.on('pool:listen:success', (listener) => registerWorkerPool(context, listener));
  return run({
    pgPool,
    events,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(taskEntries),
    parsedCronItems: collectCronItems(context.features),
    // Unbatched, a failure to record a job's outcome is an unhandled rejection that ends the
    // process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

async function runUntilStopped(context, signal) {
  // One further connection listens for new jobs.
  const pgPool = createPool(context, { size: WORKER_CONCURRENCY + 1 });
  const logError = (error) => context.logger.error({ err: error }, 'Job runner failed');
  try {
    const runner = await startRunner(context, pgPool);
    const stopRunner = () => runner.stop().catch(logError);
    // The failed query may have locked a job. The next runner has a new id, and so unlocks it.
    runner.events.once('worker:getJob:error', stopRunner);
    const abortListener = addAbortListener(signal, stopRunner);
    await runner.promise.finally(() => abortListener[Symbol.dispose]());
  } catch (error) {
    logError(error);
  } finally {
    await pgPool.end();
  }
}

/** Runs jobs and cron items until `signal` aborts. A runner that an outage stops is restarted. */
export async function runWorker(context, signal) {
  while (!signal.aborted) {
    await runUntilStopped(context, signal);
    if (!signal.aborted) {
      await sleep(RESTART_DELAY_MS);
    }
  }
}
