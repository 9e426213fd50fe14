import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { saveResults } from '../../backend/testing/results.js';
import { describeContract } from './harness.js';

const getResults = (member) => expectSuccess(member.get('/results'));
const getLatestResult = async (member) => (await getResults(member)).results[0];
const editResult = (member, { id }, changes) =>
  expectSuccess(member.patch(`/results/${id}`, changes));

describeContract('markers', (server) => {
  it('answers empty rings for a member without results', async () => {
    const { results, rings } = await getResults(await server.createMember());
    assert.deepEqual(results, []);
    assert.deepEqual(rings.vitamin, { fillPercent: null, scoredCount: 0, markerCount: 4 });
  });

  it('takes the latest result by collection date, then by save order', async () => {
    const member = await server.createMember();
    await saveResults(member, '2026-12-14', { FERRITIN: 12 });
    await saveResults(member, '2026-12-14', { FERRITIN: 30 });
    await saveResults(member, '2026-06-01', { FERRITIN: 10 });
    const { results, rings } = await getResults(member);
    assert.deepEqual(
      results.map(({ value, status }) => `${value} ${status}`),
      ['30 in_range', '12 attention', '10 attention'],
    );
    assert.deepEqual(rings.vitamin, { fillPercent: 100, scoredCount: 1, markerCount: 4 });
  });

  it('keeps an unknown unit out of the rings until it is edited', async () => {
    const member = await server.createMember();
    const { VITAMIN_D } = await saveResults(member, '2026-12-14', {
      VITAMIN_D: { value: 90, unit: 'xyz' },
    });
    assert.deepEqual([VITAMIN_D.status, VITAMIN_D.valueCanonical], [null, null]);
    assert.equal((await getResults(member)).rings.vitamin.scoredCount, 0);

    const editedResult = await editResult(member, VITAMIN_D, { unit: ' nmol/l ' });
    assert.deepEqual([editedResult.status, editedResult.isMemberEdited], ['optimal', true]);
    const { results, rings } = await getResults(member);
    assert.deepEqual(results, [editedResult]);
    assert.equal(rings.vitamin.fillPercent, 100);
  });

  it('lists text with JSON metacharacters and a small value unchanged', async () => {
    const member = await server.createMember();
    const labName = 'Zoë "Lab" \\ µ ]}';
    await saveResults(member, '2026-12-14', { TSH: 0.00005 }, labName);
    const result = await getLatestResult(member);
    assert.deepEqual([result.labName, result.value], [labName, 0.00005]);
    assert.deepEqual(await editResult(member, result, {}), result);
  });

  it("keeps the laboratory's range in its own unit when the value's unit changes", async () => {
    const member = await server.createMember();
    const { VITAMIN_D } = await saveResults(member, '2026-12-14', {
      VITAMIN_D: { value: 40, labRefLow: 30, labRefHigh: 100 },
    });
    const { status, labRefUnit } = await editResult(member, VITAMIN_D, { unit: 'nmol/L' });
    assert.deepEqual([status, labRefUnit], ['attention', 'ng/mL']);
  });

  it('accepts a typed value, and keeps a comparator only with its value', async () => {
    const member = await server.createMember();
    const { HS_CRP } = await saveResults(member, '2026-12-14', { HS_CRP: 4 });
    const readings = [];
    for (const changes of [{ value: '<0,2' }, { value: 0.2, unit: 'mg/dL' }, { value: 0.4 }]) {
      const { comparator, value } = await editResult(member, HS_CRP, changes);
      readings.push(`${comparator ?? ''}${value}`);
    }
    assert.deepEqual(readings, ['<0.2', '<0.2', '0.4']);
  });

  it('reads "1.250" as a decimal only where 1250 is implausible', async () => {
    const member = await server.createMember();
    const { TSH } = await saveResults(member, '2026-12-14', { TSH: '1.250' });
    assert.equal(TSH.value, 1.25);
    assert.equal((await editResult(member, TSH, { value: '2.345' })).value, 2.345);
    const rows = [
      { markerCode: 'FERRITIN', value: '1.250', unit: 'µg/L' },
      { markerCode: 'VITAMIN_B12', value: 400, unit: 'pg/mL', labRefHigh: '1.100' },
    ];
    const { body } = await member.post('/reports/manual', { collectedOn: '2026-12-14', rows });
    assert.deepEqual(Object.keys(body.fieldErrors), ['rows.0.value', 'rows.1.labRefHigh']);
  });

  it('refuses an invalid correction beside its field and changes nothing', async () => {
    const member = await server.createMember();
    const { FERRITIN } = await saveResults(member, '2026-12-14', {
      FERRITIN: { value: 30, labRefLow: 15 },
    });
    for (const [field, value, expectedMessage] of [
      ['value', '1,250', /two ways/],
      ['value', '1.250', /1250 or 1\.25\./],
      ['value', -3, /negative/],
      ['value', 1e300, /too large/],
      ['unit', 'x'.repeat(41), /at most 40/],
      ['labRefHigh', 10, /below its lower limit/],
    ]) {
      const { status, body } = await member.patch(`/results/${FERRITIN.id}`, { [field]: value });
      assert.equal(status, 400);
      assert.match(body.fieldErrors[field], expectedMessage);
    }
    assert.deepEqual(await getLatestResult(member), FERRITIN);
  });

  it("deletes a result, and answers 404 for another member's", async () => {
    const member = await server.createMember();
    const otherMember = await server.createMember();
    const { TSH } = await saveResults(member, '2026-12-14', { TSH: 2 });
    const url = `/results/${TSH.id}`;
    assert.equal((await otherMember.patch(url, { value: 9 })).status, 404);
    assert.equal((await otherMember.delete(url)).status, 404);
    assert.deepEqual(await getLatestResult(member), TSH);
    await expectSuccess(member.delete(url));
    assert.deepEqual((await getResults(member)).results, []);
  });

  it('rescores when the birth date or sex changes', async () => {
    const member = await server.createMember();
    const { AMH } = await saveResults(member, '2026-12-14', { AMH: 0.8 });
    assert.equal(AMH.status, 'in_range');
    await expectSuccess(member.put('/me', { birthDate: '2000-01-01' }));
    assert.equal((await getLatestResult(member)).status, 'attention');
    await expectSuccess(member.put('/me', { sexAtBirth: 'male' }));
    assert.deepEqual((await getLatestResult(member)).scoringFlags, ['not_applicable']);
  });

  it('rescores when a period or the collection date changes', async () => {
    const member = await server.createMember();
    const { PROGESTERONE } = await saveResults(member, '2026-12-14', { PROGESTERONE: 12 });
    const getTiming = async () => {
      const { status, cyclePhase, cycleDay } = await getLatestResult(member);
      return [status, cyclePhase, cycleDay];
    };
    assert.deepEqual(await getTiming(), ['in_range', 'unknown', null]);
    for (const periodStart of ['2026-11-23', '2026-12-21']) {
      await expectSuccess(member.post('/cycle', { id: randomUUID(), periodStart }));
    }
    assert.deepEqual(await getTiming(), ['optimal', 'mid_luteal', 22]);
    await expectSuccess(
      member.patch(`/reports/${PROGESTERONE.reportId}`, { collectedOn: '2026-12-23' }),
    );
    assert.deepEqual(await getTiming(), ['attention', 'early_follicular', 3]);
  });
});
