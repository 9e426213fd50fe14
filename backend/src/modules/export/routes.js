import { currentExportSchema, exportJobSchema, idParamsSchema } from '@seedleaf/domain';
import { createBinaryResponse } from '../../infrastructure/http/schemas.js';
import * as service from './service.js';

const ZIP_MIME_TYPE = 'application/zip';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };

  app.post(
    '/export',
    {
      config: { ...config, rateLimit: 'export' },
      schema: {
        summary: "Start an export of the member's data, replacing any finished one",
        response: { 200: exportJobSchema },
      },
    },
    ({ user }) => service.startExport(context, user),
  );

  app.get(
    '/export',
    {
      config,
      schema: { summary: "The member's unexpired export", response: { 200: currentExportSchema } },
    },
    async ({ user }) => ({ exportJob: await service.findCurrentExport(context, user) }),
  );

  app.get(
    '/export/:id',
    {
      config,
      schema: {
        summary: 'The status of an export',
        params: idParamsSchema,
        response: { 200: exportJobSchema },
      },
    },
    ({ user, params }) => service.getExport(context, user, params.id),
  );

  app.get(
    '/export/:id/file',
    {
      config,
      schema: {
        summary: 'The ZIP of a ready export',
        params: idParamsSchema,
        response: { 200: createBinaryResponse(ZIP_MIME_TYPE) },
      },
    },
    async ({ user, params }, reply) => {
      const stream = await service.openExportFile(context, user, params.id);
      return reply
        .type(ZIP_MIME_TYPE)
        .header('content-disposition', 'attachment; filename="seedleaf-export.zip"')
        .send(stream);
    },
  );
}
