import { DomainError } from '../errors.js';
import { getMarker, hasSamePrintedRanges, hasSameReading, isRowEdited } from '../markers/index.js';

/** The codes of the markers that more than one of `rows` holds. */
export function listDuplicateMarkerCodes(rows) {
  const codes = rows.map(({ markerCode }) => markerCode).filter(Boolean);
  return [...new Set(codes.filter((code, index) => codes.indexOf(code) !== index))];
}

function assertUniqueMarkers(rows) {
  const [markerCode] = listDuplicateMarkerCodes(rows);
  if (!markerCode) return;
  const message = `${getMarker(markerCode).name} appears more than once. Please keep one.`;
  throw new DomainError('duplicate_marker', message);
}

// Tried in order, each over all rows, so that a weak match never takes a stronger match's source.
const SOURCE_MATCHERS = [
  (row, { rowIndex }) => row.sourceRowIndex === rowIndex,
  (row, { fields }) => hasNoIndex(row) && hasSameName(row, fields) && !isRowEdited(row, fields),
  (row, { fields }) => hasNoIndex(row) && hasSameReading(row, fields),
  (row, { fields }) => hasNoIndex(row) && hasSameName(row, fields),
];

function hasNoIndex({ sourceRowIndex }) {
  return sourceRowIndex === undefined;
}

function hasSameName(row, otherRow) {
  return row.printedName === otherRow.printedName;
}

/** Maps each of `rows` that stems from an extracted row to it. No extracted row is used twice. */
function matchSourceRows(rows, extractedRows) {
  const unmatchedSources = [...extractedRows];
  const sourcesByRow = new Map();
  for (const isMatch of SOURCE_MATCHERS) {
    for (const row of rows.filter((other) => !sourcesByRow.has(other))) {
      const index = unmatchedSources.findIndex((source) => isMatch(row, source));
      if (index >= 0) sourcesByRow.set(row, unmatchedSources.splice(index, 1)[0]);
    }
  }
  return sourcesByRow;
}

/** Restores what a client that knows only the documented row fields could not have sent back. */
function restoreOmittedFields(row, fields) {
  return {
    ...row,
    printedRanges: hasSamePrintedRanges(row, fields) ? fields.printedRanges : row.printedRanges,
    statedCyclePhase: row.statedCyclePhase ?? fields.statedCyclePhase,
  };
}

/**
 * Returns the member's parsed `rows` ready to be saved. Whether a row was edited, its confidence
 * and its flags come from the stored `extractedRows` (`{ rowIndex, fields }`), never the client.
 */
export function buildConfirmedRows(rows, extractedRows) {
  assertUniqueMarkers(rows);
  const sourcesByRow = matchSourceRows(rows, extractedRows);
  return rows.map((row) => {
    if (!sourcesByRow.has(row)) {
      return {
        ...row,
        sourceRowIndex: null,
        confidence: 1,
        flagReasons: [],
        isMemberEdited: false,
      };
    }
    const { rowIndex, fields } = sourcesByRow.get(row);
    return {
      ...(hasNoIndex(row) ? restoreOmittedFields(row, fields) : row),
      sourceRowIndex: rowIndex,
      confidence: fields.confidence,
      flagReasons: fields.flagReasons,
      isMemberEdited: isRowEdited(row, fields),
    };
  });
}

/**
 * Accepts a repeat of the request that confirmed `report`. Any other submission is refused,
 * because answering it with success would tell the member that different values were saved.
 */
export function assertRepeatedConfirmation({ rows, collectedOn }, report, savedResults) {
  const isRepeat =
    (collectedOn ?? report.collectedOn) === report.collectedOn &&
    rows.length === savedResults.length &&
    rows.every((row, index) => !isRowEdited(row, savedResults[index]));
  if (isRepeat) return;
  const message = 'This report is already saved. Open it from Reports to correct a result.';
  throw new DomainError('report_already_confirmed', message, { status: 409 });
}
