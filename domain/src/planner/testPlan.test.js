import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCycleHistory } from '../../testing/cycles.js';
import { createPlannerInput } from '../../testing/planner.js';
import { buildTestPlan } from './testPlan.js';

// Today is 2027-01-15: cycle day 11, with the next period expected on 2 February.
const REGULAR_CYCLE = createCycleHistory('2026-11-10', [28, 28]);

const buildPlan = (fields) =>
  buildTestPlan(createPlannerInput({ cycleHistory: REGULAR_CYCLE, ...fields }));

function findTest({ items }, markerCode) {
  const item = items.find(({ markerCodes }) => markerCodes.includes(markerCode));
  if (!item) return undefined;
  const test = item.tests.find((other) => other.markerCode === markerCode);
  return { ...item, ...test, window: [item.collectionWindowStart, item.collectionWindowEnd] };
}

function planTest(markerCode, value, measuredOn, { row, ...fields } = {}) {
  const rows = [{ markerCode, value, measuredOn, ...row }];
  return findTest(buildPlan({ rows, ...fields }), markerCode);
}

describe('buildTestPlan', () => {
  it("puts a woman's core tests into two visits, with or without cycle dates", () => {
    for (const cycleHistory of [REGULAR_CYCLE, { ...REGULAR_CYCLE, entries: [] }]) {
      const { items } = buildPlan({ cycleHistory });
      assert.deepEqual(items.map(({ kind }) => kind).sort(), ['early_cycle', 'mid_luteal']);
      assert.deepEqual(items.flatMap(({ markerCodes }) => markerCodes).sort(), [
        'AMH',
        'ESTRADIOL',
        'FERRITIN',
        'FSH',
        'LH',
        'PROGESTERONE',
        'TSH',
      ]);
    }
  });

  it('suggests one semen analysis to a man, unless he has any semen result', () => {
    const [item, ...otherItems] = buildPlan({ sexAtBirth: 'male' }).items;
    assert.deepEqual([item.preparations, otherItems], [['abstinence', 'prompt_delivery'], []]);
    const rows = [{ markerCode: 'SPERM_CONCENTRATION', value: 60, measuredOn: '2026-12-01' }];
    assert.deepEqual(buildPlan({ sexAtBirth: 'male', rows }).items, []);
  });

  it('repeats a day-21 progesterone of a 35-day cycle 7 days before the next period', () => {
    const cycleHistory = createCycleHistory('2026-10-23', [35, 35]);
    const { reason, window } = planTest('PROGESTERONE', 1, '2026-12-17', { cycleHistory });
    assert.deepEqual([reason, window], ['unsuitable_day', ['2027-01-29', '2027-01-29']]);
  });

  it('calls a day unsuitable only when the timing is known', () => {
    assert.equal(planTest('FSH', 6, '2026-12-13').reason, 'unsuitable_day');
    assert.equal(planTest('FSH', 6, '2026-12-12'), undefined);
    assert.equal(planTest('FSH', 6, '2026-06-01'), undefined);
    const row = { statedCyclePhase: 'luteal' };
    assert.equal(planTest('FSH', 6, '2026-06-01', { row }).reason, 'unsuitable_day');
    assert.equal(planTest('PROGESTERONE', 14, '2026-12-29'), undefined);
  });

  it('does not repeat a badly timed test when a well-timed one is under a year old', () => {
    const rows = [
      { markerCode: 'PROGESTERONE', value: 14, measuredOn: '2026-12-29' },
      { markerCode: 'PROGESTERONE', value: 0.3, measuredOn: '2027-01-07' },
    ];
    assert.equal(findTest(buildPlan({ rows }), 'PROGESTERONE'), undefined);
    assert.equal(findTest(buildPlan({ rows: [rows[1]] }), 'PROGESTERONE').reason, 'unsuitable_day');
  });

  it('uses the rest of a window that has begun, and gives no date while a period is late', () => {
    const findWindow = (today) => findTest(buildPlan({ today }), 'FSH').window;
    assert.deepEqual(findWindow('2027-01-07'), ['2027-01-07', '2027-01-08']);
    assert.deepEqual(findWindow('2027-02-02'), ['2027-02-03', '2027-02-05']);
    assert.deepEqual(findWindow('2027-02-03'), [null, null]);
  });

  it('leaves an in-range result and a low AMH alone for a year', () => {
    assert.equal(planTest('FERRITIN', 30, '2026-01-16'), undefined);
    assert.equal(planTest('FERRITIN', 30, '2026-01-15').reason, 'over_a_year');
    assert.equal(planTest('AMH', 0.1, '2026-01-16'), undefined);
  });

  const male = { sexAtBirth: 'male' };
  const tryingMale = { ...male, healthProfile: { conceptionStage: 'trying' } };
  for (const [markerCode, value, fields, expectedWindow] of [
    ['FSH', 15, {}, ['2027-02-03', '2027-02-05']],
    ['FSH', 30, {}, ['2027-02-04', '2027-02-05']],
    ['TSH', 6, male, ['2027-04-07', '2027-07-06']],
    ['TSH', 6, tryingMale, ['2027-02-04', '2027-03-04']],
    ['PROLACTIN', 40, male, ['2027-01-21', '2027-02-04']],
    ['TESTOSTERONE_TOTAL', 200, male, ['2027-01-21', '2027-02-04']],
    ['HBA1C', 6, male, ['2027-04-07', '2027-05-22']],
    ['SPERM_CONCENTRATION', 5, male, ['2027-03-07', '2027-04-06']],
    ['SPERM_CONCENTRATION', '<5', male, ['2027-01-15', '2027-01-29']],
  ]) {
    it(`retests ${markerCode} ${value} of 7 January from ${expectedWindow[0]}`, () => {
      const { reason, window } = planTest(markerCode, value, '2027-01-07', fields);
      assert.deepEqual([reason, window], ['out_of_range', expectedWindow]);
    });
  }

  it('does not make an FSH above 25 wait for a period', () => {
    const cycleHistory = createCycleHistory('2026-08-01');
    const { kind, window } = planTest('FSH', 30, '2027-01-07', { cycleHistory });
    assert.deepEqual([kind, window], ['any_day', ['2027-02-04', '2027-02-18']]);
  });

  it('puts a doctor before the retest of a result that should not wait', () => {
    assert.equal(planTest('TSH', 45, '2027-01-07').needsDoctorFirst, true);
    assert.equal(planTest('TSH', 6, '2027-01-07').needsDoctorFirst, false);
  });

  it('advises an evaluation after 12 months, 6 from age 35, or with irregular cycles', () => {
    const findReason = (tryingSince, fields) =>
      buildPlan({ healthProfile: { conceptionStage: 'trying', tryingSince }, ...fields })
        .evaluationReason;
    assert.equal(findReason('2026-02'), null);
    assert.equal(findReason('2026-01'), 'time_trying');
    assert.equal(findReason('2026-07', { birthDate: '1992-01-15' }), 'time_trying');
    for (const cycleLengths of [
      [24, 40],
      [38, 39],
    ]) {
      const cycleHistory = createCycleHistory('2026-10-20', cycleLengths);
      assert.equal(findReason('2026-12', { cycleHistory }), 'irregular_cycles');
    }
  });

  it('is quiet when pregnant or paused', () => {
    for (const conceptionStage of ['pregnant', 'paused']) {
      const plan = buildPlan({
        healthProfile: { conceptionStage, conditions: ['absent_periods'] },
      });
      assert.deepEqual([plan.isPaused, plan.items, plan.evaluationReason], [true, [], null]);
    }
  });
});
