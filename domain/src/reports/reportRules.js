import { DomainError } from '../errors.js';
import { MAX_REPORT_BYTES, MAX_REPORT_MEGABYTES, MAX_REPORT_PAGE_COUNT } from './constants.js';

/** True while the extraction job has yet to finish. */
export function isReportInProgress({ status }) {
  return status === 'uploaded' || status === 'reading';
}

/** Returns the message for a `collectedOn` that the member cannot have been tested on, or null. */
export function getCollectionDateMessage(collectedOn, { birthDate }, today) {
  if (collectedOn > today) return "The collection date can't be in the future.";
  return collectedOn < birthDate ? "The collection date can't be before you were born." : null;
}

export function assertCollectionDate(collectedOn, user, today) {
  const message = getCollectionDateMessage(collectedOn, user, today);
  if (message) throw new DomainError('invalid_collection_date', message, { field: 'collectedOn' });
}

const createFileError = (code, message, status) =>
  new DomainError(code, message, { status, field: 'files' });

/** Checks the limits that a partial list of `{ size }` can already exceed. */
export function assertUploadLimits(files) {
  if (files.length > MAX_REPORT_PAGE_COUNT) {
    const message = `A report can have at most ${MAX_REPORT_PAGE_COUNT} pages. Please keep only the pages with results.`;
    throw createFileError('too_many_pages', message, 413);
  }
  if (files.reduce((total, { size }) => total + size, 0) > MAX_REPORT_BYTES) {
    const message = `This report is larger than ${MAX_REPORT_MEGABYTES} MB. Please choose a smaller file or fewer photos.`;
    throw createFileError('file_too_large', message, 413);
  }
}

/** Checks the complete list of a report's files, each `{ size }`. */
export function assertReportFiles(files) {
  if (files.length === 0) {
    throw createFileError('file_missing', 'Add a file or a photo of your report.');
  }
  assertUploadLimits(files);
  if (files.some(({ size }) => size === 0)) {
    const message = 'That file is empty. Please download the report again and choose the new copy.';
    throw createFileError('file_empty', message);
  }
}

/** A failed report can be confirmed too, with rows that the member typed. */
export function assertReportConfirmable(report) {
  if (!isReportInProgress(report)) return;
  const message = "We're still reading this report. Please try again in a moment.";
  throw new DomainError('report_not_ready', message, { status: 409 });
}

export function createReportIdConflictError() {
  const message = "We couldn't save this report. Please start it again.";
  return new DomainError('id_conflict', message, { status: 409 });
}
