import assert from 'node:assert/strict';
import { it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { logPeriods } from '../../backend/testing/cycles.js';
import { linkPartners } from '../../backend/testing/partners.js';
import { saveResults } from '../../backend/testing/results.js';
import { describeContract } from './harness.js';

const getPlan = (member) => expectSuccess(member.get('/test-plan'));

/** The window of the visit that holds `markerCode`, or undefined when none does. */
async function findWindow(member, markerCode) {
  const item = (await getPlan(member)).items.find(({ markerCodes }) =>
    markerCodes.includes(markerCode),
  );
  return item && [item.collectionWindowStart, item.collectionWindowEnd];
}

describeContract('planner', (server) => {
  const createWoman = () =>
    server.createMember({ lastPeriodStart: '2026-12-20', typicalCycleLength: 35 });

  it('dates tests by her own cycle and moves them when a period is logged', async () => {
    const member = await createWoman();
    assert.deepEqual(await findWindow(member, 'PROGESTERONE'), ['2027-01-17', '2027-01-17']);
    assert.deepEqual(await findWindow(member, 'FSH'), ['2027-01-25', '2027-01-27']);
    await logPeriods(member, ['2027-01-15']);
    assert.deepEqual(await findWindow(member, 'PROGESTERONE'), ['2027-02-12', '2027-02-12']);
    assert.deepEqual(await findWindow(member, 'FSH'), ['2027-01-16', '2027-01-18']);
  });

  it('hides a dismissed test until it is restored or has a new result', async () => {
    const member = await createWoman();
    const selection = { markerCodes: ['VITAMIN_D'] };
    const dismissTest = () => expectSuccess(member.post('/test-plan/dismiss', selection));
    await saveResults(member, '2026-06-01', { VITAMIN_D: 12 });
    await dismissTest();
    assert.deepEqual((await dismissTest()).dismissedItems, [selection]);
    assert.equal(await findWindow(member, 'VITAMIN_D'), undefined);

    await expectSuccess(member.post('/test-plan/restore', selection));
    assert.ok(await findWindow(member, 'VITAMIN_D'));

    await dismissTest();
    await saveResults(member, '2027-01-10', { VITAMIN_D: 14 });
    assert.deepEqual(await findWindow(member, 'VITAMIN_D'), ['2027-04-10', '2027-05-25']);
    assert.equal((await member.post('/test-plan/dismiss', { markerCodes: ['X'] })).status, 400);
  });

  it("shows a partner's items with shareMarkers and their dates with shareCycle", async () => {
    const [woman, man] = [await createWoman(), await server.createMember({ sexAtBirth: 'male' })];
    await linkPartners(woman, man, { inviterSettings: { shareCycle: true } });
    assert.equal(await findWindow(man, 'FSH'), undefined);
    await woman.put('/me/share-settings', { shareMarkers: true });
    assert.deepEqual(await findWindow(man, 'FSH'), ['2027-01-25', '2027-01-27']);
    await woman.put('/me/share-settings', { shareCycle: false });
    assert.deepEqual(await findWindow(man, 'FSH'), [null, null]);
    await woman.delete('/partner');
    assert.equal(await findWindow(man, 'FSH'), undefined);
  });

  it("reveals nothing of a partner's hidden cycle, pregnancy or health profile", async () => {
    const [woman, man] = [await createWoman(), await server.createMember({ sexAtBirth: 'male' })];
    await saveResults(woman, '2026-11-20', { PROGESTERONE: 0.4, FSH: 14, TSH: 6 });
    await linkPartners(woman, man, { inviterSettings: { shareMarkers: true } });
    const expectedPlan = await getPlan(man);

    await logPeriods(woman, ['2026-10-28', '2026-11-27']);
    for (const conceptionStage of ['trying', 'pregnant']) {
      const profile = { conceptionStage, tryingSince: '2025-01', supplements: ['biotin'] };
      await expectSuccess(woman.put('/me/health-profile', profile));
      assert.deepEqual(await getPlan(man), expectedPlan);
    }
    assert.deepEqual((await getPlan(woman)).items, []);
  });

  it('answers a member who has not onboarded, and refuses an unknown paper size', async () => {
    const member = await server.createMember({ sexAtBirth: undefined, birthDate: undefined });
    assert.deepEqual((await getPlan(member)).items, []);
    await expectSuccess(member.post('/test-plan/dismiss', { markerCodes: ['TSH'] }));
    const { headers, body } = await member.get('/visit-summary');
    assert.equal(headers['content-type'], 'application/pdf');
    assert.match(String(body), /^%PDF-/);
    assert.equal((await member.get('/visit-summary?paperSize=a0')).status, 400);
  });
});
