export function updateHands(database, { sessionId, userIds, handRaisedAt }) {
  return database.query(
    'UPDATE participants SET hand_raised_at = $3 WHERE session_id = $1 AND user_id = ANY ($2)',
    [sessionId, userIds, handRaisedAt],
  );
}

export function findRaisedHand(database, sessionId, userId) {
  return database.queryOne(
    `SELECT hand_raised_at FROM participants
     WHERE session_id = $1 AND user_id = $2 AND hand_raised_at IS NOT NULL`,
    [sessionId, userId],
  );
}
