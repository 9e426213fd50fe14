import {
  idParamsSchema,
  resultChangesSchema,
  resultSchema,
  resultsResponseSchema,
} from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { deleteResult, editResult, getResultsResponseJson } from './service.js';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };

  app.get(
    '/results',
    {
      config,
      schema: {
        summary: 'Every result, newest collection date first, with the rings',
        response: { 200: resultsResponseSchema },
      },
    },
    ({ user }, reply) => {
      reply.type('application/json');
      return getResultsResponseJson(context, user);
    },
  );

  app.patch(
    '/results/:id',
    {
      config,
      schema: {
        summary: 'Correct a saved result',
        params: idParamsSchema,
        body: resultChangesSchema,
        response: { 200: resultSchema },
      },
    },
    ({ user, params, body }) => editResult(context, user, params.id, body),
  );

  app.delete(
    '/results/:id',
    {
      config,
      schema: {
        summary: 'Delete a saved result',
        params: idParamsSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ user, params }) => {
      await deleteResult(context, user, params.id);
      return {};
    },
  );
}
