import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatCsv } from './csv.js';

const formatLines = (records) => formatCsv(records).trim().split('\r\n');

describe('formatCsv', () => {
  it('begins with a BOM and quotes commas, quotes and line breaks', () => {
    assert.equal(formatCsv([{ name: 'Zoë, "Z"\nµg' }]), '\uFEFF"name"\r\n"Zoë, ""Z""\nµg"\r\n');
  });

  it('escapes text that a spreadsheet would run, but not a negative number', () => {
    for (const text of ['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', '＝1']) {
      assert.deepEqual(formatLines([{ text, value: -5 }]), ['"text","value"', `"'${text}",-5`]);
    }
    assert.equal(formatLines([{ codes: ['=1', 'b'] }])[1], `"'=1, b"`);
  });

  it('gives nested objects their own columns and keeps arrays in one cell', () => {
    const records = [
      { done: false, steps: [], range: null },
      { done: true, steps: [{ key: 1 }], range: { low: 0, high: null } },
    ];
    assert.deepEqual(formatLines(records), [
      '"done","steps","range.low","range.high"',
      'false,"",,',
      'true,"[{""key"":1}]",0,',
    ]);
  });
});
