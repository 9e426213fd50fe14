import { taskCheckSchema, todayProtocolSchema } from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { getTodayProtocol, saveTaskCheck } from './service.js';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };

  app.get(
    '/protocol/today',
    {
      config,
      schema: { summary: "Read today's tasks", response: { 200: todayProtocolSchema } },
    },
    (request) => getTodayProtocol(context, request.user),
  );

  app.put(
    '/task-checks',
    {
      // One upsert, which counting it would double.
      config: { ...config, rateLimit: null },
      schema: {
        summary: 'Check or uncheck a task for a date; safe to replay',
        body: taskCheckSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    (request) => saveTaskCheck(context, request.user, request.body),
  );
}
