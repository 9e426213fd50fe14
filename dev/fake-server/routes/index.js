import { accountModule } from './account.js';
import { authModule } from './auth.js';
import { cycleModule } from './cycle.js';
import { exportModule } from './export.js';
import { insightsModule } from './insights.js';
import { markersModule } from './markers.js';
import { partnerModule } from './partner.js';
import { plannerModule } from './planner.js';
import { protocolModule } from './protocol.js';
import { questionsModule } from './questions.js';
import { reportsModule } from './reports.js';
import { reviewModule } from './review.js';

/** In the backend's module order, which is also the order of event handlers. */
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
