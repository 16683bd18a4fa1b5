const UPVOTE_COUNT_COLUMN =
  '(SELECT count(*) FROM question_upvotes WHERE question_id = questions.id) AS upvote_count';

export function insertQuestion(database, { sessionId, authorId, text, createdAt }) {
  return database.queryOne(
    `INSERT INTO questions (session_id, author_id, text, created_at) VALUES ($1, $2, $3, $4)
     RETURNING *, 0 AS upvote_count, false AS is_upvoted`,
    [sessionId, authorId, text, createdAt],
  );
}

export function countUnansweredQuestions(database, sessionId, authorId) {
  return database.queryOne(
    `SELECT count(*) AS question_count FROM questions
     WHERE session_id = $1 AND author_id = $2 AND NOT is_answered`,
    [sessionId, authorId],
  );
}

export function findQuestion(database, sessionId, questionId) {
  return database.queryOne(
    'SELECT id, author_id FROM questions WHERE session_id = $1 AND id = $2',
    [sessionId, questionId],
  );
}

/** Returns the questions, oldest first. Past `limit`, the oldest answered ones are omitted first. */
export function findQuestions(database, { sessionId, viewerId, since = null, limit }) {
  return database.query(
    `SELECT questions.*, display_name, get_avatar(author_id) AS avatar, ${UPVOTE_COUNT_COLUMN},
       EXISTS (SELECT FROM question_upvotes WHERE question_id = questions.id AND user_id = $2)
         AS is_upvoted
     FROM (
       SELECT * FROM questions
       WHERE session_id = $1 AND ($3::timestamptz IS NULL OR created_at >= $3)
         AND NOT is_blocked_between(author_id, $2)
       ORDER BY is_answered, sequence_number DESC LIMIT $4
     ) AS questions JOIN users ON users.id = author_id
     ORDER BY questions.sequence_number`,
    [sessionId, viewerId, since, limit],
  );
}

export function findUpvoteCounts(database, questionIds) {
  return database.query(`SELECT id, ${UPVOTE_COUNT_COLUMN} FROM questions WHERE id = ANY ($1)`, [
    questionIds,
  ]);
}

export function updateIsAnswered(database, questionId, isAnswered) {
  return database.query('UPDATE questions SET is_answered = $2 WHERE id = $1', [
    questionId,
    isAnswered,
  ]);
}

export function deleteQuestion(database, questionId) {
  return database.query('DELETE FROM questions WHERE id = $1', [questionId]);
}

export function insertUpvote(database, questionId, userId) {
  return database.query(
    'INSERT INTO question_upvotes (question_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [questionId, userId],
  );
}

export function deleteUpvote(database, questionId, userId) {
  return database.query('DELETE FROM question_upvotes WHERE question_id = $1 AND user_id = $2', [
    questionId,
    userId,
  ]);
}
