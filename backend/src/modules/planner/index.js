import { registerRoutes } from './routes.js';

export const plannerModule = { registerRoutes };
