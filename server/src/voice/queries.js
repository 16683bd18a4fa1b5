export async function hasMicrophoneLock(database, sessionId) {
  const rows = await database.query('SELECT FROM session_microphone_locks WHERE session_id = $1', [
    sessionId,
  ]);
  return rows.length > 0;
}

export function insertMicrophoneLock(database, sessionId) {
  return database.query(
    'INSERT INTO session_microphone_locks (session_id) VALUES ($1) ON CONFLICT DO NOTHING',
    [sessionId],
  );
}

export function deleteMicrophoneLock(database, sessionId) {
  return database.query('DELETE FROM session_microphone_locks WHERE session_id = $1', [sessionId]);
}
