import { createReadyContent } from '../../support/testContent.js';
import { createStaffedOrganisation } from '../../support/testOrganisations.js';
import { getSuccessBody } from '../../support/testSessions.js';
import { ANY_ADMIN, EVERYONE, HIDDEN_FROM_OTHERS, OWN_ADMIN, SIGNED_IN } from '../outcomes.js';
import { SECRET, createSecretEmail } from '../scenario.js';

function setUpMember({ colleague }) {
  return { userId: colleague.id };
}

async function inviteMember(admin, email) {
  getSuccessBody(
    await admin.post('/organisation/invitations').send({ emails: email, tier: 'plus' }),
  );
  return getSuccessBody(await admin.get('/organisation/invitations')).items[0].id;
}

async function setUpSentInvitation({ owner }) {
  return { invitationId: await inviteMember(owner, createSecretEmail()) };
}

/** The invitation's owner is its recipient, who has no organisation yet. */
async function setUpReceivedInvitation({ server }) {
  const owner = await server.createUser();
  const { admin } = await createStaffedOrganisation(server, { name: `${SECRET} ${owner.id}` });
  return { owner, invitationId: await inviteMember(admin, owner.email) };
}

async function setUpUpgradeRequest({ colleague }) {
  return { requestId: getSuccessBody(await colleague.post('/upgrade-requests')).id };
}

async function setUpDeletionRequest({ colleague }) {
  return { requestId: getSuccessBody(await colleague.post('/deletion-requests')).id };
}

async function setUpStorageUse({ server, colleague }) {
  await createReadyContent(server, colleague);
}

/** An organisation's last admin cannot leave it. */
async function setUpSecondAdmins({ server, owner, otherAdmin }) {
  for (const { orgId } of [owner, otherAdmin]) await server.createUser({ orgId, isOrgAdmin: true });
}

/** A user on the plan's highest tier has nothing to request. */
async function setUpAdminsOnPlus({ owner, otherAdmin }) {
  for (const admin of [owner, otherAdmin]) {
    await admin.patch(`/organisation/members/${admin.id}`).send({ tier: 'plus' }).expect(200);
  }
}

export const ORGANISATION_RULES = [
  { operationId: 'getAdministrationSummary', expected: ANY_ADMIN },
  {
    operationId: 'getAdministrationSummary',
    condition: 'as an operator',
    query: { role: 'operator' },
    expected: { ...ANY_ADMIN, otherAdmin: 'forbidden', owner: 'forbidden' },
  },
  {
    operationId: 'listAuditEntries',
    setUp: setUpSentInvitation,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },
  {
    operationId: 'getOrganisationStorage',
    setUp: setUpStorageUse,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },

  { operationId: 'listOrganisationMembers', expected: ANY_ADMIN, returnsSecret: true },
  {
    operationId: 'updateOrganisationMember',
    setUp: setUpMember,
    body: { tier: 'free' },
    expected: OWN_ADMIN,
  },
  { operationId: 'removeOrganisationMember', setUp: setUpMember, expected: OWN_ADMIN },
  {
    operationId: 'leaveOrganisation',
    setUp: setUpSecondAdmins,
    expected: { ...SIGNED_IN, freeUser: 'not_found' },
  },

  {
    operationId: 'inviteOrganisationMembers',
    body: { emails: 'cy@example.com', tier: 'plus' },
    expected: ANY_ADMIN,
  },
  {
    operationId: 'listSentOrganisationInvitations',
    setUp: setUpSentInvitation,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },
  {
    operationId: 'withdrawOrganisationInvitation',
    setUp: setUpSentInvitation,
    expected: OWN_ADMIN,
  },
  {
    operationId: 'listReceivedOrganisationInvitations',
    setUp: setUpReceivedInvitation,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  {
    operationId: 'acceptOrganisationInvitation',
    setUp: setUpReceivedInvitation,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'declineOrganisationInvitation',
    setUp: setUpReceivedInvitation,
    expected: HIDDEN_FROM_OTHERS,
  },
  { operationId: 'getOrganisationInvitationPage', expected: EVERYONE },

  { operationId: 'requestUpgrade', setUp: setUpAdminsOnPlus, expected: SIGNED_IN },
  {
    operationId: 'listUpgradeRequests',
    setUp: setUpUpgradeRequest,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },
  {
    operationId: 'approveUpgradeRequest',
    setUp: setUpUpgradeRequest,
    body: { tier: 'enterprise' },
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'declineUpgradeRequest',
    setUp: setUpUpgradeRequest,
    expected: HIDDEN_FROM_OTHERS,
  },

  {
    operationId: 'listDeletionRequests',
    setUp: setUpDeletionRequest,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },
  {
    operationId: 'completeDeletionRequest',
    setUp: setUpDeletionRequest,
    expected: HIDDEN_FROM_OTHERS,
  },
];
