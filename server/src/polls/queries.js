const VOTE_COUNTS_COLUMN = `
  ARRAY(
    SELECT count(poll_id)::integer
    FROM generate_series(0, cardinality(polls.options) - 1) AS indexes (option_index)
    LEFT JOIN poll_votes ON poll_id = polls.id AND poll_votes.option_index = indexes.option_index
    GROUP BY indexes.option_index ORDER BY indexes.option_index
  ) AS vote_counts`;

const POLL_COLUMNS = `id, question, options, is_open, created_at, ${VOTE_COUNTS_COLUMN}`;

export function insertPoll(database, { sessionId, question, options, createdAt }) {
  return database.queryOne(
    `INSERT INTO polls (session_id, question, options, created_at) VALUES ($1, $2, $3, $4)
     RETURNING ${POLL_COLUMNS}`,
    [sessionId, question, options, createdAt],
  );
}

export function countPolls(database, sessionId) {
  return database.queryOne('SELECT count(*) AS poll_count FROM polls WHERE session_id = $1', [
    sessionId,
  ]);
}

export function findPoll(database, sessionId, pollId) {
  return database.queryOne(
    'SELECT id, options, is_open FROM polls WHERE session_id = $1 AND id = $2',
    [sessionId, pollId],
  );
}

/** Returns the polls, oldest first. `since` omits the closed polls that started before it. */
export function findPolls(database, { sessionId, viewerId, since = null }) {
  return database.query(
    `SELECT ${POLL_COLUMNS},
       (SELECT option_index FROM poll_votes WHERE poll_id = polls.id AND user_id = $2)
         AS own_option_index
     FROM polls WHERE session_id = $1 AND (is_open OR $3::timestamptz IS NULL OR created_at >= $3)
     ORDER BY sequence_number`,
    [sessionId, viewerId, since],
  );
}

export function findVoteCounts(database, pollIds) {
  return database.query(`SELECT id, ${VOTE_COUNTS_COLUMN} FROM polls WHERE id = ANY ($1)`, [
    pollIds,
  ]);
}

/** Returns the final result of the poll that was open, as an array of at most one. */
export function markPollsClosed(database, sessionId) {
  return database.query(
    `UPDATE polls SET is_open = false WHERE session_id = $1 AND is_open
     RETURNING id, is_open, ${VOTE_COUNTS_COLUMN}`,
    [sessionId],
  );
}

export function deletePoll(database, pollId) {
  return database.query('DELETE FROM polls WHERE id = $1', [pollId]);
}

export function upsertVote(database, { pollId, userId, optionIndex }) {
  return database.query(
    `INSERT INTO poll_votes (poll_id, user_id, option_index) VALUES ($1, $2, $3)
     ON CONFLICT (poll_id, user_id) DO UPDATE SET option_index = $3`,
    [pollId, userId, optionIndex],
  );
}
