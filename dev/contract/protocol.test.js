import assert from 'node:assert/strict';
import { before, beforeEach, it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import {
  approvePlan,
  createCheck,
  findDraft,
  findTask,
  getTodayProtocol,
  openDraft,
} from '../../backend/testing/protocols.js';
import { describeContract } from './harness.js';

describeContract('protocol', (server) => {
  let member;
  let reviewer;
  before(async () => (reviewer = await server.createStaff('reviewer')));
  beforeEach(async () => (member = await server.createMember()));

  const approveValues = (...args) => approvePlan({ member, reviewer }, ...args);
  const draftValues = (...args) => openDraft({ member, reviewer }, ...args);
  const saveProfile = (profile) => expectSuccess(member.put('/me/health-profile', profile));
  const saveCheck = (check) => expectSuccess(member.put('/task-checks', check));
  const getTask = async (taskKey) => findTask(await getTodayProtocol(member), taskKey);

  async function correctResult(markerCode, value) {
    const { results } = await expectSuccess(member.get('/results'));
    const { id } = results.find((result) => result.markerCode === markerCode);
    await expectSuccess(member.patch(`/results/${id}`, { value }));
  }

  it('is empty, then in review with nothing of the draft, then active', async () => {
    const emptyPlan = await getTodayProtocol(member);
    assert.deepEqual([emptyPlan.protocolState, emptyPlan.tasks], ['empty', []]);
    const draft = await draftValues({ VITAMIN_D: 18 });
    assert.deepEqual(await getTodayProtocol(member), { ...emptyPlan, protocolState: 'in_review' });

    await expectSuccess(reviewer.post(`${draft.url}/approve`, {}));
    const plan = await getTodayProtocol(member);
    assert.deepEqual([plan.protocolState, plan.version, plan.date], ['active', 1, '2027-01-15']);
    assert.match(findTask(plan, 'vitamin_d').why, /18 ng\/mL on 14 December 2025/);
  });

  it('keeps the approved version during a review, and checks across the change', async () => {
    const firstPlan = await approveValues({ VITAMIN_D: 18 });
    await saveCheck(createCheck(firstPlan, 'folic_acid'));
    const draft = await draftValues({ FERRITIN: 12 }, '2027-01-10');
    const interimPlan = await getTodayProtocol(member);
    assert.deepEqual([interimPlan.version, interimPlan.isUpdateInReview], [1, true]);
    assert.doesNotMatch(JSON.stringify(interimPlan), /ferritin/i);

    await expectSuccess(reviewer.post(`${draft.url}/approve`, {}));
    await saveCheck(createCheck(firstPlan, 'vitamin_d'));
    const plan = await getTodayProtocol(member);
    assert.equal(plan.version, 2);
    assert.notEqual(findTask(plan, 'vitamin_d').id, findTask(firstPlan, 'vitamin_d').id);
    assert.deepEqual(
      ['folic_acid', 'vitamin_d', 'iron'].map((key) => findTask(plan, key).done),
      [true, true, false],
    );
  });

  it('replaces the open draft, resting on the latest collection date', async () => {
    const firstDraft = await draftValues({ FERRITIN: 80 }, '2026-12-01');
    server.clock.advance(60_000);
    const secondDraft = await draftValues({ FERRITIN: 10 }, '2026-01-01');
    assert.equal(findTask(secondDraft, 'iron'), undefined);
    assert.deepEqual([secondDraft.version, secondDraft.queuedAt], [1, firstDraft.queuedAt]);
    assert.equal((await reviewer.post(`${firstDraft.url}/approve`, {})).status, 409);

    await correctResult('FERRITIN', 8);
    assert.equal((await reviewer.post(`${secondDraft.url}/approve`, {})).status, 409);
    assert.match(findTask(await findDraft(reviewer, secondDraft.report), 'iron').why, /was 8 ng/);
  });

  it('suspends a supplement on a profile change, and resumes it when that is undone', async () => {
    const { report } = await approveValues({ FERRITIN: 80 });
    await saveProfile({ conditions: ['thyroid'] });
    const plan = await getTodayProtocol(member);
    assert.equal(findTask(plan, 'iodine'), undefined);
    assert.match(plan.inactiveTasks[0].suspensionReason, /thyroid condition/);
    assert.equal((await findDraft(reviewer, report)).droppedTasks[0].key, 'iodine');

    await saveProfile({});
    assert.ok(await getTask('iodine'));
    assert.equal(await findDraft(reviewer, report), undefined);
  });

  for (const [taskKey, profile] of [
    ['alcohol_limit', { conceptionStage: 'pregnant' }],
    ['iron', { conceptionStage: 'paused', supplements: ['iron'] }],
  ]) {
    it(`suspends ${taskKey} when the profile becomes ${JSON.stringify(profile)}`, async () => {
      await saveProfile({ conceptionStage: 'paused' });
      assert.ok(findTask(await approveValues({ FERRITIN: 12 }), taskKey));
      await saveProfile(profile);
      assert.equal(await getTask(taskKey), undefined);
    });
  }

  it('withdraws a next step that no longer applies, and restores it when that is undone', async () => {
    await saveProfile({ conceptionStage: 'trying' });
    const { nextSteps } = await approveValues({ TSH: 6 });
    const listKeys = (steps) => steps.map(({ key }) => key);
    assert.deepEqual(listKeys(nextSteps), ['thyroid_referral', 'preconception_visit', 'timing']);

    await saveProfile({ conceptionStage: 'trying', medicines: ['retinoid'] });
    await correctResult('TSH', 1.6);
    assert.deepEqual(listKeys((await getTodayProtocol(member)).nextSteps), ['preconception_visit']);

    await saveProfile({ conceptionStage: 'trying' });
    await correctResult('TSH', 6);
    const plan = await getTodayProtocol(member);
    assert.deepEqual([plan.nextSteps, plan.isUpdateInReview], [nextSteps, false]);
  });

  const ferritinChanges = {
    new: () => draftValues({ FERRITIN: 300 }, '2027-01-10'),
    corrected: () => correctResult('FERRITIN', 300),
    deleted: (report) => expectSuccess(member.delete(`/reports/${report.id}`)),
  };
  for (const [changeName, changeResult] of Object.entries(ferritinChanges)) {
    it(`suspends iron when a ${changeName} result leaves ferritin high`, async () => {
      await draftValues({ FERRITIN: 400 }, '2025-01-01');
      const { report } = await approveValues({ FERRITIN: 12 });
      assert.ok(await getTask('iron'));
      await changeResult(report);
      const plan = await getTodayProtocol(member);
      assert.deepEqual(
        plan.inactiveTasks.map(({ key }) => key),
        ['iron_foods', 'iron'],
      );
      assert.deepEqual([findTask(plan, 'iron'), plan.isUpdateInReview], [undefined, true]);
    });
  }

  it('suspends a supplement whose result was corrected or deleted, but not retested', async () => {
    const listSuspendedKeys = async () =>
      (await getTodayProtocol(member)).inactiveTasks.map(({ key }) => key);
    const { report } = await approveValues({ FERRITIN: 11, VITAMIN_D: 18, FOLATE: 5 });
    await correctResult('FERRITIN', 110);
    assert.deepEqual(await listSuspendedKeys(), ['iron']);
    await correctResult('FERRITIN', 12);
    assert.deepEqual(await listSuspendedKeys(), []);
    await correctResult('FERRITIN', 11);
    await draftValues({ FERRITIN: 110, VITAMIN_D: 35 }, '2027-01-10');
    assert.deepEqual(await listSuspendedKeys(), []);
    await expectSuccess(member.delete(`/reports/${report.id}`));
    assert.deepEqual(await listSuspendedKeys(), ['vitamin_d', 'iron']);
  });

  it('starts no review for a change that leaves the plan as it is', async () => {
    await approveValues({ VITAMIN_D: 18, TSH: 1.5 });
    await correctResult('TSH', 1.6);
    await expectSuccess(member.put('/me', { unitSystem: 'si', birthDate: '1995-01-01' }));
    await saveProfile({ allergies: ['shellfish'], conceptionStage: 'preparing' });
    assert.equal((await getTodayProtocol(member)).isUpdateInReview, false);
  });

  it('starts a review for free text, which the rules cannot judge', async () => {
    const { report } = await approveValues({ VITAMIN_D: 18 });
    await saveProfile({ otherMedicines: 'Lithium' });
    assert.equal((await findDraft(reviewer, report)).basis.healthProfile.otherMedicines, 'Lithium');
  });

  it('ends the plan with the last report, and never reuses its version', async () => {
    const { report } = await approveValues({ VITAMIN_D: 18 });
    await expectSuccess(member.delete(`/reports/${report.id}`));
    const { protocolState, tasks } = await getTodayProtocol(member);
    assert.deepEqual([protocolState, tasks], ['empty', []]);
    assert.equal((await approveValues({ TSH: 2 })).version, 2);
  });

  it('rolls the day and the week over in the time zone of the member', async () => {
    await expectSuccess(member.put('/me', { timeZone: 'Pacific/Auckland' }));
    const plan = await approveValues({ TSH: 2 });
    await saveCheck(createCheck(plan, 'folic_acid'));
    await saveCheck(createCheck(plan, 'strength'));
    assert.equal((await getTask('strength')).done, true);

    server.clock.set('2027-01-15T11:00:00Z');
    assert.equal((await getTask('folic_acid')).done, false);
    assert.equal(await getTask('strength'), undefined);
    server.clock.set('2027-01-17T11:00:00Z');
    assert.equal((await getTask('strength')).done, false);
  });

  it('ignores a replayed write', async () => {
    const plan = await approveValues({ TSH: 2 });
    const writes = [true, false, true].map((done) => createCheck(plan, 'folic_acid', { done }));
    for (const index of [0, 0, 1, 0]) await saveCheck(writes[index]);
    assert.equal((await getTask('folic_acid')).done, false);
    for (const index of [2, 1, 2]) await saveCheck(writes[index]);
    assert.deepEqual((await getTodayProtocol(member)).checks, [
      { taskKey: 'folic_acid', date: plan.date },
    ]);
  });

  it('lets the later tap win across devices, whatever a fast clock claims', async () => {
    const plan = await approveValues({ TSH: 2 });
    const saveTap = (done, checkedAt) =>
      saveCheck(createCheck(plan, 'folic_acid', { done, checkedAt }));
    await saveTap(true, '2030-01-01T00:00:00Z');
    await saveTap(false, '2027-01-15T08:00:00Z');
    assert.equal((await getTask('folic_acid')).done, true);
    await saveTap(false, '2027-01-15T10:00:00Z');
    assert.equal((await getTask('folic_acid')).done, false);
  });

  it('refuses a future date, an invalid date and the task of another member', async () => {
    const check = createCheck(await approveValues({ TSH: 2 }), 'folic_acid');
    for (const date of ['2027-01-17', '2027-02-30']) {
      const { status, body } = await member.put('/task-checks', { ...check, date });
      assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, ['date']]);
    }
    const otherMember = await server.createMember();
    assert.equal((await otherMember.put('/task-checks', check)).status, 404);
  });
});
