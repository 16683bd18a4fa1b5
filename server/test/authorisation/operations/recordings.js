import { joinEvent, scheduleEvent } from '../../support/testEvents.js';
import { recordSession } from '../../support/testRecordings.js';
import { createSession, getSuccessBody, joinSession } from '../../support/testSessions.js';
import { EVERYONE, FORBIDDEN_TO_OTHERS, HIDDEN_FROM_OTHERS, SIGNED_IN } from '../outcomes.js';
import { createSecretEmail, getTitle } from '../scenario.js';

/** Returns a `setUp` that creates the owner's ready recording, shared with the colleague. */
function createRecordingSetUp(scope) {
  return async ({ owner, colleague }) => {
    const host = await joinSession(owner, await createSession(owner, { visibility: 'private' }));
    const { id: recordingId } = await recordSession(host);
    const path = `/recordings/${recordingId}`;
    getSuccessBody(await owner.post(`${path}/shares`).send({ emails: colleague.email }));
    getSuccessBody(await owner.patch(path).send({ title: getTitle(scope), scope }));
    const [share] = getSuccessBody(await owner.get(`${path}/shares`)).items;
    return { recordingId, shareId: share.id, chunkIndex: 0 };
  };
}

const setUpPublicRecording = createRecordingSetUp('public');
const setUpOrgRecording = createRecordingSetUp('org');
const setUpPrivateRecording = createRecordingSetUp('private');

async function setUpNonPublicRecordings(scenario) {
  await setUpOrgRecording(scenario);
  await setUpPrivateRecording(scenario);
}

async function setUpOrgRecordingSharedWithOthers(scenario) {
  const { owner, freeUser, otherMember, otherAdmin } = scenario;
  const { recordingId } = await setUpPrivateRecording(scenario);
  const emails = [freeUser, otherMember, otherAdmin].map(({ email }) => email).join(' ');
  getSuccessBody(await owner.post(`/recordings/${recordingId}/shares`).send({ emails }));
  getSuccessBody(await owner.patch(`/recordings/${recordingId}`).send({ scope: 'org' }));
  return { recordingId };
}

async function setUpEventRecording({ server, owner, colleague }) {
  const { event } = await scheduleEvent(server, { host: owner, startOffsetMs: 0 });
  await joinEvent(colleague, event);
  const { id: recordingId } = await recordSession(await joinEvent(owner, event));
  getSuccessBody(
    await owner.patch(`/recordings/${recordingId}`).send({ title: getTitle('private') }),
  );
  return { eventId: event.id, recordingId };
}

const HOST_OPERATIONS = [
  { operationId: 'updateRecording', body: { title: 'Renamed' } },
  { operationId: 'deleteRecording' },
  { operationId: 'listRecordingShares', returnsSecret: true },
  { operationId: 'shareRecording', body: () => ({ emails: createSecretEmail() }) },
  { operationId: 'revokeRecordingShare' },
];

export const RECORDING_RULES = [
  {
    operationId: 'listRecordings',
    setUp: setUpNonPublicRecordings,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  {
    operationId: 'listRecordings',
    condition: 'org, shared with outsiders',
    setUp: setUpOrgRecordingSharedWithOthers,
    query: { source: 'received' },
    expected: SIGNED_IN,
  },
  { operationId: 'getRecordingPage', setUp: setUpOrgRecording, expected: EVERYONE },

  ...['getRecording', 'getRecordingManifest', 'getRecordingChunk'].flatMap((operationId) => [
    { operationId, condition: 'public', setUp: setUpPublicRecording, expected: SIGNED_IN },
    { operationId, condition: 'org', setUp: setUpOrgRecording, expected: HIDDEN_FROM_OTHERS },
    {
      operationId,
      condition: 'private',
      setUp: setUpPrivateRecording,
      expected: HIDDEN_FROM_OTHERS,
    },
  ]),
  {
    operationId: 'getRecording',
    condition: 'org, shared with outsiders',
    setUp: setUpOrgRecordingSharedWithOthers,
    expected: HIDDEN_FROM_OTHERS,
  },

  ...HOST_OPERATIONS.map((operation) => ({
    ...operation,
    setUp: setUpPublicRecording,
    expected: FORBIDDEN_TO_OTHERS,
  })),
  {
    operationId: 'retryRecording',
    setUp: setUpPrivateRecording,
    // The owner passes the access check, and is told that the recording has not failed.
    expected: { ...HIDDEN_FROM_OTHERS, owner: 'conflict' },
  },

  {
    operationId: 'listEventRecordings',
    setUp: setUpEventRecording,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  {
    operationId: 'shareRecordingWithAttendees',
    setUp: setUpEventRecording,
    body: {},
    expected: FORBIDDEN_TO_OTHERS,
  },
];
