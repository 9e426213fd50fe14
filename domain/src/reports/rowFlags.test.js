import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resultRowSchema } from '../schemas/resultRows.js';
import { listRowFlags } from './rowFlags.js';

const UNCLEAR = { confidence: 0.5, flagReasons: ['unclear_text'] };

for (const [description, fields, options, expected] of [
  ['a confidence of exactly 0.7', { confidence: 0.7 }, {}, []],
  ['a low confidence without a reason', { confidence: 0.69 }, {}, ['low_confidence']],
  ['an unclear reading', UNCLEAR, {}, ['unclear_text']],
  ['an unclear reading that was edited', UNCLEAR, { isEdited: true }, []],
  [
    'an edit to an unknown unit',
    { unit: 'xyz' },
    { isEdited: true },
    ['unknown_unit', 'not_scored'],
  ],
  ['a typed row without a unit', { unit: '' }, {}, ['missing_unit', 'not_scored']],
  ['an inferred unit', { confidence: 0.5, flagReasons: ['missing_unit'] }, {}, ['missing_unit']],
  ['an implausible typed value', { value: 2600 }, {}, ['implausible_value']],
  ["the other sex's marker", {}, { sexAtBirth: 'male' }, ['not_applicable']],
  ['a duplicate', {}, { isDuplicate: true }, ['duplicate_marker']],
  ['a resolved duplicate', { confidence: 0.6, flagReasons: ['duplicate_marker'] }, {}, []],
  ['an "other" row', { markerCode: null, printedName: 'Sodium', unit: 'xyz' }, {}, []],
]) {
  test(`lists the flags of ${description}`, () => {
    const row = resultRowSchema.parse({ markerCode: 'AMH', value: 2.6, unit: 'ng/mL', ...fields });
    assert.deepEqual(listRowFlags(row, { sexAtBirth: 'female', ...options }), expected);
  });
}
