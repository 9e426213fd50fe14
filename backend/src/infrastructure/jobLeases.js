// pg-boss retries a job only after `expireInSeconds`, which must exceed its longest run. A lease
// that the worker keeps renewing reveals a dead worker within seconds instead. Leases use the
// database's clock, as pg-boss does, so that the clocks of workers need not agree.
import { queryRow, queryRows, runTransaction } from './database.js';
import { createExecutor } from './jobQueue.js';

export const LEASE_RENEWAL_INTERVAL_MS = 2000;
const LEASE_EXPIRY = `now() + interval '8 seconds'`;

/** Takes the next job of `queueName`. Returns `{ leaseId, jobId, data }`, or null if there is none. */
export function leaseNextJob(outerContext, queueName) {
  return runTransaction(outerContext, async ({ database, jobQueue }) => {
    const [job] = await jobQueue.fetch(queueName, { db: createExecutor(database) });
    if (!job) return null;
    const { id } = await queryRow(
      database,
      `insert into job_leases (job_id, queue_name, expires_at) values ($1, $2, ${LEASE_EXPIRY})
       on conflict (job_id) do update set id = excluded.id, expires_at = excluded.expires_at
       returning id`,
      [job.id, queueName],
    );
    return { leaseId: id, jobId: job.id, data: job.data ?? {} };
  });
}

export function renewLease({ database }, leaseId) {
  const sql = `update job_leases set expires_at = ${LEASE_EXPIRY} where id = $1`;
  return queryRows(database, sql, [leaseId]);
}

function settleJobs(outerContext, { leaseFilter, values, failure }) {
  return runTransaction(outerContext, async ({ database, jobQueue }) => {
    const sql = `delete from job_leases where ${leaseFilter} returning queue_name, job_id`;
    const options = { db: createExecutor(database) };
    for (const { queueName, jobId } of await queryRows(database, sql, values)) {
      if (failure) await jobQueue.fail(queueName, jobId, failure, options);
      else await jobQueue.complete(queueName, jobId, null, options);
    }
  });
}

/** Completes the job, or fails it with `failure`. A worker that lost its lease changes nothing. */
export function settleLeasedJob(context, leaseId, failure) {
  return settleJobs(context, { leaseFilter: 'id = $1', values: [leaseId], failure });
}

/** Fails the attempts of dead workers, so that pg-boss retries or dead-letters their jobs. */
export function failAbandonedJobs(context) {
  const failure = { type: 'LeaseExpired' };
  return settleJobs(context, { leaseFilter: 'expires_at < now()', failure });
}
