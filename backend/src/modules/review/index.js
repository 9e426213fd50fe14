import { registerRoutes } from './routes.js';

export const reviewModule = { registerRoutes };
