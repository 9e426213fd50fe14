import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { extractReport } from '../src/index.js';
import { listReports } from './listReports.js';
import { scoreReports } from './scoring.js';

const reports = listReports(fileURLToPath(new URL('../fixtures/synthetic', import.meta.url)));

for (const report of reports.filter(({ name }) => name.endsWith('.pdf'))) {
  test(`${report.name} gives its labelled rows and date, unflagged`, async () => {
    const output = await extractReport([await readFile(report.filePath)]);
    const { failures, counts } = scoreReports([{ ...report, output }]);
    assert.deepEqual(
      [failures, counts.flagged, output.collectedOn],
      [[], 0, report.expected.collectedOn],
    );
  });
}

test('a wrong value, range or date that is not flagged counts as an unflagged error', () => {
  const { expected } = reports.find(({ name }) => name === 'clean_eight_markers.pdf');
  const rows = expected.rows.map((row) => ({ ...row, confidence: 1 }));
  Object.assign(rows[0], { value: 26, valueCanonical: 26 });
  Object.assign(rows[1], { labRefHigh: 40 });
  Object.assign(rows[2], { value: 12, valueCanonical: 12, confidence: 0.5 });
  const score = scoreReports([
    { name: 'altered', expected, output: { rows, collectedOn: '2020-01-01' } },
  ]);
  assert.deepEqual([score.counts.unflaggedErrors, score.recall], [3, 6 / 8]);
});
