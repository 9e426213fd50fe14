import { insightsResponseSchema } from '@seedleaf/domain';
import { getInsights } from './service.js';

export function registerRoutes(app, context) {
  app.get(
    '/insights',
    {
      config: { roles: ['member'] },
      schema: {
        summary: 'Monthly insights, newest first',
        response: { 200: insightsResponseSchema },
      },
    },
    ({ user }) => getInsights(context, user),
  );
}
