import { setTimeout as sleep } from 'node:timers/promises';
import { serializeError } from './logger.js';
import { isAccountClosedError } from './memberTransaction.js';

/** Runs the next queued instance of `job`. Returns false when its queue is empty. */
export async function runNextJob(context, job, logger) {
  const { jobQueue } = context;
  const [instance] = await jobQueue.fetch(job.name, { includeMetadata: true });
  if (!instance) return false;
  try {
    const isLastAttempt = instance.retryCount >= instance.retryLimit;
    await job.handle(context, instance.data ?? {}, { isLastAttempt });
  } catch (error) {
    if (!isAccountClosedError(error)) {
      logger.error({ err: error, job: job.name, jobId: instance.id }, 'job failed');
      await jobQueue.fail(job.name, instance.id, serializeError(error));
      return true;
    }
  }
  await jobQueue.complete(job.name, instance.id);
  return true;
}

/**
 * Runs instances of `job` until `signal` aborts. pg-boss's own `work` sleeps between jobs even
 * when more are queued, and leaves a rejection unhandled when PostgreSQL restarts during a job.
 */
export async function pollJobs(context, job, { logger, signal }) {
  const intervalMs = (job.pollingIntervalSeconds ?? 2) * 1000;
  while (!signal.aborted) {
    const hasRun = await runNextJob(context, job, logger).catch((error) => {
      logger.error({ err: error, job: job.name }, 'job state not saved; it runs again on expiry');
      return false;
    });
    // `sleep` rejects only on abort, which ends the loop.
    if (!hasRun) await sleep(intervalMs, undefined, { signal }).catch(() => {});
  }
}
