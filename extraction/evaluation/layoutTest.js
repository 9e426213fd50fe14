import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseReport } from '../src/parsing/index.js';
import { createTextPages } from './textPages.js';

export const parseText = (text, source) => parseReport(createTextPages(text, source));

/** Formats a row as `TSH 1.8 mIU/L 0.4..4 !reason`; an "other" row begins with its quoted name. */
function summarizeRow(row) {
  const hasRange = row.labRefLow !== null || row.labRefHigh !== null;
  return [
    row.markerCode ?? `"${row.printedName}"`,
    `${row.comparator ?? ''}${row.value}`,
    row.unit,
    hasRange && `${row.labRefLow ?? ''}..${row.labRefHigh ?? ''}`,
    row.printedRanges.length > 1 && `(${row.printedRanges.length} ranges)`,
    ...row.flagReasons.map((reason) => `!${reason}`),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Declares a test that the monospaced report `text` gives exactly `expectedRows`. */
export function testLayout(title, text, expectedRows, source) {
  test(title, () => assert.deepEqual(parseText(text, source).rows.map(summarizeRow), expectedRows));
}
