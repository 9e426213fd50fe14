import { isDeepStrictEqual } from 'node:util';
import {
  assertAnswerAllowed,
  assertOnboarded,
  buildInboxQuestion,
  buildInboxResponse,
  buildQuestionRecord,
  buildQuestionResponse,
  createNotFoundError,
  getReadAnswerCount,
  inboxQuerySchema,
  isRepeatedAnswer,
  newAnswerSchema,
  newQuestionSchema,
  questionReadSchema,
} from '@seedleaf/domain';
import { listResults } from '../resultStore.js';

function getQuestion(context, criteria) {
  const question = context.getTable('questions').find(criteria);
  if (!question) throw createNotFoundError('question');
  return question;
}

function registerMemberRoutes(app, context) {
  const roles = ['member'];
  const questions = context.getTable('questions');

  app.post('/questions', { roles, body: newQuestionSchema }, ({ user, body }) => {
    assertOnboarded(user);
    const results = listResults(context, user.id);
    const record = buildQuestionRecord(body, {
      user,
      results,
      today: context.getMemberToday(user),
    });
    const identicalQuestion = questions
      .filter({ userId: user.id, status: 'open', body: record.body })
      .find(({ markerSnapshots }) => isDeepStrictEqual(markerSnapshots, record.markerSnapshots));
    return buildQuestionResponse(
      identicalQuestion ??
        questions.insert({
          ...record,
          sequenceNumber: (questions.filter().at(-1)?.sequenceNumber ?? 0) + 1,
          answers: [],
          readAnswerCount: 0,
          createdAt: context.clock.now(),
        }),
    );
  });

  app.get('/questions', { roles }, ({ user }) => ({
    questions: questions.filter({ userId: user.id }).reverse().map(buildQuestionResponse),
  }));

  app.post('/questions/:id/read', { roles, body: questionReadSchema }, ({ user, params, body }) => {
    const question = getQuestion(context, { id: params.id, userId: user.id });
    question.readAnswerCount = getReadAnswerCount(question, body.answerCount);
    return buildQuestionResponse(question);
  });
}

function registerSpecialistRoutes(app, context) {
  const roles = ['specialist'];

  app.get('/specialist/questions', { roles, querystring: inboxQuerySchema }, ({ user, query }) => {
    const questions = context
      .getTable('questions')
      .filter(
        ({ status, sequenceNumber }) => status === query.status && sequenceNumber > query.cursor,
      );
    const memberIds = questions.slice(0, query.limit).map(({ userId }) => userId);
    context.recordStaffAccess(user, 'queue_listed', memberIds);
    return buildInboxResponse(questions, user.id, query.limit);
  });

  app.get('/specialist/questions/:id', { roles }, ({ user, params }) => {
    const question = getQuestion(
      context,
      ({ id, status }) => id === params.id && status !== 'closed',
    );
    context.recordStaffAccess(user, 'question_viewed', [question.userId]);
    return buildInboxQuestion(question, user.id);
  });

  app.post(
    '/specialist/questions/:id/answers',
    { roles, body: newAnswerSchema },
    ({ user, params, body: answer }) => {
      const question = getQuestion(context, params);
      if (isRepeatedAnswer(question, user.id, answer)) return {};
      assertAnswerAllowed(question, user.id, answer);
      question.status = 'answered';
      question.answers = question.answers.concat({
        id: context.createId(),
        specialistId: user.id,
        body: answer.body,
        createdAt: context.clock.now(),
      });
      context.recordStaffAccess(user, 'question_answered', [question.userId]);
      return {};
    },
  );

  app.post('/specialist/questions/:id/close', { roles }, ({ user, params }) => {
    const question = getQuestion(context, params);
    if (question.status === 'closed') return {};
    question.status = 'closed';
    context.recordStaffAccess(user, 'question_closed', [question.userId]);
    return {};
  });
}

export const questionsModule = {
  registerRoutes(app, context) {
    registerMemberRoutes(app, context);
    registerSpecialistRoutes(app, context);
  },
  eventHandlers: {
    accountClosed: (context, { userId }) => context.getTable('questions').remove({ userId }),
  },
};
