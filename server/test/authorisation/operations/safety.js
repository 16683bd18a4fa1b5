import { createReadyContent } from '../../support/testContent.js';
import { blockUser, listTargetReports, sendReport } from '../../support/testSafety.js';
import { ANY_ADMIN, HIDDEN_FROM_OTHERS, OWN_ADMIN, SIGNED_IN } from '../outcomes.js';
import { SECRET } from '../scenario.js';

async function setUpBlock({ server, owner }) {
  const blockedUser = await server.createUser({ displayName: SECRET });
  await blockUser(owner, blockedUser);
  return { userId: blockedUser.id };
}

/** The item is the colleague's, because nobody can report their own. */
function createTargetSetUp(scope) {
  return async ({ server, colleague }) => ({
    targetId: (await createReadyContent(server, colleague, { scope })).id,
  });
}

function getReportBody({ targetId }) {
  return { kind: 'content', targetId, reason: 'spam' };
}

async function setUpReport({ server, owner, colleague, freeUser }) {
  const item = await createReadyContent(server, colleague, { scope: 'public' });
  await sendReport(freeUser, 'content', item.id).expect(204);
  const [report] = await listTargetReports(owner, item.id);
  return { reportId: report.id };
}

async function setUpSuspension({ owner, colleague }) {
  await owner.put(`/suspensions/${colleague.id}`).expect(204);
  return { userId: colleague.id };
}

export const SAFETY_RULES = [
  { operationId: 'listBlockedUsers', setUp: setUpBlock, expected: SIGNED_IN, returnsSecret: true },
  { operationId: 'blockUser', setUp: setUpBlock, expected: SIGNED_IN },
  { operationId: 'unblockUser', setUp: setUpBlock, expected: SIGNED_IN },

  {
    operationId: 'createReport',
    condition: 'a public item',
    setUp: createTargetSetUp('public'),
    body: getReportBody,
    expected: SIGNED_IN,
  },
  {
    operationId: 'createReport',
    condition: 'an org item',
    setUp: createTargetSetUp('org'),
    body: getReportBody,
    expected: HIDDEN_FROM_OTHERS,
  },
  { operationId: 'listReports', setUp: setUpReport, expected: ANY_ADMIN, returnsSecret: true },
  {
    operationId: 'resolveReport',
    setUp: setUpReport,
    body: { action: 'suspend' },
    expected: HIDDEN_FROM_OTHERS,
  },

  {
    operationId: 'listSuspensions',
    setUp: setUpSuspension,
    expected: ANY_ADMIN,
    returnsSecret: true,
  },
  {
    operationId: 'suspendMember',
    setUp: ({ colleague }) => ({ userId: colleague.id }),
    expected: OWN_ADMIN,
  },
  { operationId: 'liftSuspension', setUp: setUpSuspension, expected: HIDDEN_FROM_OTHERS },
];
