/** Selects the API's User object from `users`. */
export const USER_COLUMNS = `
  users.id, users.auth_id, users.email, users.display_name, users.org_id, users.tier,
  users.is_org_admin, users.is_operator, users.is_suspended, users.is_deletion_pending,
  users.created_at,
  (SELECT get_avatar(user_id) || jsonb_build_object('id', id, 'userId', user_id)
   FROM avatars WHERE user_id = users.id) AS avatar,
  (SELECT jsonb_build_object('id', id, 'name', name, 'plan', plan)
   FROM organisations WHERE id = users.org_id) AS organisation`;

export function findUser(database, userId) {
  return database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserByEmail(database, email) {
  return database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

/** Returns the user with this normalised address, after creating a free user if there is none. */
export function upsertUser(database, email) {
  return database.queryOne(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email],
  );
}

export function updateDisplayName(database, userId, displayName) {
  return database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export function upsertAvatar(database, userId, avatar) {
  return database.query(
    `INSERT INTO avatars (user_id, body_preset, skin_tone, hair_color, outfit_id, outfit_color)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE
       SET body_preset = $2, skin_tone = $3, hair_color = $4, outfit_id = $5, outfit_color = $6`,
    [
      userId,
      avatar.bodyPreset,
      avatar.skinTone,
      avatar.hairColor,
      avatar.outfitId,
      avatar.outfitColor,
    ],
  );
}
