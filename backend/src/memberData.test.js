// Reads the database schema, so a new table fails here until export and deletion both cover it.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { expectSuccess } from '../testing/apiClient.js';
import { downloadArchive, runExport } from '../testing/exports.js';
import { createMemberScenario, scenarioExtractor } from '../testing/memberScenario.js';
import { createUploadForm, uploadAndExtract } from '../testing/reportUploads.js';
import { useTestServer } from '../testing/testServer.js';

const server = useTestServer({ extractor: scenarioExtractor });

const RECORD_TYPES_BY_TABLE = {
  users: 'profile',
  staff_accesses: 'staffAccesses',
  cycle_entries: 'cycleEntries',
  ovulation_tests: 'ovulationTests',
  reports: 'reports',
  report_files: 'reportFiles',
  extracted_rows: 'extractedRows',
  results: 'results',
  protocols: 'protocols',
  tasks: 'tasks',
  task_checks: 'taskChecks',
  insights: 'insights',
  questions: 'questions',
  answers: 'answers',
  partner_links: 'partnerLinks',
  share_settings: 'shareSettings',
  test_dismissals: 'testDismissals',
};

/** Tables of member data that are deleted but not exported, each with the reason. */
const UNEXPORTED_TABLES = {
  sessions: 'Credentials',
  email_codes: 'Credentials',
  cycle_writes: 'Replay receipts, which hold only ids',
  partner_link_members: 'An index of partner_links',
  export_jobs: 'The export itself',
};

const IMPERSONAL_TABLES = [
  'schema_versions',
  'rate_limit_counters',
  'job_leases',
  'unreferenced_files',
];
const MEMBER_TABLES = Object.keys({ ...RECORD_TYPES_BY_TABLE, ...UNEXPORTED_TABLES });

const selectRows = async (sql, values) => (await server.context.database.query(sql, values)).rows;

async function listTables() {
  const rows = await selectRows("select tablename from pg_tables where schemaname = 'public'");
  return rows.map(({ tablename }) => tablename);
}

/** The subset of `tables` with a row whose text matches any of the LIKE `patterns`. */
async function listMatchingTables(tables, patterns) {
  const selects = tables.map(
    (table) => `select '${table}' as name from ${table} where ${table}::text like any($1)`,
  );
  return (await selectRows(selects.join(' union '), [patterns])).map(({ name }) => name).sort();
}

const deleteAccount = (member) =>
  expectSuccess(member.delete('/me', { confirmationText: 'DELETE' }));

async function assertNoTraceRemains(member, texts = []) {
  const patterns = [member.user.id, member.email, ...texts].map((text) => `%${text}%`);
  assert.deepEqual(await listMatchingTables(await listTables(), patterns), []);
  assert.ok(!(await readdir(server.config.files.directory)).includes(member.user.id));
}

/** Deletes the account of `member` completely, just before the next call of `object[methodName]`. */
function deleteBeforeCall(test, member, object, methodName) {
  const originalMethod = object[methodName];
  async function deleteAndCall(...parameters) {
    await deleteAccount(member);
    await server.runJob('delete-closed-accounts');
    return originalMethod(...parameters);
  }
  return test.mock.method(object, methodName, deleteAndCall, { times: 1 }).mock;
}

describe('member data', () => {
  it('has a rule for every table in the schema', async () => {
    assert.deepEqual((await listTables()).sort(), [...MEMBER_TABLES, ...IMPERSONAL_TABLES].sort());
  });

  it('is exported and deleted from every table', async (test) => {
    const { clients, identityTexts, healthTexts } = await createMemberScenario(server);
    const { owner, partner, exPartner, otherMember, reviewer, specialist } = clients;
    const credentials = { email: owner.email, password: owner.password };

    await test.test('createMemberScenario populates every table', async () => {
      assert.deepEqual(await listMatchingTables(MEMBER_TABLES, ['%']), [...MEMBER_TABLES].sort());
    });

    await test.test('the export holds records and a CSV for every exported table', async () => {
      const { records, files } = await downloadArchive(owner, await runExport(server, owner));
      for (const [table, recordType] of Object.entries(RECORD_TYPES_BY_TABLE)) {
        const recordCount = [records[recordType] ?? []].flat().length;
        assert.ok(recordCount > 0, `The export has no record from ${table}`);
        const csv = String(files[`csv/${table === 'users' ? recordType : table}.csv`]);
        assert.equal(csv.trim().split('\r\n').length, recordCount + 1, table);
      }
      for (const text of [...identityTexts, ...healthTexts]) {
        assert.ok(files['records.json'].includes(text), `The export lacks "${text}"`);
      }
    });

    await test.test('access ends before any job has run', async () => {
      await deleteAccount(owner);
      assert.equal((await server.anonymous.post('/auth/signin', credentials)).status, 401);
      assert.equal((await owner.get('/me')).status, 401);
      assert.equal((await partner.get('/partner/summary')).body.partner, null);
      assert.deepEqual((await reviewer.get('/review/queue')).body.items, []);
      const inbox = await specialist.get('/specialist/questions?status=answered');
      assert.deepEqual(inbox.body.questions, []);
    });

    await test.test('the email opens a new, empty account before any job has run', async () => {
      const successor = await server.createMember(credentials);
      assert.notEqual(successor.user.id, owner.user.id);
      assert.deepEqual((await successor.get('/results')).body.results, []);
      await deleteAccount(successor);
    });

    await test.test('the deletion job leaves no row or file, and spares the partner', async () => {
      await server.runJobs();
      await assertNoTraceRemains(owner, [...identityTexts, ...healthTexts]);
      assert.equal((await partner.get('/me')).status, 200);
    });

    await test.test('only staff accounts remain once every member is deleted', async () => {
      for (const member of [partner, exPartner, otherMember]) await deleteAccount(member);
      await server.runJobs();
      assert.deepEqual(await listMatchingTables(MEMBER_TABLES, ['%']), ['sessions', 'users']);
      assert.deepEqual(await selectRows("select id from users where role = 'member'"), []);
    });
  });

  it('is deleted while an extraction is running', async (test) => {
    const member = await server.createMember();
    await expectSuccess(member.post('/reports', createUploadForm()));
    const mock = deleteBeforeCall(test, member, scenarioExtractor, 'extract');
    await server.runJobs();
    assert.equal(mock.callCount(), 1);
    await assertNoTraceRemains(member);
  });

  for (const methodName of ['writeFile', 'openReadStream']) {
    it(`is deleted while an export is about to call ${methodName}`, async (test) => {
      const member = await server.createMember();
      await uploadAndExtract(server, member);
      await expectSuccess(member.post('/export', {}));
      const mock = deleteBeforeCall(test, member, server.context.fileStore, methodName);
      await server.runJobs();
      assert.equal(mock.callCount(), 1);
      await assertNoTraceRemains(member);
    });
  }
});
