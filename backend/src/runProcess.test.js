// The commands that an operator runs, as real processes.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { after, afterEach, before, describe, it } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { createCertificate } from '../testing/certificates.js';
import { createTestDatabase, getDatabaseUrl } from '../testing/databases.js';
import {
  API_COMMAND,
  createDeployment,
  PDF_BYTES,
  PDF_ROW_COUNT,
  PHOTO_BYTES,
  waitForJob,
} from '../testing/deployment.js';
import { startPartialUpload } from '../testing/partialUpload.js';
import { createUploadForm } from '../testing/reportUploads.js';
import { waitUntil } from '../testing/waitUntil.js';

const API_ONLY = { RUN_JOBS: 'false' };

let testDatabase;
let deployment;
before(async () => {
  testDatabase = await createTestDatabase();
  deployment = await createDeployment(testDatabase.databaseUrl);
});
after(async () => {
  await deployment?.close();
  await testDatabase?.drop();
});

const countRows = async (sql, values) => (await deployment.database.query(sql, values)).rowCount;

async function runToExit(command, { settings, input = '' } = {}) {
  const handle = deployment.runCommand(command, settings);
  handle.child.stdin.end(input);
  return `${await handle.exitStatus}: ${handle.output.trim()}`;
}

describe('npm start and npm run worker', () => {
  afterEach(() => deployment.stopProcesses());

  it('migrate, serve, read a report, send mail, and finish an upload after SIGTERM to npm', async () => {
    const server = await deployment.startProcess(['npm', 'start']);
    const member = await server.createMember();
    const form = createUploadForm({ files: [PDF_BYTES] });
    const { id } = await expectSuccess(member.post('/reports', form));
    assert.equal((await waitForJob(member, `/reports/${id}`)).rows.length, PDF_ROW_COUNT);

    const { recipient, source } = await waitUntil(() => deployment.mailMessages[0]);
    assert.equal(recipient, member.email);
    assert.match(source, /^From: Seedleaf <hello@example.com>/m);
    const [, code] = /code is (\d+)/.exec(source);
    assert.equal((await member.post('/auth/verify-email', { code })).body.isEmailVerified, true);

    const upload = await startPartialUpload(server.url, member, PDF_BYTES);
    await waitUntil(() => countRows('select from unreferenced_files'));
    server.child.kill('SIGTERM');
    await server.waitForLog({ msg: 'draining' });
    assert.equal((await upload.finish()).body.status, 'uploaded');
    // Shorter than the keep-alive timeout of the upload's connection.
    await waitUntil(() => server.hasExited, { timeoutMs: 60_000 });
    assert.equal(await server.exitStatus, 0);
  });

  // npm forwards the signal, so the server receives it twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    it(`finish the report in progress after ${signal} to the process group`, async () => {
      const [api, worker] = await Promise.all([
        deployment.startProcess(API_COMMAND, API_ONLY),
        deployment.startProcess(['npm', 'run', 'worker']),
      ]);
      const member = await api.createMember();
      const form = createUploadForm({ files: [PHOTO_BYTES] });
      const { id } = await expectSuccess(member.post('/reports', form));
      const getStatus = async () => (await member.get(`/reports/${id}`)).body.status;
      await waitUntil(async () => (await getStatus()) !== 'uploaded');
      worker.signalGroup(signal);
      await worker.waitForLog({ msg: 'draining' });
      worker.signalGroup(signal);
      await worker.waitForLog({ msg: 'stopped' });
      assert.equal(await getStatus(), 'needs_confirm');
    });
  }

  it('serve only TLS when given a certificate', async () => {
    const certificate = createCertificate(deployment.directory, 'server');
    const { url } = await deployment.startProcess(API_COMMAND, { ...API_ONLY, ...certificate });
    const ca = readFileSync(certificate.TLS_CERTIFICATE_FILE);
    const [response] = await once(get(`${url}/health`, { ca }), 'response');
    assert.equal(response.resume().statusCode, 200);
    assert.match(response.headers['strict-transport-security'], /max-age/);
    await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));
  });

  it('refuse an unusable setting by name, without printing a secret', async () => {
    const [first, second] = ['first', 'second'].map((name) =>
      createCertificate(deployment.directory, name),
    );
    const cases = {
      FILE_ENCRYPTION_KEY: { FILE_ENCRYPTION_KEY: 'secret-value' },
      DATABASE_URL: { DATABASE_URL: getDatabaseUrl('seedleaf_test_absent') },
      FILE_STORAGE_DIRECTORY: { FILE_STORAGE_DIRECTORY: first.TLS_KEY_FILE },
      TLS_CERTIFICATE_FILE: { ...first, TLS_KEY_FILE: second.TLS_KEY_FILE },
    };
    for (const [name, settings] of Object.entries(cases)) {
      const outcome = await runToExit(API_COMMAND, { settings });
      assert.match(outcome, new RegExp(`^1: Seedleaf did not start.\n${name} .+$`));
      assert.doesNotMatch(outcome, /secret-value|postgres:\/\//);
    }
  });
});

describe('staff commands', () => {
  it('create an account, refuse bad input and disable the account', async () => {
    const credentials = { email: 'reviewer@example.com', password: 'two unrelated words' };
    const runScript = (name, args, input) =>
      runToExit(['npm', 'run', '--silent', name, '--', ...args], { input });
    const createStaff = (role, input) =>
      runScript(
        'staff:create',
        ['--email', 'Reviewer@Example.com', '--role', role, '--name', 'Test Reviewer'],
        input,
      );

    const [api, ...outcomes] = await Promise.all([
      deployment.startProcess(API_COMMAND, API_ONLY),
      createStaff('member', credentials.password),
      createStaff('reviewer', `${credentials.password}\r\n`),
    ]);
    assert.deepEqual(outcomes, [
      '1: --role: Use reviewer or specialist.',
      '0: Created the reviewer account reviewer@example.com.',
    ]);
    const { token } = await expectSuccess(api.anonymous.post('/auth/signin', credentials));
    const reviewer = api.createClient(token);
    assert.equal((await reviewer.get('/review/queue')).status, 200);

    assert.match(await runScript('staff:disable', ['--email', credentials.email]), /^0: Disabled/);
    assert.equal((await reviewer.get('/review/queue')).status, 401);
  });
});
