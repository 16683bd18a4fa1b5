import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { issueAccessToken } from '../../src/auth/accessTokens.js';
import { findUser, upsertAvatar } from '../../src/users/queries.js';
import { connectSocket } from './testSockets.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export function createOrganisation(
  server,
  { name = `Kestrel ${randomUUID()}`, plan = 'enterprise' } = {},
) {
  return server.context.database.queryOne(
    'INSERT INTO organisations (name, plan) VALUES ($1, $2) RETURNING id, name, plan',
    [name, plan],
  );
}

/** Returns Supertest's methods with the bearer header set, and `connect` for a socket. */
export function createApiClient(serverUrl, token) {
  const createMethod = (method) => (path) =>
    supertest(serverUrl)[method](path).auth(token, { type: 'bearer' });
  return {
    ...Object.fromEntries(HTTP_METHODS.map((method) => [method, createMethod(method)])),
    token,
    connect: (url = serverUrl) => connectSocket(url, token),
  };
}

/** Creates a signed-in user, and returns the User object with an API client's methods. */
export async function createUser(server, attributes = {}) {
  const {
    email = `${randomUUID()}@example.com`,
    avatar = DEFAULT_AVATAR,
    displayName = avatar ? 'Ana K' : '',
    tier = 'free',
    orgId = null,
    isOrgAdmin = false,
    isOperator = false,
  } = attributes;
  const { database } = server.context;
  const { id } = await database.queryOne(
    `INSERT INTO users (email, display_name, tier, org_id, is_org_admin, is_operator)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [email, displayName, tier, orgId, isOrgAdmin, isOperator],
  );
  if (avatar) await upsertAvatar(database, id, { ...DEFAULT_AVATAR, ...avatar });
  const token = await issueAccessToken(server.context, id);
  return { ...(await findUser(database, id)), ...createApiClient(server.url, token) };
}
