import { getAge } from '../dates/index.js';
import { DomainError } from '../errors.js';
import { getLatestResults, getMarker } from '../markers/index.js';
import { markerSnapshotSchema } from '../schemas/questions.js';

function buildMarkerSnapshots(markerCodes, results) {
  const latestResults = getLatestResults(results);
  return markerCodes.map((markerCode) => {
    const result = latestResults.find((other) => other.markerCode === markerCode);
    // Parsing strips every field that the snapshot schema does not name, the ids among them.
    if (result) return markerSnapshotSchema.parse(result);
    const message = `You have no scored ${getMarker(markerCode).name} result to attach.`;
    throw new DomainError('marker_not_tested', message, { field: 'attachedMarkerCodes' });
  });
}

/** The stored fields of a new question. Later changes to the profile or results do not alter it. */
export function buildQuestionRecord({ body, attachedMarkerCodes }, { user, results, today }) {
  return {
    userId: user.id,
    body,
    age: getAge(user.birthDate, today),
    sexAtBirth: user.sexAtBirth,
    markerSnapshots: buildMarkerSnapshots(attachedMarkerCodes, results),
    status: 'open',
  };
}

/** True when `specialistId` has already given this answer, as after a double tap or a retry. */
export function isRepeatedAnswer({ answers }, specialistId, { body }) {
  return answers.some((answer) => answer.specialistId === specialistId && answer.body === body);
}

/** Refuses an answer to a closed question, or one written without seeing a colleague's answer. */
export function assertAnswerAllowed({ status, answers }, specialistId, { seenAnswerCount }) {
  if (status === 'closed') {
    throw new DomainError('question_closed', 'This question has been closed.', { status: 409 });
  }
  if (answers.slice(seenAnswerCount).some((answer) => answer.specialistId !== specialistId)) {
    const message =
      'Another specialist has just answered. Please read their answer, then send yours if it adds something.';
    throw new DomainError('question_already_answered', message, { status: 409 });
  }
}

/** The count never decreases, and never covers an answer that has yet to be written. */
export function getReadAnswerCount({ readAnswerCount, answers }, shownAnswerCount) {
  return Math.max(readAnswerCount, Math.min(shownAnswerCount, answers.length));
}
