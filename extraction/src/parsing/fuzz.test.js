import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resultRowSchema } from '@seedleaf/domain';
import fc from 'fast-check';
import { parseText } from '../../evaluation/layoutTest.js';
import { parseReport } from './index.js';

const OPTIONS = { seed: 7, numRuns: 300 };

const FRAGMENTS = `TSH Ferritin Vitamin D B12 Free T4 Total Volume Motility Progressive Sperm Normal
  Test Result Previous Range Units Low High H L Collected Female: Luteal Pending was her and of from
  mIU/L ng/mL % 10^6/mL years min 0 1.8 4,2 1,250 01 999999999 1e9 -3 .5 <0.2 > ≥ 0.4-4.0 9-1 - to
  12/03/2026 31/31/31 08:15 ( ) [ ] : , . ... | * ↑ İ 血 😀 constructor __proto__`.split(/\s+/);

const fragment = fc.oneof(
  { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 },
  fc.string({ unit: 'binary', maxLength: 6 }),
);

function assertValidReport({ collectedOn, rows }) {
  assert.match(collectedOn ?? '2026-01-01', /^\d{4}-\d\d-\d\d$/);
  for (const row of rows) {
    assert.equal(row.confidence < 0.7, row.flagReasons.length > 0);
    assert.ok(row.printedName.length > 0 && Object.values(row.sourceBox).every(Number.isFinite));
    assert.ok(row.value >= 0 && row.value < 1e9);
    // An unflagged row is confirmed as it stands, so the server must accept it.
    if (row.flagReasons.length === 0) resultRowSchema.parse(row);
  }
}

test('any text gives valid rows', () => {
  const separator = fc.constantFrom('', ' ', ' ', '    ', '    ', '\n', '\n', '\f');
  const text = fc.array(fc.tuple(fragment, separator), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(text, fc.constantFrom('text', 'ocr'), (parts, source) =>
      assertValidReport(parseText(parts.flat().join(''), source)),
    ),
    OPTIONS,
  );
});

test('any geometry gives valid rows and leaves the pages unchanged', () => {
  const word = fc
    .tuple(fragment, fc.nat(300), fc.nat(100), fc.nat(40), fc.nat(20))
    .map(([text, left, top, width, height]) =>
      Object.freeze({ text, left, top, right: left + width, bottom: top + height, confidence: 1 }),
    );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 80, size: 'max' }), (words) =>
      assertValidReport(
        parseReport([{ width: 340, height: 120, source: 'ocr', words: Object.freeze(words) }]),
      ),
    ),
    OPTIONS,
  );
});

test('a value and its range are read back in each locale', () => {
  const number = fc.integer({ min: 1, max: 999_999 }).map((hundredths) => hundredths / 100);
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES', 'de-CH');
  const separator = fc.constantFrom('-', ' - ', ' – ', ' to ', ' à ', ' bis ');
  fc.assert(
    fc.property(
      fc.tuple(number, number, number),
      locale,
      separator,
      (numbers, localeName, dash) => {
        const [value, low, high] = numbers.map((item) =>
          item.toLocaleString(localeName, { minimumFractionDigits: 2 }),
        );
        const [row] = parseText(`Ferritin    ${value}    ng/mL    ${low}${dash}${high}`).rows;
        assert.deepEqual([row.value, row.labRefLow, row.labRefHigh], numbers);
      },
    ),
    OPTIONS,
  );
});
