import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConfidence, getText, mergeReadings } from './mergeReadings.js';

const createReading = ([word, confidence]) => [...word].map((text) => ({ text, confidence }));

const cases = [
  ['agreement keeps the higher confidence', ['7.9', 0.6], ['7.9', 0.9], ['7.9', 0.9]],
  [
    'a decimal point in only the careful reading is kept, in doubt',
    ['79', 1],
    ['7.9', 1],
    ['7.9', 0.5],
  ],
  [
    'a decimal point in only the fast reading is kept, in doubt',
    ['7.9', 1],
    ['79', 1],
    ['7.9', 0.5],
  ],
  ['a comparator in only the fast reading is kept, in doubt', ['<5', 1], ['5', 1], ['<5', 0.5]],
  ['an uncertain reading casts little doubt', ['38', 0.3], ['33', 1], ['33', 0.85]],
  ['glyphs that look alike agree', ['nmo1/L', 0.8], ['nmol/L', 0.9], ['nmol/L', 0.9]],
  ['a letter wins in a word', ['1FCC', 0.9], ['IFCC', 0.8], ['IFCC', 0.9]],
  ['a digit wins in a number', ['1O', 0.9], ['10', 0.8], ['10', 0.9]],
  ['an empty careful reading changes nothing', ['4', 0.6], ['', 0], ['4', 0.6]],
  ['an empty fast reading is replaced', ['', 0], ['%', 0.9], ['%', 0.9]],
];

for (const [title, fast, careful, expected] of cases) {
  test(title, () => {
    const merged = mergeReadings(createReading(fast), createReading(careful));
    assert.deepEqual([getText(merged), getConfidence(merged)], expected);
  });
}
