// One member must not be able to exhaust the connections, memory or disk that all members share.
import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import pino from 'pino';
import { expectSuccess } from '../testing/apiClient.js';
import { startPartialUpload } from '../testing/partialUpload.js';
import { approvePlan, createCheck } from '../testing/protocols.js';
import { createPdfBytes, createUploadForm } from '../testing/reportUploads.js';
import { useTestServer } from '../testing/testServer.js';
import { waitUntil } from '../testing/waitUntil.js';
import { runTransaction } from './infrastructure/database.js';
import { RATE_LIMITS } from './infrastructure/http/rateLimits.js';
import { lockMembers } from './infrastructure/memberTransaction.js';
import { REPORT_QUOTAS } from './modules/reports/quotaService.js';

const POOL_SIZE = 4;
const server = useTestServer({ config: { poolSize: POOL_SIZE }, logger: pino({ enabled: false }) });

function overrideLimit(test, limits, name, value) {
  const originalValue = limits[name];
  limits[name] = value;
  test.after(() => (limits[name] = originalValue));
}

async function listFilePaths({ user }) {
  const directory = path.join(server.config.files.directory, user.id);
  return (await readdir(directory).catch(() => [])).map((name) => path.join(directory, name));
}

describe('database connections', () => {
  it('stay available while a burst of writes waits for one member', async () => {
    const [member, otherMember] = [await server.createMember(), await server.createMember()];
    const { database } = server.context;
    const writeCount = 5 * POOL_SIZE;
    const countedSql = 'select from rate_limit_counters where request_count > $1';
    let writes;
    await runTransaction(server.context, async (context) => {
      await lockMembers(context, [member.user.id]);
      writes = Array.from({ length: writeCount }, () => member.put('/me', { displayName: 'A' }));
      await waitUntil(async () => (await database.query(countedSql, [writeCount])).rowCount);
      await expectSuccess(otherMember.put('/me', { displayName: 'B' }));
    });
    await Promise.all(writes.map(expectSuccess));
  });
});

describe('uploads', () => {
  it('reach the disk as they arrive, and leave no file when the client disconnects', async () => {
    const member = await server.createMember();
    const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const upload = await startPartialUpload(baseUrl, member, createPdfBytes('x'.repeat(4e6)));
    await waitUntil(async () => {
      const [filePath] = await listFilePaths(member);
      return filePath && (await stat(filePath)).size > 1e6;
    });
    upload.abort();
    await waitUntil(async () => (await listFilePaths(member)).length === 0);
    assert.deepEqual((await member.get('/reports')).body.reports, []);
  });
});

describe('report quotas', () => {
  const uploadReport = (member) => member.post('/reports', createUploadForm());
  const typeReport = (member) =>
    member.post('/reports/manual', {
      collectedOn: '2026-12-14',
      rows: [{ markerCode: 'TSH', value: 2, unit: 'mIU/L' }],
    });

  for (const [name, quota, createReport, fileCount] of [
    ['reportCount', 1, uploadReport, 1],
    ['byteCount', createPdfBytes().length, uploadReport, 1],
    ['resultCount', 1, typeReport, 0],
  ]) {
    it(`refuse a report above the ${name} until another is deleted`, async (test) => {
      overrideLimit(test, REPORT_QUOTAS, name, quota);
      const member = await server.createMember();
      const { id } = await expectSuccess(createReport(member));
      assert.equal((await createReport(member)).body.code, 'quota_exceeded');
      assert.equal((await member.get('/reports')).body.reports.length, 1);
      assert.equal((await listFilePaths(member)).length, fileCount);
      await expectSuccess(member.delete(`/reports/${id}`));
      await expectSuccess(createReport(member));
    });
  }
});

describe('task checks', () => {
  it('cannot fill the calendar of past decades', async () => {
    const clients = {
      member: await server.createMember(),
      reviewer: await server.createStaff('reviewer'),
    };
    const check = createCheck(await approvePlan(clients, { TSH: 2 }), 'folic_acid', {
      date: '2021-12-31',
    });
    assert.equal((await clients.member.put('/task-checks', check)).body.code, 'date_too_old');
  });
});

describe('per-account rate limits', () => {
  it('cover writes by default, but never reading, leaving or another member', async (test) => {
    const [member, otherMember] = [await server.createMember(), await server.createMember()];
    overrideLimit(test, RATE_LIMITS.write, 'perAccount', 2);
    const responses = [
      await member.post('/partner/invite', {}),
      await member.post('/partner/invite', {}),
      await member.put('/me/health-profile', {}),
      await otherMember.post('/partner/invite', {}),
      await member.get('/results'),
      await member.delete('/partner'),
      await member.post('/auth/signout'),
    ];
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 429, 429, 200, 200, 200, 200],
    );
  });

  it('cover the rendering of visit summaries', async (test) => {
    overrideLimit(test, RATE_LIMITS.visitSummary, 'perAccount', 0);
    const member = await server.createMember();
    assert.equal((await member.get('/visit-summary')).status, 429);
  });
});
