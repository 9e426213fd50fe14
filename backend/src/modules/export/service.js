import {
  assertExportReady,
  createExportJob,
  describeExportJob,
  requireExportJob,
} from '@seedleaf/domain';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { releaseFiles } from '../../infrastructure/storedFiles.js';
import { enqueueExport } from './jobs.js';
import * as repository from './repository.js';

export async function findCurrentExport({ database, clock }, user) {
  return describeExportJob(await repository.findExportJob(database, user.id), clock.now());
}

/** Replaces the member's previous export, unless it is still pending: that one is returned. */
export function startExport(outerContext, user) {
  return runMemberTransaction(outerContext, user.id, async (context) => {
    const currentExport = await findCurrentExport(context, user);
    if (currentExport?.status === 'pending') return currentExport;
    const { database, clock } = context;
    const now = clock.now();
    await releaseFiles(context, await repository.deleteExportJob(database, user.id));
    const exportJob = await repository.insertExportJob(database, user.id, createExportJob(now));
    await enqueueExport(context, user.id, exportJob.id);
    return describeExportJob(exportJob, now);
  });
}

export async function getExport({ database, clock }, user, exportId) {
  return requireExportJob(await repository.findExportJob(database, user.id), exportId, clock.now());
}

export async function openExportFile({ database, fileStore, clock }, user, exportId) {
  const exportJob = await repository.findExportJob(database, user.id);
  assertExportReady(exportJob, exportId, clock.now());
  return fileStore.openReadStream(exportJob.filePath);
}
