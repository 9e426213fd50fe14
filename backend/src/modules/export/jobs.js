import { buildExportRecords, describeExportJob } from '@seedleaf/domain';
import { runTransaction } from '../../infrastructure/database.js';
import { enqueueJob } from '../../infrastructure/jobQueue.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { releaseFiles, storeFiles } from '../../infrastructure/storedFiles.js';
import { createArchiveStream } from './archive.js';
import { loadMemberRecords } from './memberRecords.js';
import * as repository from './repository.js';

/** Reads under the member's lock, so the records agree. Null unless the export is still pending. */
function loadPendingRecords(outerContext, { userId, exportId }) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const storedJob = await repository.findExportJob(context.database, userId);
    const exportJob = describeExportJob(storedJob, context.clock.now());
    const isPending = exportJob?.id === exportId && exportJob.status === 'pending';
    return isPending ? loadMemberRecords(context, user) : null;
  });
}

function saveArchive(outerContext, jobData, archiveStream) {
  return storeFiles(outerContext, jobData.userId, [archiveStream], async (context, [filePath]) => {
    const isSaved = await repository.settleExportJob(context.database, jobData, 'ready', filePath);
    if (!isSaved) await releaseFiles(context, [filePath]);
  });
}

async function buildExport(context, jobData) {
  const { fileStore, clock } = context;
  const memberRecords = await loadPendingRecords(context, jobData);
  if (!memberRecords) return;
  const archiveStream = createArchiveStream({
    records: buildExportRecords(memberRecords),
    exportedAt: clock.now(),
    openReportFile: (index) => fileStore.openReadStream(memberRecords.reportFiles[index].filePath),
  });
  await saveArchive(context, jobData, archiveStream);
}

/** Runs after the last attempt, also when that attempt's worker was killed. */
const exportFailureJob = {
  name: 'fail-export',
  repeatsUntilSuccess: true,
  handle: ({ database }, jobData) => repository.settleExportJob(database, jobData, 'failed'),
};

const exportBuildJob = {
  name: 'build-export',
  pollingIntervalSeconds: 0.5,
  retryLimit: 2,
  retryDelay: 0,
  retryBackoff: false,
  deadLetter: exportFailureJob.name,
  handle: buildExport,
};

const exportCleanupJob = {
  name: 'delete-expired-exports',
  schedule: '*/5 * * * *',
  handle: (outerContext) =>
    runTransaction(outerContext, async (context) => {
      const { database, clock } = context;
      await releaseFiles(context, await repository.deleteExpiredExportJobs(database, clock.now()));
    }),
};

export const jobs = [exportBuildJob, exportFailureJob, exportCleanupJob];

export function enqueueExport(context, userId, exportId) {
  return enqueueJob(context, exportBuildJob.name, { userId, exportId });
}
