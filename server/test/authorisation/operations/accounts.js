import { randomUUID } from 'node:crypto';
import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { authorize, createCodeVerifier, obtainDeepLink } from '../../sso/ssoFlow.js';
import { startIdentityProvider } from '../../support/identityProvider.js';
import { requestSignInCode, signInWithCode } from '../../support/testSignIn.js';
import { EVERYONE, HIDDEN_FROM_OTHERS, SIGNED_IN } from '../outcomes.js';

function createEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

async function setUpSso({ server, owner, testContext }) {
  const domain = `${owner.orgId}.example`;
  const provider = await startIdentityProvider(server.context, {
    organisationName: owner.organisation.name,
    domains: [domain],
  });
  testContext.after(() => provider.stop());
  return { domain };
}

/** The request revokes the owner's access token, so they sign in again. */
async function setUpOwnDeletionRequest({ server, owner }) {
  await owner.post('/deletion-requests').expect(201);
  return { owner: await signInWithCode(server, owner.email) };
}

export const ACCOUNT_RULES = [
  { operationId: 'getHealth', expected: EVERYONE },
  { operationId: 'getFlags', expected: SIGNED_IN },
  { operationId: 'sendSignInCode', body: () => ({ email: createEmail() }), expected: EVERYONE },
  {
    operationId: 'verifySignInCode',
    body: ({ server }) => requestSignInCode(server, createEmail()),
    expected: EVERYONE,
  },
  {
    operationId: 'startSso',
    setUp: setUpSso,
    body: ({ domain }) => ({ email: createEmail(domain), codeChallenge: createCodeVerifier() }),
    expected: EVERYONE,
  },
  {
    operationId: 'handleSsoCallback',
    setUp: setUpSso,
    query: async ({ server, domain }) => {
      const { callbackPath } = await authorize(server, createEmail(domain));
      return callbackPath.split('?')[1];
    },
    expected: EVERYONE,
  },
  {
    operationId: 'verifySsoCode',
    setUp: setUpSso,
    body: async ({ server, domain }) =>
      (await obtainDeepLink(server, createEmail(domain))).credentials,
    expected: EVERYONE,
  },
  { operationId: 'signOut', expected: SIGNED_IN },
  { operationId: 'getCurrentUser', expected: SIGNED_IN, returnsSecret: true },
  {
    operationId: 'saveAvatar',
    body: { displayName: 'Ana K', ...DEFAULT_AVATAR },
    expected: SIGNED_IN,
  },
  { operationId: 'requestDeletion', expected: SIGNED_IN },
  {
    operationId: 'getOwnDeletionRequest',
    setUp: setUpOwnDeletionRequest,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'cancelDeletionRequest',
    setUp: setUpOwnDeletionRequest,
    expected: HIDDEN_FROM_OTHERS,
  },
];
