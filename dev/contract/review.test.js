import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import {
  approvePlan,
  findDraft,
  findTask,
  getTodayProtocol,
  listQueueItems,
  openDraft,
} from '../../backend/testing/protocols.js';
import { uploadAndExtract } from '../../backend/testing/reportUploads.js';
import { createExtractedRow } from '../fake-server/extractor.js';
import { describeContract } from './harness.js';

const NEW_TASK = { pillar: 'movement', title: 'Swim', why: 'You enjoy it.', frequency: 'weekly' };

describeContract('review', (server) => {
  let member;
  let reviewer;
  let otherReviewer;
  before(async () => {
    reviewer = await server.createStaff('reviewer');
    otherReviewer = await server.createStaff('reviewer');
  });
  beforeEach(async () => (member = await server.createMember()));

  const draftValues = (...args) => openDraft({ member, reviewer }, ...args);
  const postAction = (draft, actionName, body = {}) =>
    expectSuccess(reviewer.post(`${draft.url}/${actionName}`, body));
  const editTask = (draft, taskKey, fields) =>
    postAction(draft, 'save-task', {
      ...(findTask(draft, taskKey) ?? NEW_TASK),
      taskKey,
      ...fields,
    });

  async function saveUncertainRow(value) {
    const row = createExtractedRow({
      markerCode: 'FERRITIN',
      value,
      unit: 'ng/mL',
      confidence: 0.5,
    });
    server.setExtraction({ rows: [row] });
    const report = await uploadAndExtract(server, member);
    await expectSuccess(member.post(`/reports/${report.id}/confirm`, { rows: report.rows }));
    const [{ id }] = (await expectSuccess(member.get('/results'))).results;
    return { id, url: `/review/extractions/${id}`, report };
  }

  it('pages through one queue, urgent results first and then oldest', async () => {
    const ids = [];
    for (const values of [{ TSH: 2 }, { TSH: 6 }, { PROLACTIN: 300 }]) {
      member = await server.createMember();
      ids.push((await draftValues(values)).id);
      server.clock.advance(1000);
    }
    const row = await saveUncertainRow(10);
    const expectedIds = [(await findDraft(reviewer, row.report)).id, row.id, ids[0], ids[1]];

    const firstPage = await expectSuccess(reviewer.get('/review/queue?limit=2'));
    const lastPage = await expectSuccess(
      reviewer.get(`/review/queue?limit=2&cursor=${firstPage.nextCursor}`),
    );
    const items = [...firstPage.items, ...lastPage.items];
    assert.deepEqual(
      items.map(({ id }) => id),
      expectedIds,
    );
    assert.deepEqual(
      items.map(({ urgency }) => urgency),
      ['urgent', 'prompt', null, null],
    );
    assert.deepEqual([lastPage.nextCursor, lastPage.totalCount], [null, 4]);
    assert.equal((await expectSuccess(reviewer.get('/review/protocols'))).protocols.length, 3);
    assert.equal((await reviewer.get('/review/queue?cursor=next')).status, 400);
  });

  it('shows what differs from the approved version, and not who the member is', async () => {
    await approvePlan({ member, reviewer }, { VITAMIN_D: 18, FERRITIN: 12 });
    const { report: _report, ...draft } = await draftValues(
      { VITAMIN_D: 25, FERRITIN: 80 },
      '2027-01-10',
    );
    const changes = ['vitamin_d', 'caffeine', 'folic_acid'].map(
      (key) => findTask(draft, key).change,
    );
    assert.deepEqual(changes, ['changed', 'added', null]);
    assert.deepEqual(
      draft.droppedTasks.map(({ key }) => key),
      ['iron_foods', 'iron'],
    );
    assert.deepEqual(
      [draft.basis.age, draft.basis.sexAtBirth, draft.results.length],
      [32, 'female', 4],
    );
    const responseText = JSON.stringify([draft, await listQueueItems(reviewer)]);
    for (const field of ['id', 'email', 'displayName', 'birthDate']) {
      assert.ok(!responseText.includes(member.user[field]), field);
    }
  });

  it('keeps a rejected draft queued, and its note and removals on regeneration', async () => {
    const draft = await draftValues({ TSH: 2 });
    await postAction(draft, 'remove-task', { taskKey: 'fish' });
    const blankRejection = await reviewer.post(`${draft.url}/reject`, { note: ' ' });
    assert.deepEqual(blankRejection.body.fieldErrors, { note: "The note can't be empty." });
    await postAction(draft, 'reject', { note: 'No fish, please.' });
    assert.equal((await findDraft(reviewer, draft.report)).status, 'draft');
    assert.equal((await reviewer.post(`${draft.url}/approve`, {})).status, 409);

    const regenerated = await postAction(draft, 'regenerate');
    assert.deepEqual(
      [regenerated.status, regenerated.reviewNote],
      ['in_review', 'No fish, please.'],
    );
    assert.equal(findTask(regenerated, 'fish'), undefined);
    assert.ok(findTask(await postAction(draft, 'restore-task', { taskKey: 'fish' }), 'fish'));
  });

  it('names each invalid field of an edit and changes nothing', async () => {
    const draft = await draftValues({ TSH: 2 });
    const edit = { ...NEW_TASK, taskKey: 'plants', title: 'a'.repeat(81), why: '' };
    const { body } = await reviewer.post(`${draft.url}/save-task`, edit);
    assert.deepEqual(Object.keys(body.fieldErrors), ['title', 'why']);
    assert.deepEqual(await findDraft(reviewer, draft.report), draft);
  });

  it('carries edits into the next draft unless their results have changed', async () => {
    const draft = await draftValues({ VITAMIN_D: 18 });
    const addedKey = randomUUID();
    await editTask(draft, addedKey);
    await editTask(draft, 'plants', { title: 'Eat a salad' });
    await editTask(draft, 'vitamin_d', { why: 'Your level was 18.' });
    await postAction(draft, 'approve');
    assert.equal(findTask(await getTodayProtocol(member), 'plants').source, null);

    const nextDraft = await draftValues({ VITAMIN_D: 25 }, '2027-01-10');
    assert.equal(findTask(nextDraft, addedKey).title, 'Swim');
    assert.equal(findTask(nextDraft, 'plants').title, 'Eat a salad');
    assert.match(findTask(nextDraft, 'vitamin_d').why, /was 25 ng/);
    assert.equal((await getTodayProtocol(member)).tasks.length, draft.tasks.length + 1);
  });

  it('approves past a safety warning only once it is acknowledged, and for those values', async () => {
    const draft = await draftValues({ FERRITIN: 160 });
    const taskKey = randomUUID();
    const { warnings } = await editTask(draft, taskKey, { title: 'Take 18 mg of iron' });
    assert.equal((await reviewer.post(`${draft.url}/approve`, {})).body.code, 'safety_warning');
    await postAction(draft, 'approve', { acknowledgedWarningKeys: warnings.map(({ key }) => key) });

    await draftValues({ TSH: 2 });
    assert.ok(findTask(await getTodayProtocol(member), taskKey));
    await draftValues({ FERRITIN: 900 }, '2027-01-10');
    assert.equal(findTask(await getTodayProtocol(member), taskKey), undefined);
  });

  it('refuses to approve a draft that another reviewer edited after it was loaded', async () => {
    const draft = await draftValues({ TSH: 2 });
    const { revision } = await editTask(draft, 'plants', { title: 'Eat a salad' });
    for (const body of [{ revision: draft.revision }, {}]) {
      assert.equal((await otherReviewer.post(`${draft.url}/approve`, body)).status, 409);
    }
    await expectSuccess(otherReviewer.post(`${draft.url}/approve`, { revision }));
  });

  it('accepts one of two simultaneous decisions', async () => {
    const { url } = await draftValues({ TSH: 2 });
    const responses = await Promise.all([
      reviewer.post(`${url}/approve`, {}),
      otherReviewer.post(`${url}/reject`, { note: 'Not yet.' }),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  it('records each access, and ends access on approval', async () => {
    const draft = await draftValues({ TSH: 2 });
    await postAction(draft, 'reject', { note: 'Again.' });
    await postAction(draft, 'regenerate');
    await postAction(draft, 'approve');
    assert.equal((await reviewer.get(draft.url)).status, 404);
    const { entries } = await expectSuccess(member.get('/me/access-log'));
    assert.deepEqual(entries.map(({ action }) => action).sort(), [
      'protocol_approved',
      'protocol_edited',
      'protocol_rejected',
      'protocol_viewed',
      'queue_listed',
    ]);
  });

  it('rescores and redrafts on a correction, which the member sees', async () => {
    const { url, report } = await saveUncertainRow(12);
    assert.equal((await expectSuccess(reviewer.get(url))).result.status, 'attention');
    await expectSuccess(reviewer.post(`${url}/resolve`, { value: 120 }));
    const [result] = (await expectSuccess(member.get('/results'))).results;
    assert.deepEqual([result.status, result.correctedFrom.value], ['optimal', 12]);
    assert.equal(findTask(await findDraft(reviewer, report), 'iron'), undefined);
    assert.equal((await reviewer.get(url)).status, 404);
  });

  it('never overwrites a value that the member edited', async () => {
    const { id, url } = await saveUncertainRow(12);
    await expectSuccess(member.patch(`/results/${id}`, { value: 72 }));
    assert.equal((await reviewer.post(`${url}/resolve`, { value: 120 })).status, 409);
    assert.equal((await expectSuccess(member.get('/results'))).results[0].value, 72);
  });

  it('drops the items of a deleted account at once', async () => {
    const previousItems = await listQueueItems(reviewer);
    await saveUncertainRow(12);
    await expectSuccess(member.delete('/me', { confirmationText: 'DELETE' }));
    assert.deepEqual(await listQueueItems(reviewer), previousItems);
  });
});
