import { deleteMemberQuestions } from './repository.js';
import { registerRoutes } from './routes.js';

export const questionsModule = {
  registerRoutes,
  eventHandlers: {
    accountClosed: ({ database }, { userId }) => deleteMemberQuestions(database, userId),
  },
};
