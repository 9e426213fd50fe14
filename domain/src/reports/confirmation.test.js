import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { submittedRowSchema } from '../schemas/reports.js';
import { buildConfirmedRows } from './confirmation.js';
import { MAX_REPORT_ROW_COUNT } from './constants.js';
import { buildExtractionOutcome } from './extractionOutcome.js';

const FSH = { markerCode: 'FSH', printedName: 'S-FSH', value: 7, unit: 'IU/L', confidence: 0.5 };

function confirmRows(submittedRows, extractedRows) {
  return buildConfirmedRows(
    submittedRows.map((row) => submittedRowSchema.parse(row)),
    buildExtractionOutcome({ rows: extractedRows }).rows,
  );
}

test('marks a row as edited when its marker, reading or range differs', () => {
  const edits = [
    { markerCode: 'LH' },
    { value: 8 },
    { value: '<7' },
    { unit: 'x' },
    { labRefLow: 1 },
  ];
  for (const index of [{}, { sourceRowIndex: 0 }]) {
    for (const edit of edits) {
      const [row] = confirmRows([{ ...FSH, ...index, ...edit }], [FSH]);
      assert.deepEqual([row.isMemberEdited, row.sourceRowIndex], [true, 0]);
    }
    assert.equal(
      confirmRows([{ ...FSH, ...index, value: ' 7,0' }], [FSH])[0].isMemberEdited,
      false,
    );
  }
});

test('keeps the low confidence of a row that returns with only its marker, value and unit', () => {
  const [row] = confirmRows([{ markerCode: 'FSH', value: 7, unit: 'IU/L' }], [FSH]);
  assert.deepEqual([row.confidence, row.isMemberEdited], [0.5, false]);
});

test('restores the tiers and phase that a client without those fields dropped', () => {
  const extracted = {
    ...FSH,
    statedCyclePhase: 'luteal',
    printedRanges: [{ low: 2, tier: 'normal' }],
  };
  const [row] = confirmRows([{ ...FSH, printedRanges: [{ low: 2 }] }], [extracted]);
  assert.deepEqual([row.printedRanges[0].tier, row.statedCyclePhase], ['normal', 'luteal']);
  const [cleared] = confirmRows([{ ...FSH, sourceRowIndex: 0 }], [extracted]);
  assert.equal(cleared.statedCyclePhase, null);
});

test('finds the source of any reordered subset of rows that share their names', () => {
  const extracted = Array.from({ length: 12 }, (_, index) => ({
    printedName: `Cell type ${index % 3}`,
    value: index,
    unit: '',
  }));
  const property = fc.property(fc.shuffledSubarray(extracted), (submitted) => {
    for (const row of confirmRows(submitted, extracted)) {
      assert.deepEqual([row.sourceRowIndex, row.isMemberEdited], [row.value, false]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('flags an extracted row whose range is inverted, and keeps its value', () => {
  const row = { ...FSH, confidence: 0.9, labRefLow: 12, labRefHigh: 3 };
  const [{ fields }] = buildExtractionOutcome({ rows: [row] }).rows;
  assert.deepEqual(
    [fields.value, fields.labRefLow, fields.flagReasons],
    [7, null, ['uncertain_range']],
  );
  assert.ok(fields.confidence < 0.7);
});

test('fails a report with more rows than can be confirmed', () => {
  const { reportChanges } = buildExtractionOutcome({
    rows: Array(MAX_REPORT_ROW_COUNT + 1).fill(FSH),
  });
  assert.match(reportChanges.errorText, /more than 600 results/);
});
