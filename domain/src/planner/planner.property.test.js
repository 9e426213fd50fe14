import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createCycleHistory } from '../../testing/cycles.js';
import { createPlannerInput } from '../../testing/planner.js';
import {
  addDays,
  addMonths,
  buildDismissals,
  buildTestPlan,
  buildVisitSummary,
  CONCEPTION_STAGES,
  countDaysBetween,
  getCycleStatistics,
  getLatestResults,
  MARKER_CODES,
  predictFromHistory,
  selectSharedData,
  testPlanSchema,
} from '../index.js';
import { listDueTests } from './dueTests.js';

const TODAY = '2027-01-15';

const createPastDate = (maxDays) => fc.nat(maxDays).map((dayCount) => addDays(TODAY, -dayCount));

const rowArbitrary = fc.record({
  markerCode: fc.constantFrom(...MARKER_CODES),
  value: fc.constantFrom(0.2, 1, 2.5, 5, 8, 14, 30, 60, 120, 400),
  measuredOn: fc.oneof(createPastDate(90), createPastDate(500)),
});

const cycleArbitrary = fc
  .tuple(createPastDate(45), fc.array(fc.integer({ min: 20, max: 48 }), { maxLength: 8 }))
  .map(([lastStart, lengths]) =>
    createCycleHistory(
      addDays(lastStart, -lengths.reduce((sum, length) => sum + length, 0)),
      lengths,
    ),
  );

const createProfileArbitrary = (stages) =>
  fc.record({
    conceptionStage: fc.constantFrom(null, ...stages),
    tryingSince: fc.constantFrom(null, '2025-03', '2026-11'),
    isBreastfeeding: fc.boolean(),
    medicines: fc.subarray(['hormonal', 'thyroid']),
    supplements: fc.subarray(['biotin']),
  });

const personArbitrary = fc.record({
  sexAtBirth: fc.constantFrom('female', 'female', 'male'),
  rows: fc.array(rowArbitrary, { maxLength: 25, size: 'max' }),
  cycleHistory: cycleArbitrary,
  healthProfile: createProfileArbitrary(['preparing', 'trying']),
});

const checkProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 8, numRuns: 200 });

function checkPlans(assertPlan) {
  checkProperty(personArbitrary, (person) => {
    const input = createPlannerInput(person);
    assertPlan(buildTestPlan(input), input);
  });
}

describe('every test plan', () => {
  it('holds each due test once, in a window that is neither past nor early', () => {
    checkPlans((plan, { user, results }) => {
      assert.deepEqual(testPlanSchema.parse(plan), plan);
      const dueTests = listDueTests({ ...user, results }, TODAY);
      assert.equal(plan.items.flatMap(({ markerCodes }) => markerCodes).length, dueTests.length);
      for (const { markerCode, dueOn } of dueTests) {
        const item = plan.items.find(({ markerCodes }) => markerCodes.includes(markerCode));
        const { collectionWindowStart: start, collectionWindowEnd: end, kind } = item;
        if (start === null) assert.match(kind, /early_cycle|mid_luteal/);
        else assert.ok(TODAY <= start && start <= end && (kind === 'semen' || dueOn <= start));
      }
    });
  });

  it('keeps cycle-timed visits on days 2 to 4, or 7 days before a period', () => {
    checkPlans(({ items }, { cycleHistory }) => {
      const { nextPeriodStart } = predictFromHistory(cycleHistory);
      const { cycleLength } = getCycleStatistics(cycleHistory);
      for (const { kind, collectionWindowStart, collectionWindowEnd } of items) {
        for (const date of [collectionWindowStart, collectionWindowEnd].filter(Boolean)) {
          const offset = (countDaysBetween(nextPeriodStart, date) + cycleLength) % cycleLength;
          if (kind === 'early_cycle') assert.ok(offset >= 1 && offset <= 3);
          if (kind === 'mid_luteal') assert.equal(offset, cycleLength - 7);
        }
      }
    });
  });

  it('has no two blood visits whose windows overlap', () => {
    checkPlans(({ items }) => {
      const visits = items.filter((item) => item.kind !== 'semen' && item.collectionWindowStart);
      visits.slice(1).forEach((visit, index) => {
        assert.ok(visits[index].collectionWindowEnd < visit.collectionWindowStart);
      });
    });
  });

  it('repeats an in-range result within a year only when its day was unsuitable', () => {
    checkPlans(({ items }, { results }) => {
      const tests = items.flatMap((item) => item.tests);
      for (const { markerCode, status, measuredOn } of getLatestResults(results)) {
        if (status === 'attention' || addMonths(measuredOn, 12) <= TODAY) continue;
        const reason = tests.find((test) => test.markerCode === markerCode)?.reason;
        assert.ok([undefined, 'unsuitable_day'].includes(reason));
      }
    });
  });

  it('moves exactly the tests of a dismissed item to dismissedItems', () => {
    const listCodes = (items) => items.flatMap(({ markerCodes }) => markerCodes).sort();
    checkPlans(({ items }, input) => {
      const dismissals = buildDismissals(input, listCodes(items.slice(0, 1)), new Date(TODAY));
      const plan = buildTestPlan({ ...input, dismissals });
      assert.deepEqual(listCodes(plan.items), listCodes(items.slice(1)));
      assert.deepEqual(listCodes(plan.dismissedItems), listCodes(items.slice(0, 1)));
    });
  });
});

describe("a partner's hidden cycle and health profile", () => {
  it('affect neither the test plan nor the visit summary', () => {
    function buildOutputs(person, shareCycle) {
      const { user, results, cycleHistory } = createPlannerInput(person);
      const settings = { shareMarkers: true, shareCycle };
      const partner = selectSharedData({ ...user, results, cycleHistory }, settings);
      const input = createPlannerInput({ sexAtBirth: 'male', partner });
      return [buildTestPlan(input), buildVisitSummary(input)];
    }
    checkProperty(
      personArbitrary,
      cycleArbitrary,
      createProfileArbitrary(CONCEPTION_STAGES),
      fc.boolean(),
      (person, cycleHistory, healthProfile, shareCycle) => {
        const changedPerson = { ...person, healthProfile, ...(!shareCycle && { cycleHistory }) };
        assert.deepEqual(buildOutputs(changedPerson, shareCycle), buildOutputs(person, shareCycle));
      },
    );
  });
});
