import { LOW_CONFIDENCE_THRESHOLD } from '../markers/index.js';
import { resultRowSchema } from '../schemas/resultRows.js';
import { MAX_REPORT_ROW_COUNT } from './constants.js';

const NO_ROWS_TEXT =
  "We couldn't find any results in this file. Please check that it's the results page, or type them in.";
const TOO_MANY_ROWS_TEXT = `This report has more than ${MAX_REPORT_ROW_COUNT} results. Please upload only the pages that you need.`;
const INTERNAL_FAILURE_TEXT =
  'Something went wrong on our side while reading this report. Please try again, or type the results in.';

/** A row whose printed range is invalid, such as an inverted one, is flagged and kept without it. */
function parseExtractedRow(row) {
  return (
    resultRowSchema.safeParse(row).data ??
    resultRowSchema.parse({
      ...row,
      labRefLow: null,
      labRefHigh: null,
      printedRanges: [],
      confidence: Math.min(row.confidence, LOW_CONFIDENCE_THRESHOLD / 2),
      flagReasons: [...new Set([...(row.flagReasons ?? []), 'uncertain_range'])],
    })
  );
}

/** The outcome of an extraction that failed; without `errorText`, through a fault of ours. */
export function buildFailedOutcome(errorText = INTERNAL_FAILURE_TEXT) {
  return { reportChanges: { status: 'failed', errorText }, rows: [] };
}

/**
 * Converts an extractor's output to `{ reportChanges, rows }`. Each row is
 * `{ rowIndex, fields, crop }`, with `fields` in the form that confirmation compares.
 */
export function buildExtractionOutcome({ collectedOn = null, rows }) {
  if (rows.length === 0) return buildFailedOutcome(NO_ROWS_TEXT);
  if (rows.length > MAX_REPORT_ROW_COUNT) return buildFailedOutcome(TOO_MANY_ROWS_TEXT);
  return {
    reportChanges: { status: 'needs_confirm', printedCollectedOn: collectedOn },
    rows: rows.map((row, rowIndex) => ({
      rowIndex,
      fields: parseExtractedRow(row),
      crop: row.crop ?? null,
    })),
  };
}
