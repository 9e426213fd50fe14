import multipart from '@fastify/multipart';
import {
  idParamsSchema,
  manualReportSchema,
  MAX_REPORT_PAGE_COUNT,
  newReportSchema,
  reportChangesSchema,
  reportConfirmationSchema,
  reportItemParamsSchema,
  reportSchema,
  reportsResponseSchema,
} from '@seedleaf/domain';
import { z } from 'zod';
import { createBinaryResponse, emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { getReport, listReports, openReportFile, readRowCrop } from './readService.js';
import { MULTIPART_LIMITS, parseUpload } from './uploadParser.js';
import {
  confirmReport,
  createManualReport,
  deleteReport,
  editReport,
  retryExtraction,
  uploadReport,
} from './writeService.js';

function createRouteOptions(summary, { response = reportSchema, rateLimit, ...schema }) {
  return {
    config: { roles: ['member'], rateLimit },
    schema: { summary, ...schema, response: { 200: response } },
  };
}

async function registerUploadRoute(app, context) {
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  app.post(
    '/reports',
    {
      ...createRouteOptions('Upload a report for extraction', {
        rateLimit: 'upload',
        consumes: ['multipart/form-data'],
        body: newReportSchema.extend({ file: z.array(z.file()).min(1).max(MAX_REPORT_PAGE_COUNT) }),
      }),
      // The body is still a stream at this stage; parseUpload validates it.
      validatorCompiler: () => () => true,
    },
    (request) => uploadReport(context, request.user, parseUpload(request)),
  );
}

export function registerRoutes(app, context) {
  // Its own scope keeps the other routes from accepting multipart bodies.
  app.register((uploadScope) => registerUploadRoute(uploadScope, context));

  app.post(
    '/reports/manual',
    createRouteOptions('Save typed results as a confirmed report', { body: manualReportSchema }),
    ({ user, body }) => createManualReport(context, user, body),
  );

  app.get(
    '/reports',
    createRouteOptions('Every report, newest collection date first', {
      response: reportsResponseSchema,
    }),
    async ({ user }) => ({ reports: await listReports(context, user) }),
  );

  app.get(
    '/reports/:id',
    createRouteOptions('A report with its status and rows', { params: idParamsSchema }),
    ({ user, params }) => getReport(context, user, params.id),
  );

  app.post(
    '/reports/:id/confirm',
    createRouteOptions('Save the checked rows as results', {
      params: idParamsSchema,
      body: reportConfirmationSchema,
    }),
    ({ user, params, body }) => confirmReport(context, user, params.id, body),
  );

  app.post(
    '/reports/:id/retry',
    createRouteOptions('Read a failed report again', {
      params: idParamsSchema,
      rateLimit: 'upload',
    }),
    ({ user, params }) => retryExtraction(context, user, params.id),
  );

  app.patch(
    '/reports/:id',
    createRouteOptions('Correct the collection date or lab name', {
      params: idParamsSchema,
      body: reportChangesSchema,
    }),
    ({ user, params, body }) => editReport(context, user, params.id, body),
  );

  app.delete(
    '/reports/:id',
    createRouteOptions('Delete a report with its results and files', {
      params: idParamsSchema,
      response: emptyResponseSchema,
    }),
    ({ user, params }) => deleteReport(context, user, params.id),
  );

  app.get(
    '/reports/:id/files/:index',
    createRouteOptions('An uploaded file, as it was received', {
      params: reportItemParamsSchema,
      response: createBinaryResponse('application/octet-stream'),
    }),
    async ({ user, params }, reply) => {
      const { mimeType, stream } = await openReportFile(context, user, params.id, params.index);
      return reply.type(mimeType).header('content-disposition', 'attachment').send(stream);
    },
  );

  app.get(
    '/reports/:id/rows/:index/crop',
    createRouteOptions('The part of the page from which a row was read', {
      params: reportItemParamsSchema,
      response: createBinaryResponse('image/jpeg'),
    }),
    async ({ user, params }, reply) => {
      const crop = await readRowCrop(context, user, params.id, params.index);
      return reply.type('image/jpeg').send(crop);
    },
  );
}
