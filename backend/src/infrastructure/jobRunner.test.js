import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pino from 'pino';
import { useTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { jobs } from '../moduleRegistry.js';
import { failAbandonedJobs, leaseNextJob, settleLeasedJob } from './jobLeases.js';
import { runNextJob } from './jobRunner.js';

const server = useTestServer();
const logger = pino({ enabled: false });

const runSql = (sql) => server.context.database.query(sql);
const expireLeases = () => runSql(`update job_leases set expires_at = '-infinity'`);

/** Queues one job in a new queue `name`, and returns a function that reads its state. */
async function createJob(name) {
  const { jobQueue } = server.context;
  await jobQueue.createQueue(name);
  const jobId = await jobQueue.send(name, {}, { retryLimit: 1 });
  return async () => (await jobQueue.getJobById(name, jobId)).state;
}

describe('job leases', () => {
  it('retry an abandoned job, and ignore the outcome of the attempt that lost it', async () => {
    const { context } = server;
    const getState = await createJob('abandoned');
    const firstLease = await leaseNextJob(context, 'abandoned');
    await failAbandonedJobs(context);
    assert.equal(await getState(), 'active');

    await expireLeases();
    await failAbandonedJobs(context);
    const secondLease = await leaseNextJob(context, 'abandoned');
    await settleLeasedJob(context, firstLease.leaseId, { type: 'Error' });
    assert.equal(await getState(), 'active');
    await settleLeasedJob(context, secondLease.leaseId);
    assert.equal(await getState(), 'completed');
  });

  it('are renewed while the job runs', async () => {
    const getState = await createJob('long');
    async function handle(context) {
      await expireLeases();
      const sql = 'select from job_leases where expires_at > now()';
      await waitUntil(async () => (await runSql(sql)).rowCount);
      await failAbandonedJobs(context);
    }
    await runNextJob(server.context, { name: 'long', handle }, logger);
    assert.equal(await getState(), 'completed');
  });
});

describe('dead letters', () => {
  for (const { deadLetter: name } of jobs.filter((job) => job.deadLetter)) {
    it(`${name} is queued again after its last attempt fails`, async () => {
      const { jobQueue } = server.context;
      const handle = () => Promise.reject(new Error('lock timeout'));
      await jobQueue.send(name, {}, { retryLimit: 0 });
      await runNextJob(
        server.context,
        { ...jobs.find((job) => job.name === name), handle },
        logger,
      );
      assert.equal(await jobQueue.getQueueSize(name), 1);
    });
  }
});
