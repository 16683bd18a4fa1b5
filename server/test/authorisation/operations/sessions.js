import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { updateFlag } from '../../../src/flags/queries.js';
import { createPublishedLocation } from '../../support/testLocations.js';
import { createSession, getSuccessBody, joinSession } from '../../support/testSessions.js';
import {
  EVERYONE,
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  PAID_TIERS,
  SIGNED_IN,
  addTierGate,
  refuseOthers,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

const NEW_SESSION = {
  title: 'Design review',
  locationId: PLAZA_LOCATION_IDS.central,
  visibility: 'public',
};
const LOCATION_CHANGE = { locationId: PLAZA_LOCATION_IDS.creative };

/** Returns a `setUp` that creates the owner's session and an invite to it. */
function createSessionSetUp(visibility, settings) {
  return async ({ owner }) => {
    const { id: sessionId } = await createSession(owner, {
      title: getTitle(visibility),
      visibility,
      ...settings,
    });
    const { id: inviteId, token } = getSuccessBody(
      await owner.post(`/sessions/${sessionId}/invites`),
    );
    return { sessionId, inviteId, token };
  };
}

const setUpPublicSession = createSessionSetUp('public');
const setUpOrgSession = createSessionSetUp('org');
const setUpPrivateSession = createSessionSetUp('private');

async function setUpOpenSessions({ owner, colleague }) {
  for (const [host, visibility] of [
    [owner, 'private'],
    [colleague, 'org'],
  ]) {
    await joinSession(host, await createSession(host, { title: getTitle(visibility), visibility }));
  }
}

async function setUpParticipant({ owner, colleague }) {
  const session = await createSession(owner);
  await joinSession(colleague, session);
  return { sessionId: session.id, userId: colleague.id };
}

async function setUpBan(scenario) {
  const { sessionId, userId } = await setUpParticipant(scenario);
  getSuccessBody(await scenario.owner.post(`/sessions/${sessionId}/bans`).send({ userId }));
  return { sessionId, userId };
}

async function setUpOrgLocation({ owner }) {
  return { locationId: (await createPublishedLocation(owner, { scope: 'org' })).id };
}

async function setUpApartmentFlag({ server }) {
  await updateFlag(server.context.database, 'apartment', true);
}

function getInviteBody({ token }) {
  return { inviteToken: token };
}

export const SESSION_RULES = [
  {
    operationId: 'listLiveSessions',
    setUp: setUpOpenSessions,
    query: { limit: 100 },
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  {
    operationId: 'listUserSessions',
    setUp: setUpOpenSessions,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  { operationId: 'createSession', body: NEW_SESSION, expected: PAID_TIERS },
  {
    operationId: 'createSession',
    condition: 'at an org location',
    setUp: setUpOrgLocation,
    body: ({ locationId }) => ({ ...NEW_SESSION, locationId }),
    expected: addTierGate(HIDDEN_FROM_OTHERS),
  },
  { operationId: 'joinApartment', setUp: setUpApartmentFlag, expected: PAID_TIERS },

  {
    operationId: 'getSession',
    condition: 'public',
    setUp: setUpPublicSession,
    expected: SIGNED_IN,
  },
  {
    operationId: 'getSession',
    condition: 'org',
    setUp: setUpOrgSession,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'getSession',
    condition: 'private',
    setUp: setUpPrivateSession,
    expected: HIDDEN_FROM_OTHERS,
  },

  {
    operationId: 'joinSession',
    condition: 'public',
    setUp: setUpPublicSession,
    expected: SIGNED_IN,
  },
  {
    operationId: 'joinSession',
    condition: 'private',
    setUp: setUpPrivateSession,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'joinSession',
    condition: 'private, with an invite',
    setUp: createSessionSetUp('private', { title: 'Client briefing' }),
    body: getInviteBody,
    expected: SIGNED_IN,
  },
  {
    operationId: 'joinSession',
    condition: 'org, with an invite',
    setUp: setUpOrgSession,
    body: getInviteBody,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'joinSession',
    condition: 'a wrong password, with an invite',
    setUp: createSessionSetUp('password', { password: 'teal42' }),
    body: ({ token }) => ({ inviteToken: token, password: 'teal43' }),
    expected: refuseOthers('wrong_password'),
  },

  {
    operationId: 'updateSession',
    condition: 'a setting',
    setUp: createSessionSetUp('public', { allowNonHostLocation: true }),
    body: { maxParticipants: 10 },
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'updateSession',
    condition: 'the location',
    setUp: setUpPublicSession,
    body: LOCATION_CHANGE,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'updateSession',
    condition: 'the location, with allowNonHostLocation, by a non-participant',
    setUp: createSessionSetUp('public', { allowNonHostLocation: true }),
    body: LOCATION_CHANGE,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'endSession',
    condition: 'public',
    setUp: setUpPublicSession,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    operationId: 'endSession',
    condition: 'org',
    setUp: setUpOrgSession,
    expected: HIDDEN_FROM_OTHERS,
  },

  { operationId: 'createInvite', setUp: setUpPublicSession, expected: FORBIDDEN_TO_OTHERS },
  { operationId: 'listInvites', setUp: setUpPublicSession, expected: FORBIDDEN_TO_OTHERS },
  { operationId: 'revokeInvite', setUp: setUpPublicSession, expected: FORBIDDEN_TO_OTHERS },
  {
    operationId: 'resolveInvite',
    condition: 'public',
    setUp: setUpPublicSession,
    expected: SIGNED_IN,
  },
  {
    operationId: 'resolveInvite',
    condition: 'org',
    setUp: setUpOrgSession,
    expected: HIDDEN_FROM_OTHERS,
  },
  { operationId: 'getInvitePage', setUp: setUpOrgSession, expected: EVERYONE },

  {
    operationId: 'banUser',
    setUp: setUpParticipant,
    body: ({ userId }) => ({ userId }),
    expected: FORBIDDEN_TO_OTHERS,
  },
  { operationId: 'listBans', setUp: setUpBan, expected: FORBIDDEN_TO_OTHERS },
  { operationId: 'unbanUser', setUp: setUpBan, expected: FORBIDDEN_TO_OTHERS },
];
