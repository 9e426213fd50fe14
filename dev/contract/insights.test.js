import assert from 'node:assert/strict';
import { it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { saveResults } from '../../backend/testing/results.js';
import { describeContract } from './harness.js';

const listInsights = async (member) => (await expectSuccess(member.get('/insights'))).insights;

describeContract('insights', (server) => {
  async function createRetestedMember() {
    const member = await server.createMember();
    await saveResults(member, '2026-09-10', { TSH: 4, VITAMIN_D: 18, FERRITIN: 20 });
    const results = await saveResults(member, '2026-12-10', {
      TSH: 2,
      VITAMIN_D: { value: 90, unit: 'nmol/L' },
      FERRITIN: 160,
    });
    return { member, results };
  }

  it('says so when a month has no new data', async () => {
    const member = await server.createMember();
    assert.deepEqual(await listInsights(member), []);
    server.clock.set('2027-02-01T00:01:00Z');
    await server.runJob('generate-insights');
    const [{ month, message, improved, changed, focus }] = await listInsights(member);
    assert.deepEqual(
      [month, message, improved, changed, focus],
      ['2027-01', 'Not enough new data', [], [], []],
    );
  });

  it('lists improved, changed and focus markers with their values', async () => {
    const [insight] = await listInsights((await createRetestedMember()).member);
    assert.deepEqual(
      [insight.month, insight.improved, insight.changed, insight.focus],
      ['2026-12', ['TSH', 'VITAMIN_D'], ['FERRITIN'], ['FERRITIN']],
    );
    const { previous, latest, reason } = insight.comparisons.at(-1);
    assert.deepEqual([previous.value, latest.value, reason], [20, 160, 'overshoot']);
  });

  it('updates the insight when a result is corrected or deleted', async () => {
    const { member, results } = await createRetestedMember();
    const [{ id }] = await listInsights(member);
    await expectSuccess(member.patch(`/results/${results.FERRITIN.id}`, { value: 60 }));
    await expectSuccess(member.delete(`/results/${results.VITAMIN_D.id}`));
    const [insight] = await listInsights(member);
    assert.deepEqual(
      [insight.id, insight.improved, insight.changed],
      [id, ['TSH', 'FERRITIN'], []],
    );

    await expectSuccess(member.delete(`/reports/${results.TSH.reportId}`));
    assert.deepEqual(
      (await listInsights(member)).map(({ month }) => month),
      ['2026-09'],
    );
  });

  it('pauses hormone trends in pregnancy', async () => {
    const { member } = await createRetestedMember();
    await expectSuccess(member.put('/me/health-profile', { conceptionStage: 'pregnant' }));
    assert.deepEqual((await listInsights(member))[0].improved, ['VITAMIN_D']);
  });
});
