/** Selects what `formatCard` needs from `users`. $1 is the viewer's id. */
export const CARD_COLUMNS = `
  users.id AS user_id, users.display_name, users.email, get_avatar(users.id) AS avatar,
  cards.job_title, cards.company, cards.phone, cards.website,
  (SELECT name FROM organisations WHERE id = users.org_id) AS org_name,
  EXISTS (SELECT FROM contact_consents WHERE user_id = $1 AND recipient_id = users.id)
    AS has_viewer_consent,
  EXISTS (SELECT FROM contact_consents WHERE user_id = users.id AND recipient_id = $1)
    AND NOT is_blocked_between(users.id, $1) AS has_owner_consent`;

export function findCard(database, viewerId, userId) {
  return database.queryOne(
    `SELECT ${CARD_COLUMNS},
       EXISTS (
         SELECT FROM participants AS viewer JOIN participants AS owner USING (session_id)
         WHERE viewer.user_id = $1 AND viewer.node_id IS NOT NULL
           AND owner.user_id = $2 AND owner.joined_at IS NOT NULL) AS is_in_same_session
     FROM users LEFT JOIN cards ON cards.user_id = users.id WHERE users.id = $2`,
    [viewerId, userId],
  );
}

export function findCardFields(database, userId) {
  return database.queryOne(
    'SELECT job_title, company, phone, website FROM cards WHERE user_id = $1',
    [userId],
  );
}

export function upsertCardFields(database, userId, { jobTitle, company, phone, website }) {
  return database.queryOne(
    `INSERT INTO cards (user_id, job_title, company, phone, website) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET job_title = $2, company = $3, phone = $4, website = $5
     RETURNING job_title, company, phone, website`,
    [userId, jobTitle, company, phone, website],
  );
}
