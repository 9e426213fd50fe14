import { registerRoutes } from './routes.js';
import { rescoreMemberResults } from './service.js';

export const markersModule = {
  registerRoutes,
  eventHandlers: { profileChanged: rescoreMemberResults, cycleChanged: rescoreMemberResults },
};
