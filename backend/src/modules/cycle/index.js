import { registerRoutes } from './routes.js';
import { logReportedPeriodStart } from './service.js';

export const cycleModule = {
  registerRoutes,
  eventHandlers: { periodStartReported: logReportedPeriodStart },
};
