import { buildReportResponse, buildReportSummary, createNotFoundError } from '@seedleaf/domain';
import { listReportResults } from '../markers/service.js';
import * as repository from './repository.js';

export async function getReportRecord({ database }, userId, reportId) {
  const report = await repository.findReport(database, userId, reportId);
  if (!report) throw createNotFoundError('report');
  return report;
}

/** Loads what belongs to the stored `report` and returns the response body. */
export async function describeReport(context, userId, report) {
  const { database } = context;
  const isConfirmed = report.status === 'confirmed';
  return buildReportResponse({
    report,
    files: await repository.listReportFiles(database, userId, report.id),
    extractedRows: await repository.listExtractedRows(database, userId, report.id),
    results: isConfirmed ? await listReportResults(context, userId, report.id) : [],
    duplicate: await repository.findDuplicateReport(database, userId, report.id),
  });
}

export async function getReport(context, user, reportId) {
  return describeReport(context, user.id, await getReportRecord(context, user.id, reportId));
}

export async function listReports({ database }, user) {
  return (await repository.listReports(database, user.id)).map(buildReportSummary);
}

export function listReportFiles({ database }, userId) {
  return repository.listReportFiles(database, userId);
}

/** The rows of a report as extraction read them, before the member's changes. */
export async function listExtractedRows({ database }, userId, reportId) {
  const rows = await repository.listExtractedRows(database, userId, reportId);
  return rows.map(({ rowIndex, fields }) => ({ reportId, rowIndex, ...fields }));
}

export async function openReportFile({ database, fileStore }, user, reportId, fileIndex) {
  const file = (await repository.listReportFiles(database, user.id, reportId))[fileIndex];
  if (!file) throw createNotFoundError('file');
  return { mimeType: file.mimeType, stream: await fileStore.openReadStream(file.filePath) };
}

/** Returns the JPEG strip of the page from which row `rowIndex` was read. */
export async function readRowCrop({ database, fileStore }, user, reportId, rowIndex) {
  const cropPath = await repository.findCropPath(database, user.id, reportId, rowIndex);
  if (!cropPath) throw createNotFoundError('image');
  return fileStore.readFile(cropPath);
}
