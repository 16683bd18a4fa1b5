import { USER_COLUMNS } from '../users/queries.js';

const SELECT_PROVIDERS = `
  SELECT identity_providers.*,
    (SELECT to_jsonb(organisations) FROM organisations WHERE id = org_id) AS organisation
  FROM identity_providers`;

/** The tables that refer to a user by address. An address is unique for each `keyColumns` value. */
const ADDRESSED_TABLES = [
  { table: 'event_invitations', emailColumn: 'email', keyColumns: 'event_id' },
  { table: 'notifications', emailColumn: 'recipient_email', keyColumns: 'subject_id, kind' },
  { table: 'organisation_invitations', emailColumn: 'email', keyColumns: 'org_id' },
  { table: 'recording_shares', emailColumn: 'email', keyColumns: 'recording_id' },
];

export function findProvider(database, orgId) {
  return database.queryOne(`${SELECT_PROVIDERS} WHERE org_id = $1`, [orgId]);
}

/** `email` must be normalised. A domain does not cover its subdomains. */
export function findProviderByEmail(database, email) {
  return database.queryOne(
    `${SELECT_PROVIDERS} JOIN sso_domains USING (org_id) WHERE domain = split_part($1, '@', 2)`,
    [email],
  );
}

export function insertProvider(database, { orgId, issuer, clientId, encryptedClientSecret }) {
  return database.query(
    `INSERT INTO identity_providers (org_id, issuer, client_id, encrypted_client_secret)
     VALUES ($1, $2, $3, $4)`,
    [orgId, issuer, clientId, encryptedClientSecret],
  );
}

/** Also deletes its domains and its unfinished sign-ins. */
export function deleteProvider(database, orgId) {
  return database.query('DELETE FROM identity_providers WHERE org_id = $1', [orgId]);
}

/** Returns null when another organisation has the domain. */
export function insertDomain(database, orgId, domain) {
  return database.queryOne(
    'INSERT INTO sso_domains (org_id, domain) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING domain',
    [orgId, domain],
  );
}

export function limitDomainTokenExpiry(database, domains, expiresAt) {
  return database.query(
    `UPDATE access_tokens SET expires_at = least(expires_at, $2) FROM users
     WHERE users.id = user_id AND split_part(email, '@', 2) = ANY ($1)`,
    [domains, expiresAt],
  );
}

export function insertAttempt(database, attempt) {
  return database.query(
    `INSERT INTO sso_attempts (
       state_hash, org_id, provider_code_verifier, nonce, app_code_challenge, app_redirect_url, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      attempt.stateHash,
      attempt.orgId,
      attempt.providerCodeVerifier,
      attempt.nonce,
      attempt.appCodeChallenge,
      attempt.appRedirectUrl,
      attempt.expiresAt,
    ],
  );
}

export function consumeAttempt(database, stateHash) {
  return database.queryOne('DELETE FROM sso_attempts WHERE state_hash = $1 RETURNING *', [
    stateHash,
  ]);
}

export function insertCode(
  database,
  { codeHash, orgId, authId, email, appCodeChallenge, expiresAt },
) {
  return database.query(
    `INSERT INTO sso_codes (code_hash, org_id, auth_id, email, app_code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [codeHash, orgId, authId, email, appCodeChallenge, expiresAt],
  );
}

export function consumeCode(database, { codeHash, appCodeChallenge, now }) {
  return database.queryOne(
    `DELETE FROM sso_codes WHERE code_hash = $1 AND app_code_challenge = $2 AND expires_at > $3
     RETURNING org_id, auth_id, email`,
    [codeHash, appCodeChallenge, now],
  );
}

export function deleteUserCodes(database, { authId, email }) {
  return database.query('DELETE FROM sso_codes WHERE auth_id = $1 OR email = $2', [authId, email]);
}

export function deleteExpiredSignIns(database, now) {
  return database.query(
    `WITH expired_attempts AS (DELETE FROM sso_attempts WHERE expires_at <= $1)
     DELETE FROM sso_codes WHERE expires_at <= $1`,
    [now],
  );
}

export function findUserByAuthId(database, authId) {
  return database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE auth_id = $1`, [authId]);
}

export function updateIdentity(database, userId, { authId, email }) {
  return database.query('UPDATE users SET auth_id = $2, email = $3 WHERE id = $1', [
    userId,
    authId,
    email,
  ]);
}

/** Where both addresses have a row, the one of `previousEmail` is kept. */
export async function updateAddressedRows(transaction, previousEmail, email) {
  for (const { table, emailColumn, keyColumns } of ADDRESSED_TABLES) {
    await transaction.query(
      `DELETE FROM ${table} WHERE ${emailColumn} = $2
         AND (${keyColumns}) IN (SELECT ${keyColumns} FROM ${table} WHERE ${emailColumn} = $1)`,
      [previousEmail, email],
    );
    await transaction.query(`UPDATE ${table} SET ${emailColumn} = $2 WHERE ${emailColumn} = $1`, [
      previousEmail,
      email,
    ]);
  }
}
