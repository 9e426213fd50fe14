import { registerRoutes } from './routes.js';
import { unlinkPartner } from './service.js';

export const partnerModule = {
  registerRoutes,
  eventHandlers: { accountClosed: (context, { userId }) => unlinkPartner(context, userId) },
};
