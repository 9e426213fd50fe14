import { setMaxListeners } from 'node:events';
import { pollAbandonedJobs, pollJobs, runNextJob } from './infrastructure/jobRunner.js';
import { createContext, jobs } from './moduleRegistry.js';

export function buildWorker({
  databasePool,
  jobQueue,
  fileStore,
  clock,
  extractor,
  mailer,
  logger,
}) {
  const context = createContext({ databasePool, jobQueue, fileStore, clock, extractor, mailer });
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(Infinity, signal);
  let pollingLoops = [];

  return {
    context,

    start() {
      pollingLoops = jobs.flatMap((job) =>
        Array.from({ length: job.concurrency ?? 1 }, () =>
          pollJobs(context, job, { logger, signal }),
        ),
      );
      pollingLoops.push(pollAbandonedJobs(context, { logger, signal }));
    },

    /** Resolves once the jobs in progress have finished. */
    async stop() {
      abortController.abort();
      await Promise.all(pollingLoops);
    },

    /** Runs jobs one at a time, without polling, until every queue is empty. */
    async drainQueues() {
      let hasRun;
      do {
        hasRun = false;
        for (const job of jobs) {
          while (await runNextJob(context, job, logger)) hasRun = true;
        }
      } while (hasRun);
    },
  };
}
