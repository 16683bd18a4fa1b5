import { createSession, getSuccessBody, joinSession } from '../../support/testSessions.js';
import { HIDDEN_FROM_OTHERS, SIGNED_IN } from '../outcomes.js';
import { SECRET } from '../scenario.js';

/** The owner shares a session with the colleague, whose card is the target. */
async function setUpSharedSession({ owner, colleague }) {
  const session = await createSession(owner);
  for (const user of [owner, colleague]) await joinSession(user, session);
  return { session, userId: colleague.id };
}

async function setUpSessionWithAllCallers(scenario) {
  const { freeUser, otherMember, otherAdmin } = scenario;
  const { session, userId } = await setUpSharedSession(scenario);
  for (const user of [freeUser, otherMember, otherAdmin]) await joinSession(user, session);
  return { userId };
}

async function setUpContactRequest(scenario) {
  const { owner, colleague } = scenario;
  await setUpSharedSession(scenario);
  getSuccessBody(await colleague.put('/me/card').send({ jobTitle: SECRET }));
  getSuccessBody(await colleague.put(`/contacts/${owner.id}`));
}

async function setUpContact(scenario) {
  const { owner, colleague } = scenario;
  await setUpContactRequest(scenario);
  getSuccessBody(await owner.put(`/contacts/${colleague.id}`));
  return { userId: colleague.id };
}

async function setUpOwnCard({ owner }) {
  getSuccessBody(await owner.put('/me/card').send({ jobTitle: SECRET }));
}

export const CONTACT_RULES = [
  { operationId: 'getOwnCard', setUp: setUpOwnCard, expected: SIGNED_IN, returnsSecret: true },
  { operationId: 'saveOwnCard', body: { jobTitle: 'Trainer' }, expected: SIGNED_IN },

  ...['getCard', 'agreeToContactExchange'].flatMap((operationId) => [
    {
      operationId,
      condition: 'in the same session',
      setUp: setUpSessionWithAllCallers,
      expected: SIGNED_IN,
    },
    {
      operationId,
      condition: 'outside the session',
      setUp: setUpSharedSession,
      expected: HIDDEN_FROM_OTHERS,
    },
  ]),

  { operationId: 'listContacts', setUp: setUpContact, expected: SIGNED_IN, returnsSecret: true },
  {
    operationId: 'listContactRequests',
    setUp: setUpContactRequest,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  { operationId: 'countContacts', expected: SIGNED_IN },
  { operationId: 'endContactExchange', setUp: setUpContact, expected: SIGNED_IN },
];
