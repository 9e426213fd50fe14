import { jobs } from './jobs.js';
import { registerRoutes } from './routes.js';
import { refreshInsights } from './service.js';

export const insightsModule = {
  registerRoutes,
  jobs,
  // The health profile can pause hormone trends without changing any result.
  eventHandlers: { resultsChanged: refreshInsights, profileChanged: refreshInsights },
};
