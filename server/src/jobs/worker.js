import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/createPool.js';
import { deleteExpiredRateLimits } from '../middleware/rateLimits.js';
import { callRealtime } from '../realtime/queuedRealtime.js';

const WORKER_CONCURRENCY = 4;

/** Every task by name, as `(context, payload) => Promise`. */
export function collectTasks(features) {
  const featureTasks = features.map((feature) => feature.tasks);
  return Object.assign({ callRealtime, deleteExpiredRateLimits }, ...featureTasks);
}

function collectCronItems(features) {
  return parseCronItems([
    { task: 'deleteExpiredRateLimits', match: '7 * * * *' },
    ...features.flatMap((feature) => feature.cronItems ?? []),
  ]);
}

function createWorkerLogger(logger) {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
  return new Logger(() => (level, message) => logger[pinoLevels[level]](message));
}

/** Runs jobs and cron items until `stop()`. */
export async function startWorker(context) {
  // One further connection listens for new jobs.
  const pgPool = createPool(context, { size: WORKER_CONCURRENCY + 1 });
  const taskEntries = Object.entries(collectTasks(context.features)).map(([name, runTask]) => [
    name,
    async (payload) => {
      await runTask(context, payload);
    },
  ]);
  const runner = await run({
    pgPool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(taskEntries),
    parsedCronItems: collectCronItems(context.features),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
