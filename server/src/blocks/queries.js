/** Returns null when `blockedUserId` names no user. */
export function upsertBlock(database, { userId, blockedUserId, now }) {
  return database.queryOne(
    `INSERT INTO user_blocks (user_id, blocked_user_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2
     ON CONFLICT (user_id, blocked_user_id) DO UPDATE SET created_at = user_blocks.created_at
     RETURNING user_id, blocked_user_id`,
    [userId, blockedUserId, now],
  );
}

/** Returns null when there was no such block. */
export function deleteBlock(database, { userId, blockedUserId }) {
  return database.queryOne(
    `DELETE FROM user_blocks WHERE user_id = $1 AND blocked_user_id = $2
     RETURNING user_id, blocked_user_id`,
    [userId, blockedUserId],
  );
}

/** Returns the newest blocks first. */
export function findBlockedUsers(database, { userId, after: [createdAt, blockedUserId], limit }) {
  return database.query(
    `SELECT blocked_user_id AS user_id, user_blocks.created_at, display_name,
       get_avatar(blocked_user_id) AS avatar
     FROM user_blocks JOIN users ON users.id = blocked_user_id
     WHERE user_blocks.user_id = $1
       AND ($2::timestamptz IS NULL OR (user_blocks.created_at, blocked_user_id) < ($2, $3::uuid))
     ORDER BY user_blocks.created_at DESC, blocked_user_id DESC LIMIT $4`,
    [userId, createdAt, blockedUserId, limit],
  );
}

/** Returns, for each of `userIds`, whom they have blocked and who has blocked them. */
export function findBlockLists(database, userIds) {
  return database.query(
    `SELECT id AS user_id,
       ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = id) AS blocked_user_ids,
       ARRAY(SELECT user_id FROM user_blocks WHERE blocked_user_id = id) AS blocking_user_ids
     FROM unnest($1::uuid[]) AS id`,
    [userIds],
  );
}
