import swagger from '@fastify/swagger';
import { DomainError, errorResponseSchema } from '@seedleaf/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PUBLIC_ROLES } from './authorization.js';

function describeRoute(input) {
  const { roles } = input.route.config ?? {};
  if (!roles) return { url: input.url, schema: { hide: true } };
  const schema = {
    ...input.schema,
    'x-roles': roles,
    security: roles === PUBLIC_ROLES ? [] : [{ bearerToken: [] }],
    response: { ...input.schema.response, default: errorResponseSchema },
  };
  return jsonSchemaTransform({ ...input, schema });
}

/** Collects the OpenAPI document from the zod schemas of the routes registered afterwards. */
export function registerOpenApi(app) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Seedleaf API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
}

export function registerSystemRoutes(app, { database }) {
  const config = { roles: PUBLIC_ROLES };

  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Answers 200 when the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.query('select 1').catch(() => {
        throw new DomainError('unavailable', "The database isn't answering.", { status: 503 });
      });
      return { status: 'ok' };
    },
  );

  app.get(
    '/openapi.json',
    { config, schema: { summary: 'The OpenAPI document', response: { 200: z.looseObject({}) } } },
    async () => app.swagger(),
  );
}
