import {
  assertReportFiles,
  buildExtractionOutcome,
  buildFailedOutcome,
  createNotFoundError,
  isReportInProgress,
  manualReportSchema,
  newReportSchema,
  parseInput,
  reportChangesSchema,
  reportConfirmationSchema,
  reportsResponseSchema,
} from '@seedleaf/domain';
import {
  confirmReport,
  createReport,
  describeReport,
  getReport,
  updateReport,
} from '../reportStore.js';
import { createFileResponse } from '../responses.js';
import { deleteReportResults, updateReportResults } from '../resultStore.js';

const roles = ['member'];

const extractionJob = {
  name: 'extract-report',
  async handle(context, { reportId }) {
    const report = context.getTable('reports').find({ id: reportId });
    if (!report || !isReportInProgress(report)) return;
    const { reportChanges, rows } = await context.extractor
      .extract(report.files.map(({ bytes }) => bytes))
      .then(buildExtractionOutcome, (error) => buildFailedOutcome(error.message));
    Object.assign(report, reportChanges, { extractedRows: rows });
  },
};

function registerRoutes(app, context) {
  /** A handler that calls `update(report, request)` on the addressed report and answers with it. */
  const createReportHandler = (update) => async (request) => {
    const report = getReport(context, request.user, request.params.id);
    await update?.(report, request);
    return describeReport(context, report);
  };

  app.post('/reports', { roles }, ({ user, body: { files = [], ...fields } = {} }) => {
    const details = parseInput(newReportSchema, fields);
    assertReportFiles(files.map(({ bytes }) => ({ size: bytes.length })));
    const report = createReport(context, user, { ...details, status: 'uploaded', files });
    context.enqueueJob(extractionJob.name, { reportId: report.id });
    return describeReport(context, report);
  });

  app.post('/reports/manual', { roles, body: manualReportSchema }, async ({ user, body }) => {
    const report = createReport(context, user, { ...body, status: 'needs_confirm' });
    await confirmReport(context, user, report, body);
    return describeReport(context, report);
  });

  app.get('/reports', { roles }, ({ user }) => {
    const reports = context
      .getTable('reports')
      .filter({ userId: user.id })
      .sort((a, b) => b.collectedOn.localeCompare(a.collectedOn) || b.createdAt - a.createdAt)
      .map((report) => describeReport(context, report));
    return reportsResponseSchema.parse({ reports });
  });

  app.get('/reports/:id', { roles }, createReportHandler());

  app.post(
    '/reports/:id/confirm',
    { roles, body: reportConfirmationSchema },
    createReportHandler((report, { user, body }) => confirmReport(context, user, report, body)),
  );

  app.post(
    '/reports/:id/retry',
    { roles },
    createReportHandler((report) => {
      if (report.status !== 'failed') return;
      Object.assign(report, { status: 'uploaded', errorText: null });
      context.enqueueJob(extractionJob.name, { reportId: report.id });
    }),
  );

  app.patch(
    '/reports/:id',
    { roles, body: reportChangesSchema },
    createReportHandler((report, { user, body }) => {
      updateReport(context, user, report, body);
      return updateReportResults(context, user, report);
    }),
  );

  app.delete('/reports/:id', { roles }, async ({ user, params }) => {
    const { id } = getReport(context, user, params.id);
    await deleteReportResults(context, user, id);
    context.getTable('reports').remove({ id });
    return {};
  });

  app.get('/reports/:id/files/:index', { roles }, ({ user, params }) => {
    const file = getReport(context, user, params.id).files[Number(params.index)];
    if (!file) throw createNotFoundError('file');
    return createFileResponse(file.bytes, file.mimeType);
  });

  app.get('/reports/:id/rows/:index/crop', { roles }, ({ user, params }) => {
    const crop = getReport(context, user, params.id).extractedRows[Number(params.index)]?.crop;
    if (!crop) throw createNotFoundError('image');
    return createFileResponse(crop, 'image/jpeg');
  });
}

export const reportsModule = { registerRoutes, jobs: [extractionJob] };
