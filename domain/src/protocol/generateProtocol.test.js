import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestBasis } from '../../testing/protocols.js';
import { MARKER_CODES } from '../index.js';
import { generateProtocol } from './generateProtocol.js';
import { REFERRAL_RULES } from './rules/referralRules.js';

function generatePlan(member, options) {
  const { tasks, nextSteps } = generateProtocol(createTestBasis(member), options);
  const indexByKey = (items) => Object.fromEntries(items.map((item) => [item.key, item]));
  return { tasks: indexByKey(tasks), steps: indexByKey(nextSteps) };
}

describe('generateProtocol', () => {
  it('quotes the result in the unit system of the member', () => {
    const member = { values: { VITAMIN_D: 18 } };
    const task = generatePlan(member).tasks.vitamin_d;
    assert.equal(task.title, 'Take 1,000 IU (25 µg) of vitamin D');
    assert.match(
      task.why,
      /^Your vitamin D was 18 ng\/mL on 14 December 2026, below the reference/,
    );
    assert.deepEqual(task.linkedMarkerCodes, ['VITAMIN_D']);
    assert.match(generatePlan(member, { unitSystem: 'si' }).tasks.vitamin_d.why, /45 nmol\/L/);
  });

  it('uses the result with the latest collection date', () => {
    const rows = [
      { markerCode: 'FERRITIN', value: 10, measuredOn: '2026-03-01' },
      { markerCode: 'FERRITIN', value: 80, measuredOn: '2026-12-01' },
    ];
    assert.equal(generatePlan({ rows }).tasks.iron, undefined);
    assert.ok(generatePlan({ rows: rows.slice(0, 1) }).tasks.iron);
  });

  it('withholds iron while a newer ferritin result has an unknown unit', () => {
    const rows = [{ markerCode: 'FERRITIN', value: 900, unit: 'xyz', measuredOn: '2027-01-10' }];
    assert.equal(generatePlan({ values: { FERRITIN: 10 }, rows }).tasks.iron, undefined);
  });

  it('withholds vitamin D while a newer result has an unknown unit', () => {
    const rows = [{ markerCode: 'VITAMIN_D', value: 170, unit: 'xyz', measuredOn: '2027-01-10' }];
    assert.equal(generatePlan({ values: { VITAMIN_D: 12 }, rows }).tasks.vitamin_d, undefined);
  });

  it('does not place a limit on a side of the range that it cannot show', () => {
    const { why } = generatePlan({ values: { HS_CRP: '<5' } }).steps.inflammation_referral;
    assert.match(why, /^Your hs-CRP was under 5 mg\/L on 14 December 2026\. /);
  });

  it('does not reassure about an urgent result', () => {
    const getWhy = (value) =>
      generatePlan({ values: { HS_CRP: value } }).steps.inflammation_referral.why;
    assert.match(getWhy(12), /Even a cold/);
    assert.match(getWhy(150), /range\. A result at this level should not wait/);
  });

  for (const [values, stepKey, expectedCaution] of [
    [{ HBA1C: 10.1 }, 'blood_sugar_referral', /postponing pregnancy/],
    [{ PROLACTIN: 120 }, 'hormone_referral', /vision/],
    [{ VITAMIN_B12: 150 }, 'vitamin_referral', /folic acid/],
  ]) {
    it(`adds a caution to ${stepKey} for ${JSON.stringify(values)}`, () => {
      assert.match(generatePlan({ values }).steps[stepKey].why, expectedCaution);
    });
  }

  const lowNutrients = { FERRITIN: 10, VITAMIN_D: 15, VITAMIN_B12: 250, HBA1C: 5.5 };
  const taskCases = [
    [{ values: lowNutrients, conceptionStage: 'pregnant' }, 'iodine', true],
    [{ rows: [{ markerCode: 'VITAMIN_B12', value: 147.4, unit: 'pmol/L' }] }, 'vitamin_b12', true],
    [{ values: { INSULIN_FASTING: '<20' } }, 'fibre', false],
    [{ values: { INSULIN_FASTING: 30, GLUCOSE_FASTING: 50 } }, 'fibre', false],
    [{ values: { HS_CRP: 150 } }, 'strength', false],
    [{ values: { HS_CRP: 150 } }, 'gentle_movement', true],
    [{}, 'alcohol_limit', false],
    [{ sexAtBirth: 'male' }, 'alcohol_limit', true],
    [{ values: { FERRITIN: 29.9 } }, 'iron', true],
    [{ values: { FERRITIN: 30 } }, 'iron', false],
    [{ values: { FERRITIN: '<10' } }, 'iron', true],
    [{ values: { FERRITIN: '>20' } }, 'iron', false],
    [{ values: { FERRITIN: 30 } }, 'iron_foods', true],
    [{ values: { FERRITIN: 10 }, sexAtBirth: 'male' }, 'iron', false],
    [{ values: { FERRITIN: 10 }, supplements: ['iron'] }, 'iron', false],
    [{ values: { FERRITIN: 10 }, conditions: ['thalassaemia'] }, 'iron', false],
    [{}, 'iodine', true],
    [{ values: { TSH: 6 } }, 'iodine', false],
    [{ medicines: ['thyroid'] }, 'iodine', false],
    [{ supplements: ['prenatal'] }, 'iodine', false],
    [{ values: { VITAMIN_D: 50 } }, 'vitamin_d', true],
    [{ values: { VITAMIN_D: 51 } }, 'vitamin_d', false],
    [{ values: { VITAMIN_D: 12 }, conditions: ['kidney'] }, 'vitamin_d', false],
    [{ values: { VITAMIN_D: 25 }, sexAtBirth: 'male' }, 'vitamin_d', true],
    [{ values: { VITAMIN_D: 35 }, sexAtBirth: 'male' }, 'vitamin_d', false],
    [{ values: { VITAMIN_B12: 250 } }, 'vitamin_b12', true],
    [{ values: { VITAMIN_B12: 150 } }, 'vitamin_b12', false],
    [{ values: { HBA1C: 5.9 } }, 'walk_after_meals', true],
    [{ values: { GLUCOSE_FASTING: 60 } }, 'fibre', false],
    [{}, 'fish', true],
    [{ allergies: ['fish'] }, 'fish', false],
    [{ diet: 'vegetarian' }, 'fish', false],
    [{ conditions: ['absent_periods'] }, 'activity', false],
    [{ conceptionStage: 'pregnant' }, 'strength', false],
  ];
  for (const [member, taskKey, isExpected] of taskCases) {
    it(`${isExpected ? 'includes' : 'omits'} ${taskKey} for ${JSON.stringify(member)}`, () => {
      assert.equal(taskKey in generatePlan(member).tasks, isExpected);
    });
  }

  const trying = { conceptionStage: 'trying', tryingSince: '2026-06' };
  const stepCases = [
    [{ values: { TSH: 6 } }, 'thyroid_referral', 'routine'],
    [{ values: { TSH: 45 } }, 'thyroid_referral', 'prompt'],
    [{ values: { PROLACTIN: 300 } }, 'hormone_referral', 'urgent'],
    [{ values: { TSH: 3 } }, 'thyroid_referral', undefined],
    [{ values: { SPERM_CONCENTRATION: 0 }, sexAtBirth: 'male' }, 'semen_referral', 'prompt'],
    [{ values: { FERRITIN: 300 }, supplements: ['prenatal'] }, 'supplement_review', 'routine'],
    [{ conditions: ['diabetes'] }, 'prescribed_folic_acid', 'routine'],
    [{ conceptionStage: 'pregnant' }, 'antenatal_care', 'prompt'],
    [{ values: { HBA1C: 6.5 } }, 'prescribed_folic_acid', 'routine'],
    [{ values: { FERRITIN: 10 }, supplements: ['iron'] }, 'supplement_review', undefined],
    [trying, 'timing', null],
    [{ ...trying, medicines: ['retinoid'] }, 'timing', undefined],
    [{ ...trying, values: { HBA1C: 11 } }, 'timing', undefined],
    [trying, 'fertility_evaluation', undefined],
    [{ ...trying, birthDate: '1990-01-01' }, 'fertility_evaluation', 'routine'],
  ];
  for (const [member, stepKey, expectedUrgency] of stepCases) {
    it(`gives ${stepKey} urgency ${expectedUrgency} for ${JSON.stringify(member)}`, () => {
      assert.equal(generatePlan(member).steps[stepKey]?.urgency, expectedUrgency);
    });
  }

  it('has a referral rule for every marker', () => {
    const markerCodes = REFERRAL_RULES.flatMap((rule) => rule.markerCodes);
    assert.deepEqual(markerCodes.sort(), [...MARKER_CODES].sort());
  });

  it('suggests only foods that suit the diet and allergies', () => {
    const member = { values: { FERRITIN: 35 }, diet: 'vegan', allergies: ['legumes'] };
    assert.match(generatePlan(member).tasks.iron_foods.why, /Have pumpkin seeds or dark greens/);
  });

  it('does not prompt a member who has paused to try', () => {
    assert.deepEqual(generatePlan({ conceptionStage: 'paused', tryingSince: '2020-01' }).steps, {});
  });
});
