/** A person whose user row no longer exists is inserted as erased. */
export function insertPeople(database, recordingId, people) {
  return database.query(
    `INSERT INTO recording_people (recording_id, person_index, user_id)
     SELECT $1, person_index, users.id
     FROM unnest($2::integer[], $3::uuid[]) AS person (person_index, user_id)
       LEFT JOIN users ON users.id = user_id
     ORDER BY person_index
     ON CONFLICT DO NOTHING`,
    [recordingId, people.map(({ personIndex }) => personIndex), people.map(({ userId }) => userId)],
  );
}

export function findPerson(database, recordingId, userId) {
  return database.queryOne(
    'SELECT person_index FROM recording_people WHERE recording_id = $1 AND user_id = $2',
    [recordingId, userId],
  );
}

export async function findRecordingIdsByPerson(database, userId) {
  const rows = await database.query(
    'SELECT recording_id FROM recording_people WHERE user_id = $1',
    [userId],
  );
  return rows.map(({ recordingId }) => recordingId);
}

export async function findErasedPersonIndexes(database, recordingId) {
  const rows = await database.query(
    'SELECT person_index FROM recording_people WHERE recording_id = $1 AND user_id IS NULL',
    [recordingId],
  );
  return rows.map(({ personIndex }) => personIndex);
}

export function markPersonErased(database, recordingId, personIndex) {
  return database.query(
    'UPDATE recording_people SET user_id = NULL WHERE recording_id = $1 AND person_index = $2',
    [recordingId, personIndex],
  );
}
