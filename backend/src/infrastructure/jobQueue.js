import PgBoss from 'pg-boss';
import { runWithStartupLock } from './database.js';

/** Adapts a pool or a client in a transaction to the `db` option of pg-boss. */
export function createExecutor(database) {
  return { executeSql: (sql, values) => database.query(sql, values) };
}

function getQueueOptions(job) {
  const { expireInSeconds = 120, retryLimit = 5, retryDelay = 2, retryBackoff = true } = job;
  const options = { expireInSeconds, retryLimit, retryDelay, retryBackoff };
  return job.deadLetter ? { ...options, deadLetter: job.deadLetter } : options;
}

/**
 * Starts pg-boss with one queue per entry of `jobs`. With `hasTimers`, this process also fires
 * cron schedules and retries jobs that have run past their `expireInSeconds`.
 */
export async function startJobQueue({ databasePool, jobs, logger, hasTimers = true }) {
  const jobQueue = new PgBoss({
    db: createExecutor(databasePool),
    schedule: hasTimers,
    supervise: hasTimers,
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue error'));
  await runWithStartupLock(databasePool, async () => {
    await jobQueue.start();
    // A dead-letter queue must exist before another queue names it.
    for (const { name } of jobs) await jobQueue.createQueue(name);
    for (const job of jobs) {
      await jobQueue.updateQueue(job.name, getQueueOptions(job));
      if (job.schedule) await jobQueue.schedule(job.name, job.schedule);
    }
  });
  return jobQueue;
}

/** Enqueues in the transaction of `context`. `data` outlives an account, so it holds only ids. */
export async function enqueueJob({ jobQueue, database }, name, data = {}, options = {}) {
  const jobId = await jobQueue.send(name, data, { ...options, db: createExecutor(database) });
  if (!jobId) throw new Error(`Job "${name}" was not enqueued: no module declares it`);
}
