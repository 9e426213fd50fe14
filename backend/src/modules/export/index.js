import { jobs } from './jobs.js';
import { registerRoutes } from './routes.js';

export const exportModule = { registerRoutes, jobs };
