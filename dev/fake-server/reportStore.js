import {
  assertCollectionDate,
  assertOnboarded,
  assertRepeatedConfirmation,
  assertReportConfirmable,
  buildConfirmedRows,
  buildReportResponse,
  createNotFoundError,
  createReportIdConflictError,
} from '@seedleaf/domain';
import { listReportResults, saveReportResults } from './resultStore.js';

export function getReport(context, user, id) {
  const report = context.getTable('reports').find({ userId: user.id, id });
  if (!report) throw createNotFoundError('report');
  return report;
}

function findDuplicate(context, report) {
  const isOwnFile = ({ bytes }) => report.files.some((file) => file.bytes.equals(bytes));
  const duplicates = context
    .getTable('reports')
    .filter({ userId: report.userId })
    .filter(
      (other) => other !== report && other.status !== 'failed' && other.files.some(isOwnFile),
    );
  return duplicates.find(({ status }) => status === 'confirmed') ?? duplicates[0];
}

export function describeReport(context, report) {
  return buildReportResponse({
    report,
    files: report.files.map(({ mimeType, bytes }) => ({ mimeType, byteCount: bytes.length })),
    extractedRows: report.extractedRows.map((row) => ({ ...row, hasCrop: row.crop !== null })),
    results: listReportResults(context, report.userId, report.id),
    duplicate: findDuplicate(context, report),
  });
}

/** A repeated `id` yields the report that the first request made. */
export function createReport(
  context,
  user,
  { id, collectedOn, labName = null, status, files = [] },
) {
  assertOnboarded(user);
  assertCollectionDate(collectedOn, user, context.getMemberToday(user));
  const reports = context.getTable('reports');
  const report =
    reports.find({ id }) ??
    reports.insert({
      id,
      userId: user.id,
      collectedOn,
      labName,
      status,
      files,
      extractedRows: [],
      errorText: null,
      printedCollectedOn: null,
      createdAt: context.clock.now(),
      confirmedAt: null,
    });
  if (report.userId !== user.id) throw createReportIdConflictError();
  return report;
}

export function updateReport(context, user, report, changes) {
  if (changes.collectedOn) {
    assertCollectionDate(changes.collectedOn, user, context.getMemberToday(user));
  }
  Object.assign(report, changes);
}

export async function confirmReport(context, user, report, submission) {
  if (report.status === 'confirmed') {
    assertRepeatedConfirmation(submission, report, listReportResults(context, user.id, report.id));
    return;
  }
  assertReportConfirmable(report);
  const { rows, ...details } = submission;
  const confirmation = { status: 'confirmed', errorText: null, confirmedAt: context.clock.now() };
  updateReport(context, user, report, { ...details, ...confirmation });
  await saveReportResults(context, user, report, buildConfirmedRows(rows, report.extractedRows));
}
