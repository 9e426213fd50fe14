import { detectDateOrder, findCollectionDate, listDates } from './context/collectionDate.js';
import { readReportContext } from './context/reportContext.js';
import { buildResult } from './results/buildResult.js';
import { isFlaggedByLab, rateConfidence } from './results/confidence.js';
import { readBlock } from './results/readBlock.js';
import { reconcileResults } from './results/reconcile.js';
import { readSentences } from './sentences/readSentences.js';
import { groupBlocks } from './structure/blocks.js';
import { assignLeadingRanges } from './structure/centeredRanges.js';
import { createEntry } from './structure/entries.js';
import { splitPanels } from './structure/panels.js';
import { findParagraphs } from './structure/prose.js';
import { readLines } from './structure/readLines.js';
import { markSections } from './structure/sections.js';
import { markTables } from './structure/tables.js';
import { joinWrappedNames } from './structure/wrappedNames.js';

function findBlocks(pageLines, dateOrder) {
  const lines = splitPanels(pageLines);
  markTables(lines, dateOrder);
  markSections(lines);
  const entries = lines.map((line, index) => createEntry(line, lines[index - 1]));
  joinWrappedNames(entries);
  const blocks = groupBlocks(entries);
  assignLeadingRanges(blocks);
  return blocks;
}

/**
 * Reads the results of a lab report from the positioned words of its `pages`.
 * Returns `{ collectedOn, rows }`; docs/extraction.md describes the stages and the row.
 */
export function parseReport(pages) {
  const lines = readLines(pages);
  const paragraphs = findParagraphs(lines);
  const dates = listDates(lines);
  const dateOrder = detectDateOrder(dates);

  const blockReadings = findBlocks(lines, dateOrder).map((block) => readBlock(block, dateOrder));
  const readings = [...blockReadings.filter(Boolean), ...readSentences(paragraphs)];
  const pagesWithFlags = new Set(readings.filter(isFlaggedByLab).map(({ page }) => page));
  const context = { ...readReportContext(lines), pagesWithFlags };
  const candidates = readings.map((reading) => buildResult(reading, context)).filter(Boolean);
  const results = reconcileResults(candidates, dateOrder);

  return {
    collectedOn: findCollectionDate(
      dates,
      results.map(({ reading }) => reading),
      dateOrder,
    ),
    rows: results.map(({ row, reading, reasons }) => ({
      ...row,
      ...rateConfidence(reasons, reading),
    })),
  };
}
