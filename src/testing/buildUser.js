import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';

/** Returns a `GET /me` record of a free user with an avatar. */
export function buildUser(overrides) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    authId: 'email:ana@example.com',
    email: 'ana@example.com',
    displayName: 'Ana K',
    orgId: null,
    organisation: null,
    tier: 'free',
    isOrgAdmin: false,
    isOperator: false,
    isSuspended: false,
    isDeletionPending: false,
    createdAt: '2027-01-01T09:00:00.000Z',
    avatar: DEFAULT_AVATAR,
    ...overrides,
  };
}
