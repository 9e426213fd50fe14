import { Readable } from 'node:stream';
import {
  assertExportReady,
  buildExportRecords,
  buildQuestionResponse,
  createExportJob,
  describeExportJob,
  reportsResponseSchema,
  requireExportJob,
} from '@seedleaf/domain';
import { createArchiveStream } from '../../../backend/src/modules/export/archive.js';
import { describeReport } from '../reportStore.js';
import { createFileResponse } from '../responses.js';
import { listResults } from '../resultStore.js';
import { listStaffAccesses } from './account.js';
import { getCycleHistory } from './cycle.js';
import { listInsights } from './insights.js';
import { getShareSettings, listPartnerLinks } from './partner.js';
import { listDismissals } from './planner.js';
import { listProtocolRecords } from './protocol.js';

function loadReportRecords(context, userId) {
  const reports = context.getTable('reports').filter({ userId });
  const descriptions = reports.map((report) => describeReport(context, report));
  return {
    ...reportsResponseSchema.parse({ reports: descriptions }),
    reportFiles: reports.flatMap(({ id: reportId, files }) =>
      files.map((file, fileIndex) => ({
        ...file,
        reportId,
        fileIndex,
        byteCount: file.bytes.length,
      })),
    ),
    extractedRows: reports.flatMap(({ id: reportId, extractedRows }) =>
      extractedRows.map(({ rowIndex, fields }) => ({ reportId, rowIndex, ...fields })),
    ),
  };
}

function loadMemberRecords(context, userId) {
  const user = context.getUser(userId);
  const { entries, ovulationTests } = getCycleHistory(context, user);
  return {
    user,
    ...loadReportRecords(context, userId),
    results: listResults(context, userId),
    cycleEntries: entries,
    ovulationTests,
    ...listProtocolRecords(context, user),
    insights: listInsights(context, userId),
    questions: context.getTable('questions').filter({ userId }).map(buildQuestionResponse),
    testDismissals: listDismissals(context, user),
    shareSettings: getShareSettings(context, user),
    partnerLinks: listPartnerLinks(context, user),
    staffAccesses: listStaffAccesses(context, user),
  };
}

async function buildExport(context, { userId, exportId }) {
  const exportJob = context.getTable('exportJobs').find({ id: exportId });
  if (describeExportJob(exportJob, context.clock.now())?.status !== 'pending') return;
  const memberRecords = loadMemberRecords(context, userId);
  const archiveStream = createArchiveStream({
    records: buildExportRecords(memberRecords),
    exportedAt: context.clock.now(),
    openReportFile: async (index) => Readable.from([memberRecords.reportFiles[index].bytes]),
  });
  Object.assign(exportJob, {
    status: 'ready',
    bytes: Buffer.concat(await archiveStream.toArray()),
  });
}

function registerRoutes(app, context) {
  const roles = ['member'];
  const { clock } = context;
  const exportJobs = context.getTable('exportJobs');
  const findExportJob = (user) => exportJobs.find({ userId: user.id });
  const findCurrentExport = (user) => describeExportJob(findExportJob(user), clock.now());

  app.post('/export', { roles }, ({ user }) => {
    if (findCurrentExport(user)?.status !== 'pending') {
      exportJobs.remove({ userId: user.id });
      const { id } = exportJobs.insert({ userId: user.id, ...createExportJob(clock.now()) });
      context.enqueueJob('build-export', { userId: user.id, exportId: id });
    }
    return findCurrentExport(user);
  });

  app.get('/export', { roles }, ({ user }) => ({ exportJob: findCurrentExport(user) }));

  app.get('/export/:id', { roles }, ({ user, params }) =>
    requireExportJob(findExportJob(user), params.id, clock.now()),
  );

  app.get('/export/:id/file', { roles }, ({ user, params }) => {
    assertExportReady(findExportJob(user), params.id, clock.now());
    return createFileResponse(findExportJob(user).bytes, 'application/zip');
  });
}

export const exportModule = {
  registerRoutes,
  jobs: [{ name: 'build-export', handle: buildExport }],
};
