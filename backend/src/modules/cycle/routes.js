import {
  cycleResponseSchema,
  idParamsSchema,
  ovulationTestWriteSchema,
  periodWriteSchema,
} from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { getCycle, writeCycle } from './service.js';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };

  function registerWriteRoute(method, url, type, schema) {
    app.route({
      method,
      url,
      config,
      schema: { ...schema, response: { 200: emptyResponseSchema } },
      async handler({ user, body, params }) {
        await writeCycle(context, user, { type, body: schema.body ? body : params });
        return {};
      },
    });
  }

  app.get(
    '/cycle',
    {
      config,
      schema: {
        summary: 'Logged periods and ovulation tests, with the prediction',
        response: { 200: cycleResponseSchema },
      },
    },
    (request) => getCycle(context, request.user),
  );
  registerWriteRoute('POST', '/cycle', 'savePeriod', {
    summary: 'Start, end or edit a period',
    body: periodWriteSchema,
  });
  registerWriteRoute('DELETE', '/cycle/:id', 'deletePeriod', {
    summary: 'Delete a period',
    params: idParamsSchema,
  });
  registerWriteRoute('POST', '/cycle/ovulation-tests', 'saveOvulationTest', {
    summary: 'Log a positive ovulation test',
    body: ovulationTestWriteSchema,
  });
  registerWriteRoute('DELETE', '/cycle/ovulation-tests/:id', 'deleteOvulationTest', {
    summary: 'Delete an ovulation test',
    params: idParamsSchema,
  });
}
