// Each builder names its fields, so that no member id reaches a specialist and no staff id a member.

function buildThread({ id, body, status, markerSnapshots, createdAt }) {
  return {
    id,
    body,
    status,
    attachedMarkerCodes: markerSnapshots.map(({ markerCode }) => markerCode),
    markerSnapshots,
    createdAt: createdAt.toISOString(),
  };
}

function buildAnswer({ id, body, createdAt }) {
  return { id, body, createdAt: new Date(createdAt).toISOString() };
}

/** A stored question with its `answers`, as the member who asked it sees it. */
export function buildQuestionResponse(question) {
  return {
    ...buildThread(question),
    answers: question.answers.map(buildAnswer),
    hasUnreadAnswer: question.answers.length > question.readAnswerCount,
  };
}

/** A stored question with its `answers`, as the specialist `specialistId` sees it. */
export function buildInboxQuestion(question, specialistId) {
  return {
    ...buildThread(question),
    age: question.age,
    sexAtBirth: question.sexAtBirth,
    answers: question.answers.map((answer) => ({
      ...buildAnswer(answer),
      isOwn: answer.specialistId === specialistId,
    })),
  };
}

/** `questions` holds more than `limit` elements when another page follows. */
export function buildInboxResponse(questions, specialistId, limit) {
  const page = questions.slice(0, limit);
  return {
    questions: page.map((question) => buildInboxQuestion(question, specialistId)),
    nextCursor: questions.length > limit ? String(page[limit - 1].sequenceNumber) : null,
  };
}
