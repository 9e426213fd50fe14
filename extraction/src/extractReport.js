import { cropRows } from './cropRows.js';
import { parseReport } from './parsing/index.js';
import { readPages } from './readPages.js';

/**
 * Reads the files of one report into `{ collectedOn, rows }`, in this process and without limits
 * of time or memory. Throws an ExtractionError when a file cannot be read.
 */
export function extractReport(fileBuffers, { modelDirectory, includeCrops = false } = {}) {
  return readPages(fileBuffers, {
    modelDirectory,
    async processPages(pages) {
      const report = parseReport(pages);
      return includeCrops ? { ...report, rows: await cropRows(report.rows, pages) } : report;
    },
  });
}
