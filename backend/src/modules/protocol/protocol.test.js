import assert from 'node:assert/strict';
import { it } from 'node:test';
import { expectSuccess } from '../../../testing/apiClient.js';
import {
  approvePlan,
  createCheck,
  findTask,
  getTodayProtocol,
  openDraft,
} from '../../../testing/protocols.js';
import { saveResults } from '../../../testing/results.js';
import { useTestServer } from '../../../testing/testServer.js';
import { queryRows } from '../../infrastructure/database.js';
import { listProtocolRecords } from './service.js';

const server = useTestServer();

async function createClients() {
  return { member: await server.createMember(), reviewer: await server.createStaff('reviewer') };
}

const listMemberRows = (member, sql) => queryRows(server.context.database, sql, [member.user.id]);

it('refuses a check for the task of a draft', async () => {
  const member = await server.createMember();
  await saveResults(member, '2025-12-14', { TSH: 2 });
  const tasks = await listMemberRows(member, 'select id, key from tasks where user_id = $1');
  const check = createCheck({ tasks, date: '2027-01-15' }, 'folic_acid');
  assert.equal((await member.put('/task-checks', check)).status, 404);
});

it('keeps one open draft, with every result, when reports are confirmed concurrently', async () => {
  const member = await server.createMember();
  const reports = [{ VITAMIN_D: 12 }, { FERRITIN: 12 }, { HBA1C: 6 }];
  await Promise.all(reports.map((values) => saveResults(member, '2025-12-14', values)));
  const drafts = await listMemberRows(
    member,
    `select basis from protocols where user_id = $1 and status = 'in_review'`,
  );
  assert.deepEqual(
    drafts.map(({ basis }) => basis.results.length),
    [3],
  );
});

it('leaves no iron task active when an approval races a high ferritin result', async () => {
  const clients = await createClients();
  const { url } = await openDraft(clients, { FERRITIN: 12 });
  await Promise.all([
    saveResults(clients.member, '2027-01-10', { FERRITIN: 500 }),
    clients.reviewer.post(`${url}/approve`, {}),
  ]);
  assert.equal(findTask(await getTodayProtocol(clients.member), 'iron'), undefined);
});

it('lists no draft, review note or staff id for the export', async () => {
  const clients = await createClients();
  const plan = await approvePlan(clients, { TSH: 2 });
  const { url } = await openDraft(clients, { FERRITIN: 12 });
  await expectSuccess(clients.reviewer.post(`${url}/reject`, { note: 'Internal note' }));
  const records = await listProtocolRecords(server.context, clients.member.user);
  assert.deepEqual([records.protocols.length, records.tasks.length], [1, plan.tasks.length]);
  assert.doesNotMatch(
    JSON.stringify(records),
    new RegExp(`ferritin|Internal|${clients.reviewer.user.id}`),
  );
});
