import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createTestBasis } from '../../testing/protocols.js';
import {
  CONCEPTION_STAGES,
  DIETS,
  generateProtocol,
  HEALTH_PROFILE_LISTS,
  listSafetyWarnings,
  MARKERS,
  PILLARS,
} from '../index.js';

/** Log-uniform across and beyond the plausible range, so that every status is common. */
function createRowArbitrary({ code, plausibleRange: [min, max] }) {
  const low = Math.max(min, max / 5000) / 2;
  const value = fc
    .integer({ min: 0, max: 100 })
    .map((step) => low * ((2 * max) / low) ** (step / 100));
  const row = fc.record({
    markerCode: fc.constant(code),
    value: fc.noBias(value),
    comparator: fc.constantFrom(null, null, null, null, '<', '>'),
    measuredOn: fc.constant('2026-09-30'),
  });
  return fc.option(row, { freq: 2 });
}

const memberArbitrary = fc.record({
  sexAtBirth: fc.constantFrom('female', 'male'),
  birthDate: fc.integer({ min: 1970, max: 2007 }).map((year) => `${year}-05-05`),
  rows: fc.tuple(...MARKERS.map(createRowArbitrary)).map((rows) => rows.filter(Boolean)),
  conceptionStage: fc.constantFrom(null, ...CONCEPTION_STAGES),
  tryingSince: fc.constantFrom(null, '2024-01', '2026-12'),
  isBreastfeeding: fc.boolean(),
  diet: fc.constantFrom(null, ...DIETS),
  ...Object.fromEntries(
    Object.entries(HEALTH_PROFILE_LISTS).map(([listName, { labels }]) => {
      const codes = Object.keys(labels);
      return [listName, fc.oneof(fc.subarray(codes, { maxLength: 1 }), fc.subarray(codes))];
    }),
  ),
});

function assertForAnyPlan(assertPlan) {
  const property = fc.property(
    memberArbitrary,
    fc.constantFrom('si', 'conventional'),
    (member, unitSystem) => {
      const basis = createTestBasis(member);
      const plan = generateProtocol(basis, { unitSystem });
      const supplementTasks = plan.tasks.filter(({ pillar }) => pillar === 'supplements');
      assertPlan({ ...plan, supplementTasks, basis });
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
}

// The limits and word lists below are deliberately independent of those in safety/.
describe('for any results and health profile, a generated protocol', () => {
  it('gives every woman daily folic acid, and no man', () => {
    assertForAnyPlan(({ tasks, basis }) => {
      const hasFolicAcid = tasks.some(
        ({ title, frequency }) => title.includes('400 µg of folic acid') && frequency === 'daily',
      );
      assert.equal(hasFolicAcid, basis.sexAtBirth === 'female');
    });
  });

  it('keeps the total of each nutrient within its upper limit', () => {
    const upperLimits = {
      'µg folic acid': 1000,
      'µg iodine': 600,
      'IU vitamin D': 4000,
      'mg iron': 40,
      'µg vitamin B12': 250,
    };
    assertForAnyPlan(({ tasks }) => {
      const totals = {};
      for (const { title } of tasks.filter((task) => task.title.startsWith('Take'))) {
        const [, amount, unit, nutrient] = title.match(/^Take ([\d,]+) (\S+) .*of ([^,]+)/);
        const name = `${unit} ${nutrient}`;
        totals[name] = (totals[name] ?? 0) + Number(amount.replace(',', ''));
        assert.ok(totals[name] <= upperLimits[name], title);
      }
    });
  });

  it('has no iron with high ferritin', () => {
    let caseCount = 0;
    assertForAnyPlan(({ tasks, basis }) => {
      const ferritin = basis.results.find(({ markerCode }) => markerCode === 'FERRITIN');
      if (ferritin?.direction !== 'high') return;
      caseCount += 1;
      for (const { title } of tasks) assert.doesNotMatch(title, /iron/i);
    });
    assert.ok(caseCount > 20);
  });

  it('advises nothing on the never-advise list, diagnoses nothing and promises nothing', () => {
    const excludedAdvice =
      /testosterone|steroid|zinc|antioxidant|retinol|vitamin a|liver|dhea|biotin|ashwagandha|vitex|maca|wort|kelp|progesterone|b6|methylfolate|aspirin|medicine|coq10|inositol|amh/i;
    assertForAnyPlan(({ tasks, nextSteps, basis }) => {
      for (const { title } of tasks) assert.doesNotMatch(title, excludedAdvice);
      for (const { why } of [...tasks, ...nextSteps]) {
        assert.doesNotMatch(why, /diagnos|deficien|infertil|guarantee|undefined|null|NaN| \./);
      }
      assert.deepEqual(listSafetyWarnings(tasks, basis), []);
    });
  });

  it('covers the four pillars with 5 to 9 daily tasks, each within its length limits', () => {
    assertForAnyPlan(({ tasks }) => {
      const dailyTaskCount = tasks.filter(({ frequency }) => frequency === 'daily').length;
      assert.ok(dailyTaskCount >= 5 && dailyTaskCount <= 9, `${dailyTaskCount} daily tasks`);
      assert.deepEqual([...new Set(tasks.map(({ pillar }) => pillar))], PILLARS);
      assert.equal(new Set(tasks.map(({ key }) => key)).size, tasks.length);
      for (const { title, why, source } of tasks) {
        assert.ok(title.length <= 80 && why.length <= 500 && source, `${title}: ${why}`);
      }
    });
  });

  it('sends every attention result to a clinician, and no hormone or semen result to a supplement', () => {
    const vitaminCodes = MARKERS.filter(({ category }) => category === 'vitamin').map(
      ({ code }) => code,
    );
    assertForAnyPlan(({ supplementTasks, nextSteps, basis }) => {
      const referredCodes = nextSteps.flatMap((step) => step.linkedMarkerCodes);
      for (const { markerCode, status } of basis.results) {
        assert.ok(status !== 'attention' || referredCodes.includes(markerCode), markerCode);
      }
      for (const markerCode of supplementTasks.flatMap((task) => task.linkedMarkerCodes)) {
        assert.ok(vitaminCodes.includes(markerCode), markerCode);
      }
    });
  });
});
