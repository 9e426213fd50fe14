import {
  assertOnboarded,
  buildQuestionRecord,
  buildQuestionResponse,
  createNotFoundError,
  getReadAnswerCount,
} from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { listResults } from '../markers/service.js';
import * as repository from './repository.js';

/** An identical question that is still open is returned instead, so a double tap sends once. */
export function askQuestion(outerContext, { id: userId }, input) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const { database, clock } = context;
    assertOnboarded(user);
    const results = await listResults(context, userId);
    const today = getMemberToday(context, user);
    const record = buildQuestionRecord(input, { user, results, today });
    const question =
      (await repository.findIdenticalOpenQuestion(database, record)) ??
      (await repository.insertQuestion(database, record, clock.now()));
    return buildQuestionResponse(question);
  });
}

/** The member's questions with their answers, newest first. */
export async function listQuestions({ database }, user) {
  return (await repository.listMemberQuestions(database, user.id)).map(buildQuestionResponse);
}

export function markAnswersRead(outerContext, user, questionId, { answerCount }) {
  return runMemberTransaction(outerContext, user.id, async ({ database }) => {
    const question = await repository.findMemberQuestion(database, user.id, questionId);
    if (!question) throw createNotFoundError('question');
    const readAnswerCount = getReadAnswerCount(question, answerCount);
    return buildQuestionResponse(
      await repository.updateQuestion(database, { ...question, readAnswerCount }),
    );
  });
}
