import { getAge } from '../dates/index.js';
import { resultRowShape } from '../schemas/markers.js';

const ROW_FIELDS = Object.keys(resultRowShape);

/** `report` is a stored report with its `fileCount` and `rowCount`. */
export function buildReportSummary(report) {
  const { id, status, errorText, collectedOn, labName, fileCount, rowCount } = report;
  return {
    id,
    status,
    errorText,
    collectedOn,
    labName,
    fileCount,
    rowCount,
    createdAt: report.createdAt.toISOString(),
    confirmedAt: report.confirmedAt?.toISOString() ?? null,
  };
}

/** `rows` are the extracted rows until the report is confirmed, and its results afterwards. */
export function buildReportResponse({ report, files, extractedRows, results, duplicate }) {
  const buildRow = (fields, sourceRowIndex) => ({
    ...Object.fromEntries(ROW_FIELDS.map((field) => [field, fields[field]])),
    sourceRowIndex,
    hasCrop: extractedRows[sourceRowIndex]?.hasCrop ?? false,
  });
  const rows =
    report.status === 'confirmed'
      ? results.map((result) => buildRow(result, result.sourceRowIndex))
      : extractedRows.map(({ fields, rowIndex }) => buildRow(fields, rowIndex));
  return {
    ...buildReportSummary({ ...report, fileCount: files.length, rowCount: rows.length }),
    printedCollectedOn: report.printedCollectedOn,
    duplicateOf: duplicate
      ? { id: duplicate.id, status: duplicate.status, collectedOn: duplicate.collectedOn }
      : null,
    files: files.map(({ mimeType, byteCount }) => ({ mimeType, byteCount })),
    rows,
  };
}

/** A reviewer learns only the age and sex of the `member` whose `result` is uncertain. */
export function buildUncertainRowResponse({ result, member, hasCrop }) {
  const age = getAge(member.birthDate, result.measuredOn);
  return { result, age, sexAtBirth: member.sexAtBirth, hasCrop };
}
