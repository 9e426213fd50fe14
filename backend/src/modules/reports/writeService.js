import { randomUUID } from 'node:crypto';
import {
  assertCollectionDate,
  assertOnboarded,
  assertRepeatedConfirmation,
  assertReportConfirmable,
  buildConfirmedRows,
  createReportIdConflictError,
} from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { releaseFiles, storeFiles } from '../../infrastructure/storedFiles.js';
import {
  deleteReportResults,
  listReportResults,
  saveReportResults,
  updateReportResults,
} from '../markers/service.js';
import { enqueueExtraction } from './jobs.js';
import { assertWithinQuotas } from './quotaService.js';
import { describeReport, getReportRecord } from './readService.js';
import * as repository from './repository.js';

/** Returns `{ report, isNew }`. A repeated `id` yields the report that the first request made. */
async function createReport(context, user, { id = randomUUID(), collectedOn, labName }, status) {
  const { database, clock } = context;
  assertOnboarded(user);
  assertCollectionDate(collectedOn, user, getMemberToday(context, user));
  const fields = { id, collectedOn, labName, status, createdAt: clock.now() };
  const newReport = await repository.insertReport(database, user.id, fields);
  const report = newReport ?? (await repository.findReport(database, user.id, id));
  if (!report) throw createReportIdConflictError();
  return { report, isNew: newReport !== null };
}

/** `upload` is the result of `parseUpload`. */
export function uploadReport(outerContext, { id: userId }, upload) {
  return storeFiles(outerContext, userId, upload.sources, async (context, filePaths, user) => {
    const { files, ...details } = upload.getInput();
    const { report, isNew } = await createReport(context, user, details, 'uploaded');
    if (isNew) {
      const fileRows = files.map(({ mimeType, size, contentHash }, fileIndex) => ({
        fileIndex,
        filePath: filePaths[fileIndex],
        mimeType,
        byteCount: size,
        contentHash,
      }));
      await repository.insertReportFiles(context.database, userId, report.id, fileRows);
      await assertWithinQuotas(context, userId);
      await enqueueExtraction(context, userId, report.id);
    } else {
      await releaseFiles(context, filePaths);
    }
    return describeReport(context, userId, report);
  });
}

async function saveRows(context, user, report, submission) {
  const { database, clock } = context;
  if (report.status === 'confirmed') {
    const savedResults = await listReportResults(context, user.id, report.id);
    assertRepeatedConfirmation(submission, report, savedResults);
    return report;
  }
  assertReportConfirmable(report);
  const { rows, ...details } = submission;
  const extractedRows = await repository.listExtractedRows(database, user.id, report.id);
  const confirmedRows = buildConfirmedRows(rows, extractedRows);
  const changes = { ...details, status: 'confirmed', errorText: null, confirmedAt: clock.now() };
  const confirmedReport = await saveChanges(context, user, report, changes);
  await saveReportResults(context, user, confirmedReport, confirmedRows);
  await assertWithinQuotas(context, user.id);
  return confirmedReport;
}

function saveChanges(context, user, report, changes) {
  if (changes.collectedOn) {
    assertCollectionDate(changes.collectedOn, user, getMemberToday(context, user));
  }
  return repository.updateReport(context.database, user.id, { ...report, ...changes });
}

/** Calls `update(context, user, report)` in a member transaction and describes what it returns. */
function runReportUpdate(outerContext, userId, reportId, update) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const report = await getReportRecord(context, userId, reportId);
    return describeReport(context, userId, await update(context, user, report));
  });
}

export function createManualReport(outerContext, { id: userId }, submission) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const { report } = await createReport(context, user, submission, 'needs_confirm');
    return describeReport(context, userId, await saveRows(context, user, report, submission));
  });
}

export function confirmReport(outerContext, { id: userId }, reportId, submission) {
  return runReportUpdate(outerContext, userId, reportId, (context, user, report) =>
    saveRows(context, user, report, submission),
  );
}

export function editReport(outerContext, { id: userId }, reportId, changes) {
  return runReportUpdate(outerContext, userId, reportId, async (context, user, report) => {
    const editedReport = await saveChanges(context, user, report, changes);
    await updateReportResults(context, user, editedReport);
    return editedReport;
  });
}

/** Only a failed report is read again, so a repeated request changes nothing. */
export function retryExtraction(outerContext, { id: userId }, reportId) {
  return runReportUpdate(outerContext, userId, reportId, async (context, user, report) => {
    if (report.status !== 'failed') return report;
    await enqueueExtraction(context, userId, reportId);
    return saveChanges(context, user, report, { status: 'uploaded', errorText: null });
  });
}

export function deleteReport(outerContext, { id: userId }, reportId) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const { database } = context;
    await getReportRecord(context, userId, reportId);
    const files = await repository.listReportFiles(database, userId, reportId);
    const extractedRows = await repository.listExtractedRows(database, userId, reportId);
    await deleteReportResults(context, user, reportId);
    await repository.deleteReport(database, userId, reportId);
    await releaseFiles(context, [
      ...files.map(({ filePath }) => filePath),
      ...extractedRows.map(({ cropPath }) => cropPath).filter(Boolean),
    ]);
    return {};
  });
}
