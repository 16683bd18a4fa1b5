import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { obtainDeepLink, signInWithSso } from '../sso/ssoFlow.js';
import { startIdentityProvider } from '../support/identityProvider.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { getSuccessBody } from '../support/testSessions.js';
import { requestSignInCode, signInWithCode } from '../support/testSignIn.js';

/** Returns a plus user without an organisation, who has one unused sign-in code. */
export async function createAccount(server, { email, displayName }) {
  const user = await signInWithCode(server, email);
  await requestSignInCode(server, email);
  getSuccessBody(await user.put('/me/avatar').send({ displayName, ...DEFAULT_AVATAR }));
  const request = getSuccessBody(await user.post('/upgrade-requests'));
  const operator = await server.createUser({ isOperator: true });
  getSuccessBody(
    await operator.post(`/upgrade-requests/${request.id}/approve`).send({ tier: 'plus' }),
  );
  return { ...user, displayName };
}

async function inviteUser(admin, { email }) {
  getSuccessBody(
    await admin.post('/organisation/invitations').send({ emails: email, tier: 'plus' }),
  );
}

/** Leaves another organisation's invitation unanswered. */
export async function joinOrganisation({ server, user, admin }) {
  await inviteUser(admin, user);
  const [invitation] = getSuccessBody(await user.get('/me/invitations')).items;
  getSuccessBody(await user.post(`/me/invitations/${invitation.id}/accept`));
  await inviteUser((await createStaffedOrganisation(server)).admin, user);
}

/** Leaves a second code unredeemed. */
export async function signInAtProvider({ server, user, admin }) {
  const provider = await startIdentityProvider(server.context, {
    organisationName: admin.organisation.name,
    domains: [user.email.split('@')[1]],
  });
  try {
    await signInWithSso(server, user.email);
    await obtainDeepLink(server, user.email);
  } finally {
    await provider.stop();
  }
}
