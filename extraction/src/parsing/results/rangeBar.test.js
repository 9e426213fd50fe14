import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTextPages } from '../../../evaluation/textPages.js';
import { parseReport } from '../index.js';

function readRange(name, result, ticks) {
  const [page] = createTextPages(`${name}\n${result}\n        ${ticks.join('        ')}`);
  for (const word of page.words.slice(-ticks.length)) word.top += 3;
  const [{ labRefLow, labRefHigh }] = parseReport([page]).rows;
  return [labRefLow, labRefHigh];
}

test('the two tick labels of a bar are the range', () => {
  assert.deepEqual(readRange('TSH', '1.8 mIU/L', [0.27, 4.2]), [0.27, 4.2]);
  assert.deepEqual(readRange('HbA1c', '5.1 %', [4.8, 5.6]), [4.8, 5.6]);
});

test('the ends of an axis and the limits of an abnormal tier are not the range', () => {
  assert.deepEqual(readRange('TSH', '1.8 mIU/L', [0, 10]), [null, null]);
  assert.deepEqual(readRange('Vitamin D', '61 nmol/L', [25, 50]), [null, null]);
  assert.deepEqual(readRange('HbA1c', '34 mmol/mol', [42, 48]), [null, null]);
  assert.deepEqual(readRange('HbA1c', '5.1 %', [5.7, 6.4]), [null, null]);
  assert.deepEqual(readRange('TSH', '1.8 mIU/L', [2.5, 4.2]), [null, null]);
});
