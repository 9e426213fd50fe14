import {
  assertAnswerAllowed,
  buildInboxQuestion,
  buildInboxResponse,
  createNotFoundError,
  isRepeatedAnswer,
} from '@seedleaf/domain';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { recordStaffAccess } from '../account/service.js';
import * as repository from './repository.js';

async function getQuestionRecord({ database }, questionId) {
  const question = await repository.findQuestion(database, questionId);
  if (!question) throw createNotFoundError('question');
  return question;
}

/** One page of the questions that have `query.status`, oldest first. */
export async function listInbox(context, specialist, query) {
  const { limit } = query;
  const questions = await repository.listInboxQuestions(context.database, {
    ...query,
    limit: limit + 1,
  });
  const memberIds = questions.slice(0, limit).map(({ userId }) => userId);
  await recordStaffAccess(context, specialist, 'queue_listed', memberIds);
  return buildInboxResponse(questions, specialist.id, limit);
}

/** A closed question has left the inbox, so no specialist can read it. */
export async function getInboxQuestion(context, specialist, questionId) {
  const question = await getQuestionRecord(context, questionId);
  if (question.status === 'closed') throw createNotFoundError('question');
  await recordStaffAccess(context, specialist, 'question_viewed', [question.userId]);
  return buildInboxQuestion(question, specialist.id);
}

/** Calls `update(context, question)` under the member's lock, which serialises specialists. */
async function runQuestionUpdate(outerContext, questionId, update) {
  const { userId } = await getQuestionRecord(outerContext, questionId);
  await runMemberTransaction(outerContext, userId, async (context) =>
    update(context, await getQuestionRecord(context, questionId)),
  );
  return {};
}

export function answerQuestion(outerContext, specialist, questionId, answer) {
  return runQuestionUpdate(outerContext, questionId, async (context, question) => {
    if (isRepeatedAnswer(question, specialist.id, answer)) return;
    assertAnswerAllowed(question, specialist.id, answer);
    await repository.insertAnswer(context.database, {
      questionId,
      answerIndex: question.answers.length,
      specialistId: specialist.id,
      body: answer.body,
      createdAt: context.clock.now(),
    });
    await repository.updateQuestion(context.database, { ...question, status: 'answered' });
    await recordStaffAccess(context, specialist, 'question_answered', [question.userId]);
  });
}

export function closeQuestion(outerContext, specialist, questionId) {
  return runQuestionUpdate(outerContext, questionId, async (context, question) => {
    if (question.status === 'closed') return;
    await repository.updateQuestion(context.database, { ...question, status: 'closed' });
    await recordStaffAccess(context, specialist, 'question_closed', [question.userId]);
  });
}
