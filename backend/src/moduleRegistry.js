import { accountModule } from './modules/account/index.js';
import { authModule } from './modules/auth/index.js';
import { cycleModule } from './modules/cycle/index.js';
import { exportModule } from './modules/export/index.js';
import { insightsModule } from './modules/insights/index.js';
import { markersModule } from './modules/markers/index.js';
import { partnerModule } from './modules/partner/index.js';
import { plannerModule } from './modules/planner/index.js';
import { protocolModule } from './modules/protocol/index.js';
import { questionsModule } from './modules/questions/index.js';
import { reportsModule } from './modules/reports/index.js';
import { reviewModule } from './modules/review/index.js';
import { rateLimitCleanupJob } from './infrastructure/http/rateLimits.js';
import { fileDeletionJob } from './infrastructure/storedFiles.js';

/** In dependency order: a module imports only the services of those before it. */
export const modules = [
  authModule,
  accountModule,
  cycleModule,
  markersModule,
  reportsModule,
  protocolModule,
  insightsModule,
  questionsModule,
  partnerModule,
  reviewModule,
  plannerModule,
  exportModule,
];

export const jobs = [
  fileDeletionJob,
  rateLimitCleanupJob,
  ...modules.flatMap((module) => module.jobs ?? []),
];

const eventHandlers = modules.flatMap((module) => module.eventHandlers ?? []);

/** The first parameter of every service function. */
export function createContext({ databasePool, ...dependencies }) {
  return { database: databasePool, eventHandlers, ...dependencies };
}
