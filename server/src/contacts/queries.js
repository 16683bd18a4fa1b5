import { CARD_COLUMNS } from '../cards/queries.js';

/** A consent across a block looks sent to its author, and does not exist for its recipient. */
const IS_DELIVERED = 'NOT is_blocked_between(consents.user_id, consents.recipient_id)';

const IS_MUTUAL = `(${IS_DELIVERED} AND EXISTS (
  SELECT FROM contact_consents AS reverse
  WHERE reverse.user_id = consents.recipient_id AND reverse.recipient_id = consents.user_id))`;

export function insertConsent(database, userId, recipientId) {
  return database.query(
    'INSERT INTO contact_consents (user_id, recipient_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, recipientId],
  );
}

/** Deletes both directions, and returns the deleted rows. */
export function deleteConsents(database, userId, otherUserId) {
  return database.query(
    `DELETE FROM contact_consents
     WHERE (user_id = $1 AND recipient_id = $2) OR (user_id = $2 AND recipient_id = $1)
     RETURNING user_id, recipient_id`,
    [userId, otherUserId],
  );
}

export function findContacts(database, userId, { searchPattern, after: [sequenceNumber], limit }) {
  return database.query(
    `SELECT ${CARD_COLUMNS}, consents.sequence_number
     FROM contact_consents AS consents
       JOIN users ON users.id = consents.recipient_id
       LEFT JOIN cards ON cards.user_id = users.id
       LEFT JOIN organisations ON organisations.id = users.org_id
     WHERE consents.user_id = $1 AND ${IS_MUTUAL}
       AND ($2::text IS NULL OR concat_ws(
         ' ', display_name, email, job_title, coalesce(organisations.name, company)) ILIKE $2)
       AND ($3::bigint IS NULL OR consents.sequence_number < $3)
     ORDER BY consents.sequence_number DESC LIMIT $4`,
    [userId, searchPattern, sequenceNumber, limit],
  );
}

/** Returns the unanswered requests that the user has received or sent. */
export function findContactRequests(database, userId, { after: [sequenceNumber], limit }) {
  return database.query(
    `SELECT ${CARD_COLUMNS}, consents.sequence_number
     FROM contact_consents AS consents
       JOIN users ON users.id =
         CASE consents.user_id WHEN $1 THEN consents.recipient_id ELSE consents.user_id END
       LEFT JOIN cards ON cards.user_id = users.id
     WHERE (consents.user_id = $1 OR (consents.recipient_id = $1 AND ${IS_DELIVERED}))
       AND NOT ${IS_MUTUAL}
       AND ($2::bigint IS NULL OR consents.sequence_number < $2)
     ORDER BY consents.sequence_number DESC LIMIT $3`,
    [userId, sequenceNumber, limit],
  );
}

export function countContacts(database, userId) {
  return database.queryOne(
    `SELECT count(*) FILTER (WHERE is_mutual) AS contact_count,
       count(*) FILTER (WHERE NOT is_mutual) AS received_request_count
     FROM (
       SELECT ${IS_MUTUAL} AS is_mutual FROM contact_consents AS consents
       WHERE recipient_id = $1 AND ${IS_DELIVERED}
     ) AS received`,
    [userId],
  );
}
