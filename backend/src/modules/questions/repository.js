import { queryRow, queryRows } from '../../infrastructure/database.js';

const QUESTION_COLUMNS = `id, user_id, sequence_number, body, age, sex_at_birth, marker_snapshots,
  status, read_answer_count, created_at,
  (select coalesce(jsonb_agg(jsonb_build_object(
       'id', answers.id, 'specialistId', specialist_id,
       'body', answers.body, 'createdAt', answers.created_at
     ) order by answer_index), '[]')
   from answers where question_id = questions.id) as answers`;

export function insertQuestion(database, question, createdAt) {
  const { userId, body, age, sexAtBirth, markerSnapshots, status } = question;
  return queryRow(
    database,
    `insert into questions (user_id, body, age, sex_at_birth, marker_snapshots, status, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     returning ${QUESTION_COLUMNS}`,
    [userId, body, age, sexAtBirth, JSON.stringify(markerSnapshots), status, createdAt],
  );
}

export function findIdenticalOpenQuestion(database, { userId, body, markerSnapshots }) {
  return queryRow(
    database,
    `select ${QUESTION_COLUMNS} from questions
     where user_id = $1 and status = 'open' and body = $2 and marker_snapshots = $3`,
    [userId, body, JSON.stringify(markerSnapshots)],
  );
}

export function findQuestion(database, questionId) {
  return queryRow(database, `select ${QUESTION_COLUMNS} from questions where id = $1`, [
    questionId,
  ]);
}

export function findMemberQuestion(database, userId, questionId) {
  return queryRow(
    database,
    `select ${QUESTION_COLUMNS} from questions where user_id = $1 and id = $2`,
    [userId, questionId],
  );
}

export function listMemberQuestions(database, userId) {
  return queryRows(
    database,
    `select ${QUESTION_COLUMNS} from questions where user_id = $1 order by sequence_number desc`,
    [userId],
  );
}

export function listInboxQuestions(database, { status, cursor, limit }) {
  return queryRows(
    database,
    `select ${QUESTION_COLUMNS} from questions
     where status = $1 and sequence_number > $2 order by sequence_number limit $3`,
    [status, cursor, limit],
  );
}

export function updateQuestion(database, { id, status, readAnswerCount }) {
  return queryRow(
    database,
    `update questions set status = $2, read_answer_count = $3 where id = $1
     returning ${QUESTION_COLUMNS}`,
    [id, status, readAnswerCount],
  );
}

export function insertAnswer(database, { questionId, answerIndex, specialistId, body, createdAt }) {
  return queryRows(
    database,
    `insert into answers (question_id, answer_index, specialist_id, body, created_at)
     values ($1, $2, $3, $4, $5)`,
    [questionId, answerIndex, specialistId, body, createdAt],
  );
}

export function deleteMemberQuestions(database, userId) {
  return queryRows(database, 'delete from questions where user_id = $1', [userId]);
}
