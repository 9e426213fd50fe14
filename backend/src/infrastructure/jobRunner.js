import { setTimeout as sleep } from 'node:timers/promises';
import {
  failAbandonedJobs,
  LEASE_RENEWAL_INTERVAL_MS,
  leaseNextJob,
  renewLease,
  settleLeasedJob,
} from './jobLeases.js';
import { enqueueJob } from './jobQueue.js';
import { serializeError } from './logger.js';
import { isAccountClosedError } from './memberTransaction.js';

const REPETITION_DELAY_SECONDS = 10;

/** Resolves to the failure that pg-boss should count against the job's `retryLimit`, if any. */
async function runAttempt(context, job, data, logger) {
  const startTime = performance.now();
  try {
    logger.debug('job started');
    await job.handle(context, data);
    logger.debug({ durationMs: Math.round(performance.now() - startTime) }, 'job completed');
  } catch (error) {
    if (isAccountClosedError(error)) return null;
    logger.error({ err: error }, 'job failed');
    if (!job.repeatsUntilSuccess) return serializeError(error);
    // pg-boss retries a dead letter without delay, so one fault could use up all its attempts.
    await enqueueJob(context, job.name, data, { startAfter: REPETITION_DELAY_SECONDS });
  }
  return null;
}

/** Runs the next queued instance of `job`. Returns false when its queue is empty. */
export async function runNextJob(context, job, logger) {
  const lease = await leaseNextJob(context, job.name);
  if (!lease) return false;
  const { leaseId, jobId, data } = lease;
  const jobLogger = logger.child({ job: job.name, jobId });
  const renewalTimer = setInterval(() => {
    renewLease(context, leaseId).catch((err) => jobLogger.warn({ err }, 'job lease not renewed'));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    await settleLeasedJob(context, leaseId, await runAttempt(context, job, data, jobLogger));
  } finally {
    clearInterval(renewalTimer);
  }
  return true;
}

/** Calls `poll` until `signal` aborts, and waits `intervalMs` unless it resolves to true. */
async function runPollingLoop(poll, intervalMs, { logger, signal }) {
  let isFailing = false;
  while (!signal.aborted) {
    try {
      const hasRun = await poll();
      isFailing = false;
      if (hasRun) continue;
    } catch (error) {
      if (!isFailing) logger.error({ err: error }, 'job queue unavailable');
      isFailing = true;
    }
    // `sleep` rejects only on abort, which ends the loop.
    await sleep(intervalMs, undefined, { signal }).catch(() => {});
  }
}

/**
 * Runs instances of `job` until `options.signal` aborts. pg-boss's own `work` sleeps between jobs
 * even when more are queued, and cannot take a job and its lease in one transaction.
 */
export function pollJobs(context, job, options) {
  const intervalMs = (job.pollingIntervalSeconds ?? 2) * 1000;
  return runPollingLoop(() => runNextJob(context, job, options.logger), intervalMs, options);
}

export function pollAbandonedJobs(context, options) {
  return runPollingLoop(() => failAbandonedJobs(context), LEASE_RENEWAL_INTERVAL_MS, options);
}
