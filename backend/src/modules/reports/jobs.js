import { buildExtractionOutcome, buildFailedOutcome, isReportInProgress } from '@seedleaf/domain';
import { ExtractionError } from '@seedleaf/extraction';
import { enqueueJob } from '../../infrastructure/jobQueue.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { releaseFiles, storeFiles } from '../../infrastructure/storedFiles.js';
import * as repository from './repository.js';

/**
 * Applies `changes` to a report that is still in progress. Returns false for one that was deleted
 * or settled meanwhile: a job can run twice, and a late run must not undo the first.
 */
function advanceReport(outerContext, { userId, reportId }, changes) {
  return runMemberTransaction(outerContext, userId, async ({ database }) => {
    const report = await repository.findReport(database, userId, reportId);
    if (!report || !isReportInProgress(report)) return false;
    await repository.updateReport(database, userId, { ...report, ...changes });
    return true;
  });
}

async function readReportFiles({ database, fileStore, extractor }, { userId, reportId }) {
  const files = await repository.listReportFiles(database, userId, reportId);
  const fileBuffers = await Promise.all(files.map(({ filePath }) => fileStore.readFile(filePath)));
  try {
    return buildExtractionOutcome(await extractor.extract(fileBuffers));
  } catch (error) {
    // The file causes an ExtractionError, so another attempt would fail in the same way.
    if (error instanceof ExtractionError) return buildFailedOutcome(error.message);
    throw error;
  }
}

function saveOutcome(outerContext, jobData, { reportChanges, rows }) {
  const { userId, reportId } = jobData;
  const croppedRows = rows.filter(({ crop }) => crop);
  const crops = croppedRows.map(({ crop }) => crop);
  return storeFiles(outerContext, userId, crops, async (context, cropPaths) => {
    const isAdvanced = await advanceReport(context, jobData, reportChanges);
    if (!isAdvanced) return releaseFiles(context, cropPaths);
    const storedRows = rows.map((row) => ({
      rowIndex: row.rowIndex,
      fields: row.fields,
      cropPath: cropPaths[croppedRows.indexOf(row)] ?? null,
    }));
    return repository.insertExtractedRows(context.database, userId, reportId, storedRows);
  });
}

/** Runs after the last attempt, also when that attempt's worker was killed. */
const extractionFailureJob = {
  name: 'fail-report-extraction',
  repeatsUntilSuccess: true,
  handle: (context, jobData) => advanceReport(context, jobData, buildFailedOutcome().reportChanges),
};

const extractionJob = {
  name: 'extract-report',
  pollingIntervalSeconds: 0.5,
  // Above the extractor's own timeout, so that only a job that hangs expires.
  expireInSeconds: 135,
  retryLimit: 2,
  retryDelay: 1,
  retryBackoff: false,
  deadLetter: extractionFailureJob.name,
  async handle(context, jobData) {
    if (await advanceReport(context, jobData, { status: 'reading' })) {
      await saveOutcome(context, jobData, await readReportFiles(context, jobData));
    }
  },
};

export const jobs = [extractionJob, extractionFailureJob];

export function enqueueExtraction(context, userId, reportId) {
  return enqueueJob(context, extractionJob.name, { userId, reportId });
}
