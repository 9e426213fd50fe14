// Two API processes and two workers on one database, under continuous member journeys.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import { systemClock } from '../../../backend/src/infrastructure/clock.js';
import { createApiClient, expectSuccess } from '../../../backend/testing/apiClient.js';
import {
  API_COMMAND,
  createDeployment,
  PHOTO_BYTES,
  waitForJob,
  WORKER_COMMAND,
} from '../../../backend/testing/deployment.js';
import { createAccountFactory } from '../../../backend/testing/testAccounts.js';
import { waitUntil } from '../../../backend/testing/waitUntil.js';
import { createRandom } from '../../../extraction/evaluation/generator/random.js';
import { killDuringOperations, restartDatabase } from '../faultInjection.js';
import { assertStorageConsistent } from '../invariants.js';
import { createLoadBalancer } from '../loadBalancer.js';
import { assertJourneyStored, runJourney, uploadReport } from '../memberJourney.js';
import { startPostgresCluster } from '../postgresCluster.js';
import { startProcessPool } from '../processPool.js';

const SEED = process.env.FAULT_SEED ?? '1';
const CONCURRENT_MEMBER_COUNT = 8;
const KILLS_PER_OPERATION = 10;
const API_OPERATIONS = [
  'POST /reports',
  'POST /reports/:id/confirm',
  'POST /review/protocols/:id/approve',
  'POST /export',
  'DELETE /reports/:id',
  'DELETE /me',
];
const WORKER_OPERATIONS = [
  'extract-report',
  'build-export',
  'delete-unreferenced-files',
  'delete-closed-accounts',
];

let cluster, deployment, apiPool, workerPool, loadBalancer, accounts, reviewer;

async function startSystem() {
  cluster = await startPostgresCluster();
  deployment = await createDeployment(cluster.databaseUrl);
  // All four migrate the empty database at once.
  [apiPool, workerPool] = await Promise.all([
    startProcessPool(deployment, API_COMMAND, {
      RUN_JOBS: 'false',
      TLS_PROXY_ADDRESSES: '127.0.0.1',
    }),
    startProcessPool(deployment, WORKER_COMMAND),
  ]);
  loadBalancer = createLoadBalancer(apiPool);
  const query = (...args) => waitUntil(() => deployment.database.query(...args).catch(() => null));
  accounts = createAccountFactory(
    { database: { query }, clock: systemClock },
    loadBalancer.sendRequest,
  );
  reviewer = await accounts.createStaff('reviewer');
}

async function assertNothingLost({ keptJourneys, deletedIds }) {
  await assertStorageConsistent(deployment);
  const { rows } = await deployment.database.query('select from users where id = any($1)', [
    deletedIds,
  ]);
  assert.deepEqual(rows, []);
  await Promise.all(
    keptJourneys.map(({ member, journey }) => assertJourneyStored(member, journey)),
  );
  assert.doesNotMatch(await cluster.readLog(), /deadlock detected/);
}

/** Runs journeys until `injectFaults(signal)` resolves. Every second member deletes their account. */
async function runUnderLoad(test, injectFaults) {
  const outcome = { keptJourneys: [], deletedIds: [] };
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, test.signal]);
  let journeyCount = 0;
  async function runJourneys() {
    while (!signal.aborted) {
      const member = await accounts.createMember();
      const journey = await runJourney(member, reviewer);
      if (journeyCount++ % 2 === 0) {
        outcome.keptJourneys.push({ member, journey });
      } else {
        await expectSuccess(member.delete('/me', { confirmationText: 'DELETE' }));
        outcome.deletedIds.push(member.user.id);
      }
    }
  }

  const counts = Object.assign(loadBalancer.counts, { requestCount: 0, repeatCount: 0 });
  const tasks = [
    injectFaults(signal),
    ...Array.from({ length: CONCURRENT_MEMBER_COUNT }, runJourneys),
  ];
  await Promise.all(tasks.map((task) => task.finally(() => controller.abort())));
  test.diagnostic(JSON.stringify({ journeyCount, ...counts }));
  await assertNothingLost(outcome);
}

describe('two APIs and two workers', { timeout: 30 * 60_000 }, () => {
  before(startSystem);
  after(() => deployment?.close());

  it('store once a write that both APIs receive at the same time', async () => {
    async function sendToEveryApi(request) {
      const apis = [...apiPool.readyProcesses];
      const responses = await Promise.all(apis.map((api) => api.sendRequest(request)));
      for (const { status } of responses) assert.ok(status < 500, `${status} for ${request.url}`);
      return responses.find(({ status }) => status === 200) ?? responses[0];
    }
    const member = await accounts.createMember();
    const [memberClient, reviewerClient] = [member, reviewer].map(({ token }) =>
      createApiClient(sendToEveryApi, { token }),
    );
    const journey = await runJourney(memberClient, reviewerClient);
    await assertNothingLost({ keptJourneys: [{ member, journey }], deletedIds: [] });

    const logEntries = deployment.processes.flatMap((handle) => handle.logEntries);
    const jobIds = logEntries.filter(({ msg }) => msg === 'job started').map(({ jobId }) => jobId);
    assert.equal(new Set(jobIds).size, jobIds.length);
    assert.equal(deployment.mailMessages.length, 1);
  });

  it('drain on SIGTERM without failing a job', async (test) => {
    await runUnderLoad(test, async () => {
      for (const pool of [apiPool, workerPool]) {
        for (const handle of [...pool.readyProcesses]) {
          assert.equal(await pool.replaceProcess(handle, 'SIGTERM'), 0);
        }
      }
    });
    const { rows } = await deployment.database.query(
      'select name from pgboss.job where retry_count > 0',
    );
    assert.deepEqual(rows, []);
  });

  it("take over a frozen worker's report, which its late attempt does not change", async (test) => {
    const member = await accounts.createMember();
    const [[worker], reportUrl] = await Promise.all([
      once(workerPool.events, 'extract-report'),
      uploadReport(member, PHOTO_BYTES),
    ]);
    await waitUntil(async () => (await member.get(reportUrl)).body.status === 'reading');
    worker.child.kill('SIGSTOP');
    const startTime = performance.now();
    await once(workerPool.events, 'extract-report', { signal: AbortSignal.timeout(60_000) });
    test.diagnostic(`taken over after ${Math.round(performance.now() - startTime)} ms`);
    const report = await waitForJob(member, reportUrl);
    assert.equal(report.status, 'needs_confirm');

    worker.child.kill('SIGCONT');
    assert.equal(await workerPool.replaceProcess(worker, 'SIGTERM'), 0);
    assert.deepEqual(await expectSuccess(member.get(reportUrl)), report);
    await assertStorageConsistent(deployment);
  });

  it('survive restarts and crashes of PostgreSQL', (test) =>
    runUnderLoad(test, async (signal) => {
      // The last outage is longer than a job's lease.
      for (const [mode, downtimeMs] of [
        ['fast', 0],
        ['immediate', 0],
        ['immediate', 1000],
        ['fast', 10_000],
      ]) {
        await restartDatabase({ cluster, apiPool, workerPool }, { mode, downtimeMs, signal });
      }
    }));

  it(`lose and double nothing over 100 SIGKILLs (FAULT_SEED=${SEED})`, (test) =>
    runUnderLoad(test, (signal) => {
      const killProcesses = (pool, operations) =>
        killDuringOperations(pool, operations, {
          repeatCount: KILLS_PER_OPERATION,
          random: createRandom(SEED),
          signal,
        });
      return Promise.all([
        killProcesses(apiPool, API_OPERATIONS),
        killProcesses(workerPool, WORKER_OPERATIONS),
      ]);
    }));

  it('log no email, token, key or health data through all of this', () => {
    const log = deployment.processes.map(({ output }) => output).join('');
    const { FILE_ENCRYPTION_KEY } = deployment.settings;
    for (const text of [
      '@example.com',
      reviewer.token,
      FILE_ENCRYPTION_KEY,
      'FERRITIN',
      'Ferritin',
    ]) {
      assert.ok(!log.includes(text), `The log holds "${text}"`);
    }
  });
});
