import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { addDays } from '@seedleaf/domain';
import fc from 'fast-check';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { logPeriods } from '../../backend/testing/cycles.js';
import { describeContract } from './harness.js';

const getCycle = (member) => expectSuccess(member.get('/cycle'));
const savePeriod = (member, body) => expectSuccess(member.post('/cycle', body));
const createEntry = (periodStart, periodEnd) => ({ id: randomUUID(), periodStart, periodEnd });

async function listDates(member) {
  const { entries } = await getCycle(member);
  return entries.map(({ periodStart, periodEnd }) => [periodStart, periodEnd]);
}

describeContract('cycle', (server) => {
  it('treats the onboarding date as an entry and predicts from earlier starts', async () => {
    const member = await server.createMember({
      lastPeriodStart: '2027-01-05',
      typicalCycleLength: 26,
    });
    await expectSuccess(member.put('/me', { lastPeriodStart: '2027-01-05' }));
    assert.deepEqual(await listDates(member), [['2027-01-05', null]]);
    assert.equal((await getCycle(member)).prediction.nextPeriodStart, '2027-01-31');

    await logPeriods(member, ['2026-12-07', '2026-10-07', '2026-11-06']);
    const { entries, prediction } = await getCycle(member);
    assert.equal(prediction.nextPeriodStart, '2027-02-04');
    await expectSuccess(member.delete(`/cycle/${entries.at(-1).id}`));
    assert.equal((await getCycle(member)).entries.length, 3);
  });

  it('refuses a future onboarding date under its own field and saves nothing', async () => {
    const member = await server.createMember({ displayName: 'Ada' });
    const { body } = await member.put('/me', { displayName: 'Bea', lastPeriodStart: '2027-01-16' });
    assert.deepEqual(body.fieldErrors, { lastPeriodStart: "A period can't start in the future." });
    assert.equal((await member.get('/me')).body.displayName, 'Ada');
  });

  it('names the cause and field of an invalid period', async () => {
    const member = await server.createMember();
    await savePeriod(member, createEntry('2027-01-05', '2027-01-09'));
    for (const [periodStart, periodEnd, code, field] of [
      ['2027-01-16', null, 'future_date', 'periodStart'],
      ['2027-01-14', '2027-01-16', 'future_date', 'periodEnd'],
      ['2027-01-14', '2027-01-13', 'end_before_start', 'periodEnd'],
      ['2027-01-09', null, 'period_overlap', 'periodStart'],
      ['2027-01-01', '2027-01-05', 'period_overlap', 'periodEnd'],
      ['2026-02-30', null, 'invalid_input', 'periodStart'],
    ]) {
      const { status, body } = await member.post('/cycle', createEntry(periodStart, periodEnd));
      assert.deepEqual([status, body.code, Object.keys(body.fieldErrors)], [400, code, [field]]);
    }
    assert.deepEqual(await listDates(member), [['2027-01-05', '2027-01-09']]);
  });

  it("judges the future in the member's time zone and never moves a date", async () => {
    const eastern = await server.createMember({ timeZone: 'Pacific/Kiritimati' });
    const western = await server.createMember({ timeZone: 'Pacific/Pago_Pago' });
    await savePeriod(eastern, createEntry('2027-01-16'));
    assert.equal(
      (await western.post('/cycle', createEntry('2027-01-15'))).body.code,
      'future_date',
    );

    const expectedCycle = await getCycle(eastern);
    await expectSuccess(eastern.put('/me', { timeZone: 'America/Los_Angeles' }));
    assert.deepEqual(await getCycle(eastern), expectedCycle);
  });

  it('makes one entry of a start logged twice, which either id then addresses', async () => {
    const member = await server.createMember();
    const duplicate = createEntry('2027-01-05', null);
    await savePeriod(member, createEntry('2027-01-05', '2027-01-09'));
    await savePeriod(member, duplicate);
    assert.deepEqual(await listDates(member), [['2027-01-05', '2027-01-09']]);

    await savePeriod(member, { id: duplicate.id, periodStart: '2027-01-04' });
    assert.deepEqual(await listDates(member), [['2027-01-04', '2027-01-09']]);
    await expectSuccess(member.delete(`/cycle/${duplicate.id}`));
    assert.deepEqual(await listDates(member), []);
  });

  it('returns to earlier dates when the write has its own id', async () => {
    const member = await server.createMember();
    const entry = createEntry('2027-01-05');
    for (const periodEnd of [null, '2027-01-09', null, '2027-01-09']) {
      await savePeriod(member, { ...entry, periodEnd, writeId: randomUUID() });
      assert.deepEqual(await listDates(member), [['2027-01-05', periodEnd]]);
    }
  });

  it('ignores an edit that another device made earlier but sent later', async () => {
    const member = await server.createMember();
    const entry = createEntry('2027-01-05');
    await savePeriod(member, {
      ...entry,
      periodEnd: '2027-01-10',
      writtenAt: '2027-01-12T08:00:00Z',
    });
    await savePeriod(member, {
      ...entry,
      periodEnd: '2027-01-08',
      writtenAt: '2027-01-09T08:00:00Z',
    });
    assert.deepEqual(await listDates(member), [['2027-01-05', '2027-01-10']]);
  });

  it("answers 404 for an edit of a deleted period and for another member's period", async () => {
    const [member, stranger] = [await server.createMember(), await server.createMember()];
    const entry = createEntry('2027-01-05');
    await savePeriod(member, entry);
    assert.equal((await stranger.delete(`/cycle/${entry.id}`)).status, 404);
    await savePeriod(stranger, { ...entry, periodStart: '2027-01-01' });
    assert.deepEqual(await listDates(member), [['2027-01-05', null]]);

    await expectSuccess(member.delete(`/cycle/${entry.id}`));
    assert.equal((await member.post('/cycle', { ...entry, periodEnd: '2027-01-09' })).status, 404);
    assert.deepEqual(await listDates(member), []);
  });

  it('is unchanged by the replay of any accepted write, with or without a write id', async () => {
    const dateArbitrary = fc.nat(5).map((dayCount) => addDays('2027-01-01', dayCount));
    const writeArbitrary = fc.record({
      id: fc.constantFrom(randomUUID(), randomUUID(), randomUUID()),
      periodStart: dateArbitrary,
      periodEnd: fc.oneof(dateArbitrary, fc.constantFrom(null, undefined)),
      kind: fc.constantFrom('bare', 'bare', 'identified', 'deletion'),
    });
    const property = fc.asyncProperty(
      fc.array(writeArbitrary, { minLength: 8, maxLength: 12 }),
      async (writes) => {
        const member = await server.createMember();
        const acceptedRequests = [];
        for (const { kind, ...fields } of writes) {
          const body = { ...fields, writeId: kind === 'identified' ? randomUUID() : undefined };
          const sendRequest = () =>
            kind === 'deletion' ? member.delete(`/cycle/${body.id}`) : member.post('/cycle', body);
          const { status } = await sendRequest();
          assert.ok(status < 500);
          if (status === 200) acceptedRequests.push(sendRequest);
        }
        const expectedCycle = await getCycle(member);
        for (const sendRequest of acceptedRequests) {
          await expectSuccess(sendRequest());
          assert.deepEqual(await getCycle(member), expectedCycle);
        }
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 15 });
  });

  it('follows an ovulation test until it is deleted, and does not restore it on replay', async () => {
    const member = await server.createMember({
      lastPeriodStart: '2026-12-27',
      typicalCycleLength: 28,
    });
    const test = { id: randomUUID(), testedOn: '2027-01-15' };
    const saveTest = (body) => member.post('/cycle/ovulation-tests', body);
    await expectSuccess(saveTest(test));
    await expectSuccess(saveTest({ ...test, id: randomUUID() }));
    assert.equal((await saveTest({ ...test, testedOn: '2027-01-16' })).body.code, 'future_date');
    const { ovulationTests, prediction } = await getCycle(member);
    assert.deepEqual(ovulationTests, [test]);
    assert.deepEqual(
      [prediction.ovulationDate, prediction.nextPeriodStart],
      ['2027-01-16', '2027-01-30'],
    );

    await expectSuccess(member.delete(`/cycle/ovulation-tests/${test.id}`));
    await expectSuccess(saveTest(test));
    assert.equal((await getCycle(member)).prediction.nextPeriodStart, '2027-01-24');
  });

  it('keeps the entries but stops predicting when pregnant or paused', async () => {
    const member = await server.createMember({ lastPeriodStart: '2027-01-05' });
    for (const conceptionStage of ['pregnant', 'paused']) {
      await expectSuccess(member.put('/me/health-profile', { conceptionStage }));
      const { entries, prediction } = await getCycle(member);
      assert.deepEqual([entries.length, prediction], [1, null]);
    }
  });

  it('logs no cycle for a male member', async () => {
    const member = await server.createMember({ sexAtBirth: 'male', lastPeriodStart: '2027-01-05' });
    assert.equal((await member.post('/cycle', createEntry('2027-01-05'))).status, 409);
    assert.deepEqual(await getCycle(member), { entries: [], ovulationTests: [], prediction: null });
  });
});
