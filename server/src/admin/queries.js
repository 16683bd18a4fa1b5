export function publishNotification(database, channel, payload) {
  return database.query('SELECT pg_notify($1, $2)', [channel, JSON.stringify(payload)]);
}
