import { buildInsights, buildInsightsResponse } from '@seedleaf/domain';
import { listResults } from '../resultStore.js';

export function listInsights(context, userId) {
  return context
    .getTable('insights')
    .filter({ userId })
    .map(({ insight }) => insight);
}

function refreshInsights(context, { user }) {
  const now = context.clock.now();
  const table = context.getTable('insights');
  const storedInsights = listInsights(context, user.id);
  const insights = buildInsights({ user, results: listResults(context, user.id), now });
  table.remove({ userId: user.id });
  for (const { userId, ...fields } of insights) {
    const storedInsight = storedInsights.find(({ month }) => month === fields.month);
    const insight = { id: context.createId(), createdAt: now, ...storedInsight, ...fields };
    table.insert({ userId, insight });
  }
}

function generateInsights(context) {
  for (const user of context.getTable('users').filter({ role: 'member' })) {
    refreshInsights(context, { user });
  }
}

export const insightsModule = {
  registerRoutes(app, context) {
    app.get('/insights', { roles: ['member'] }, ({ user }) =>
      buildInsightsResponse(listInsights(context, user.id), listResults(context, user.id), user),
    );
  },
  eventHandlers: { resultsChanged: refreshInsights, profileChanged: refreshInsights },
  jobs: [{ name: 'generate-insights', handle: generateInsights }],
};
