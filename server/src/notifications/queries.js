/** Returns the ids of the recipients who have an account. */
export function upsertNotifications(database, notification, now) {
  const { userIds = [], emails = [], kind, subjectId, title, message, path } = notification;
  return database.query(
    `WITH saved AS (
       INSERT INTO notifications (recipient_email, kind, subject_id, title, message, path, created_at)
       SELECT email, $3, $4, $5, $6, $7, $8
       FROM (SELECT email FROM users WHERE id = ANY ($1) UNION SELECT unnest($2::text[])) recipients
       ON CONFLICT (subject_id, recipient_email, kind) DO UPDATE
         SET title = $5, message = $6, path = $7, created_at = $8, is_read = false
       RETURNING recipient_email)
     SELECT id FROM users WHERE email IN (SELECT recipient_email FROM saved)`,
    [userIds, emails, kind, subjectId, title, message, path, now],
  );
}

/** Returns the ids of the recipients who have an account. */
export function deleteSubjectNotifications(database, { subjectId, emails = null, kind = null }) {
  return database.query(
    `WITH deleted AS (
       DELETE FROM notifications
       WHERE subject_id = $1 AND ($2::text[] IS NULL OR recipient_email = ANY ($2))
         AND ($3::text IS NULL OR kind = $3)
       RETURNING recipient_email)
     SELECT id FROM users WHERE email IN (SELECT recipient_email FROM deleted)`,
    [subjectId, emails, kind],
  );
}

export function updateNotificationTitles(database, subjectId, title) {
  return database.query('UPDATE notifications SET title = $2 WHERE subject_id = $1', [
    subjectId,
    title,
  ]);
}

export function findNotifications(database, email, { after: [createdAt, id], limit }) {
  return database.query(
    `SELECT id, kind, subject_id, title, message, path, is_read, created_at FROM notifications
     WHERE recipient_email = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [email, createdAt, id, limit],
  );
}

export function countUnreadNotifications(database, email) {
  return database.queryOne(
    'SELECT count(*) AS unread_count FROM notifications WHERE recipient_email = $1 AND NOT is_read',
    [email],
  );
}

/** A null `notificationIds` selects all of the recipient's notifications. */
export function markNotificationsRead(database, email, notificationIds) {
  return database.query(
    `UPDATE notifications SET is_read = true
     WHERE recipient_email = $1 AND NOT is_read AND ($2::uuid[] IS NULL OR id = ANY ($2))`,
    [email, notificationIds],
  );
}

export function deleteReceivedNotifications(database, email) {
  return database.query('DELETE FROM notifications WHERE recipient_email = $1', [email]);
}

export function deleteOldNotifications(database, creationCutoff) {
  return database.query('DELETE FROM notifications WHERE created_at <= $1', [creationCutoff]);
}
