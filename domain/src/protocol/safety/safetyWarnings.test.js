import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestBasis } from '../../../testing/protocols.js';
import { applyTaskEdit, generateProtocol, listSafetyWarnings } from '../../index.js';
import { parseDoses } from './nutrients.js';

describe('parseDoses', () => {
  const cases = [
    ['Take 10,000 IU of vitamin D', { vitamin_d: 10_000 }],
    ['Vit D3 10.000IU', { vitamin_d: 10_000 }],
    ['vitamin D 10 000 units', { vitamin_d: 10_000 }],
    ['Vitamin D3 125 mcg', { vitamin_d: 5000 }],
    ['Take 400 IU (250 μg) of vitamin D', { vitamin_d: 10_000 }],
    ['Folic acid, 5mg/day', { folic_acid: 5000 }],
    ['0,4 mg folic acid', { folic_acid: 400 }],
    ['0.400 mg folic acid', { folic_acid: 400 }],
    ['400 µg of folic acid, 65 mg of iron', { folic_acid: 400, iron: 65 }],
    ['B12 500 micrograms', { vitamin_b12: 500 }],
    ['Your folate was 12 µg/L', { folic_acid: 0 }],
    ['Keep caffeine under 200 mg', {}],
  ];
  for (const [text, expectedDoses] of cases) {
    it(`reads "${text}"`, () => assert.deepEqual(parseDoses(text), expectedDoses));
  }
});

/** The warning codes after a reviewer saves `fields` as the task `fields.key`. */
function listWarningCodes({ key = 'added', ...fields }, member) {
  const basis = createTestBasis(member);
  const { tasks } = generateProtocol(basis);
  const newTask = {
    pillar: 'supplements',
    why: 'It suits you.',
    frequency: 'daily',
    linkedMarkerCodes: [],
  };
  const task = tasks.find((candidate) => candidate.key === key) ?? newTask;
  const editedTasks = applyTaskEdit(tasks, key, { ...task, ...fields });
  return listSafetyWarnings(editedTasks, basis).map((warning) => warning.key.split(':')[0]);
}

describe('listSafetyWarnings', () => {
  const cases = [
    [{ key: 'vitamin_d', title: 'Take 4,000 IU of vitamin D' }, []],
    [{ key: 'vitamin_d', title: 'Take 5,000 IU of vitamin D' }, ['upper_limit']],
    [{ key: 'vitamin_d', why: 'Go up to 10000 IU in winter.' }, ['upper_limit']],
    [{ key: 'vitamin_d', title: 'Take 3,000 IU of vitamin D twice a day' }, ['unchecked_dose']],
    [{ title: 'Another 800 µg of folic acid' }, ['upper_limit']],
    [{ title: 'Iron 100 mg', pillar: 'lifestyle' }, ['upper_limit']],
    [{ title: 'Take selenium' }, ['unchecked_dose']],
    [
      { title: 'Take selenium daily' },
      ['pregnancy', 'unchecked_dose'],
      { conceptionStage: 'pregnant' },
    ],
    [{ title: 'Take 10k IU of vitamin D' }, ['unchecked_dose']],
    [{ title: 'Take 18 mg of iron' }, ['high_ferritin'], { values: { FERRITIN: 300 } }],
    [{ title: 'Take 15 mg of zinc' }, ['male_fertility_supplement'], { sexAtBirth: 'male' }],
    [{ title: 'Snack on walnuts', pillar: 'food' }, ['nuts_allergy'], { allergies: ['nuts'] }],
    [{ key: 'sleep', why: 'Ashwagandha at night helps.' }, ['herbal']],
    [{ key: 'sleep', title: 'Stop your thyroid medicine' }, ['medicine_change']],
    [{ key: 'sleep', why: 'You have PCOS.' }, ['claim']],
    [{ key: 'folic_acid', frequency: 'weekly' }, ['missing_folic_acid']],
    [{ key: 'folic_acid', title: 'Take 100 µg of folic acid' }, ['missing_folic_acid']],
    [{ key: 'iron_foods', title: 'Eat an iron-rich lunch' }, [], { values: { FERRITIN: 35 } }],
    [{ title: 'Take the stairs', pillar: 'movement' }, []],
  ];
  for (const [fields, expectedCodes, member] of cases) {
    it(`gives [${expectedCodes}] for ${JSON.stringify(fields)}`, () => {
      assert.deepEqual(listWarningCodes(fields, member), expectedCodes);
    });
  }
});
