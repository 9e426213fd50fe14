import {
  idParamsSchema,
  inboxQuerySchema,
  inboxQuestionSchema,
  inboxResponseSchema,
  newAnswerSchema,
  newQuestionSchema,
  questionReadSchema,
  questionSchema,
  questionsResponseSchema,
} from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { answerQuestion, closeQuestion, getInboxQuestion, listInbox } from './inboxService.js';
import { askQuestion, listQuestions, markAnswersRead } from './service.js';

function registerMemberRoutes(app, context) {
  const config = { roles: ['member'] };

  app.post(
    '/questions',
    {
      config: { ...config, rateLimit: 'question' },
      schema: {
        summary: 'Ask a doctor, with a snapshot of the latest result of each attached marker',
        body: newQuestionSchema,
        response: { 200: questionSchema },
      },
    },
    ({ user, body }) => askQuestion(context, user, body),
  );

  app.get(
    '/questions',
    {
      config,
      schema: {
        summary: "The member's questions with their answers, newest first",
        response: { 200: questionsResponseSchema },
      },
    },
    async ({ user }) => ({ questions: await listQuestions(context, user) }),
  );

  app.post(
    '/questions/:id/read',
    {
      config,
      schema: {
        summary: 'Mark the answers that the member was shown as read',
        params: idParamsSchema,
        body: questionReadSchema,
        response: { 200: questionSchema },
      },
    },
    ({ user, params, body }) => markAnswersRead(context, user, params.id, body),
  );
}

function registerSpecialistRoutes(app, context) {
  const config = { roles: ['specialist'] };

  app.get(
    '/specialist/questions',
    {
      config,
      schema: {
        summary: 'One page of open or answered questions, oldest first and anonymised',
        querystring: inboxQuerySchema,
        response: { 200: inboxResponseSchema },
      },
    },
    ({ user, query }) => listInbox(context, user, query),
  );

  app.get(
    '/specialist/questions/:id',
    {
      config,
      schema: {
        summary: 'One anonymised question that is not closed',
        params: idParamsSchema,
        response: { 200: inboxQuestionSchema },
      },
    },
    ({ user, params }) => getInboxQuestion(context, user, params.id),
  );

  app.post(
    '/specialist/questions/:id/answers',
    {
      config,
      schema: {
        summary: "Answer a question; 409 if it has a colleague's answer that was not seen",
        params: idParamsSchema,
        body: newAnswerSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    ({ user, params, body }) => answerQuestion(context, user, params.id, body),
  );

  app.post(
    '/specialist/questions/:id/close',
    {
      config,
      schema: {
        summary: 'Close a question',
        params: idParamsSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    ({ user, params }) => closeQuestion(context, user, params.id),
  );
}

export function registerRoutes(app, context) {
  registerMemberRoutes(app, context);
  registerSpecialistRoutes(app, context);
}
