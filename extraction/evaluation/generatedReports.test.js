import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractReport } from '../src/index.js';
import { parseReport } from '../src/parsing/index.js';
import { generateReport } from './generator/index.js';
import { formatScore, meetsTargets, scoreReports } from './scoring.js';

async function assertTargetsMet(firstSeed, reportCount, readReport) {
  const reports = [];
  for (let seed = firstSeed; seed < firstSeed + reportCount; seed++) {
    const report = generateReport(seed);
    reports.push({
      name: `seed ${seed}`,
      expected: report.expected,
      output: await readReport(report),
    });
  }
  const score = scoreReports(reports);
  assert.ok(meetsTargets(score, 0.98), [...score.failures, formatScore(score)].join('\n'));
}

test('the words of generated reports are parsed to the accuracy targets', () =>
  assertTargetsMet(1, 200, ({ pages }) => parseReport(pages)));

test('generated PDFs are extracted to the accuracy targets', () =>
  assertTargetsMet(1001, 15, async ({ renderPdf }) => extractReport([await renderPdf()])));
