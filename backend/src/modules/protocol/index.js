import { eventHandlers } from './lifecycleService.js';
import { registerRoutes } from './routes.js';

export const protocolModule = { registerRoutes, eventHandlers };
