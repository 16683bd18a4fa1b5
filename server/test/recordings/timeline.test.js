import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { createPositionTable, writePose } from '#protocol/positions.js';
import { createRegistry } from '../../src/recordings/capture/registry.js';
import { createSegmentCapture } from '../../src/recordings/capture/segmentCapture.js';
import { eraseFromChunk } from '../../src/recordings/erasure/filters.js';
import { createChunkBuilder } from '../../src/recordings/processing/chunkBuilder.js';
import { eraseNames } from '../../src/users/eraseNames.js';

const USER_IDS = ['ana', 'ben', 'cat', 'dan'];
const STEP_MS = 2000;
const ERASED_PERSON = { personIndex: 0, profiles: [] };

const actionsArbitrary = fastCheck.array(
  fastCheck.record({
    type: fastCheck.constantFrom('join', 'join', 'leave', 'move', 'chat', 'speak', 'react'),
    userId: fastCheck.constantFrom(...USER_IDS),
    x: fastCheck.integer({ min: -200, max: 200 }).map((centimeters) => centimeters / 100),
  }),
  { minLength: 20, maxLength: 80 },
);

/** Drops impossible actions, and gives each joiner the lowest free participant index. */
function assignParticipantIndexes(actions) {
  const userIdsByIndex = USER_IDS.map(() => null);
  return actions.map((action) => {
    const isPresent = userIdsByIndex.includes(action.userId);
    if (isPresent === (action.type === 'join')) return null;
    const participantIndex = userIdsByIndex.indexOf(isPresent ? action.userId : null);
    userIdsByIndex[participantIndex] = action.type === 'leave' ? null : action.userId;
    return { ...action, participantIndex };
  });
}

/** Changes `liveSession` and calls `broadcast` in the order that the server does. */
function applyAction(liveSession, broadcast, action) {
  const { participants, broadcastPositions, voice } = liveSession;
  const { type, userId, participantIndex, x = 0, tableRegionId = null } = action;
  const isSpeaking = voice.speakingIndexes.includes(participantIndex);
  if (type === 'join' || type === 'move') {
    const state = { participantIndex, userId, tableRegionId };
    participants.set(userId, { state });
    writePose(broadcastPositions, participantIndex, { x, y: 0, z: 1, yaw: x });
    broadcast('positions');
    broadcast('participants', { updated: [state], removedIndexes: [] });
  }
  if (type === 'speak' || (type === 'leave' && isSpeaking)) {
    voice.speakingIndexes = isSpeaking
      ? voice.speakingIndexes.filter((index) => index !== participantIndex)
      : [...voice.speakingIndexes, participantIndex];
    broadcast('voice:speaking', { speakingIndexes: voice.speakingIndexes });
  }
  if (type === 'leave') {
    participants.delete(userId);
    broadcast('participants', { updated: [], removedIndexes: [participantIndex] });
  }
  if (type === 'chat') broadcast('chat:message', { senderId: userId, text: String(x) });
  if (type === 'react') broadcast('reaction', { participantIndex, reactionId: 'wave' });
}

/** Records one action in each step. A null action is a step in which nothing happens. */
async function recordActions(actions) {
  const liveSession = {
    location: {},
    participants: new Map(),
    broadcastPositions: createPositionTable(),
    voice: { speakingIndexes: [] },
  };
  const registry = { ...createRegistry(), addMessage: () => 0 };
  USER_IDS.forEach(registry.addPerson);
  const segments = [];
  let elapsedMs = 0;
  const capture = createSegmentCapture({
    liveSession,
    registry,
    getElapsedMs: () => elapsedMs,
    getPresentingState: () => ({ placedObjects: [], streams: [] }),
    onSegment: (segment) => segments.push(segment),
  });
  for (const action of actions) {
    if (action) applyAction(liveSession, capture.handleBroadcast, action);
    elapsedMs += STEP_MS;
    capture.handleTick();
  }
  capture.closeSegment();

  const chunks = [];
  const chunkBuilder = createChunkBuilder(async (chunk) => chunks.push(chunk));
  for (const segment of segments) await chunkBuilder.addSegment(segment);
  await chunkBuilder.closeChunk();
  return chunks;
}

async function findIntervals(actions) {
  const chunks = await recordActions(
    actions.map((action) => action && { userId: 'ben', participantIndex: 0, ...action }),
  );
  return chunks.map(({ speakingIntervals }) => speakingIntervals);
}

test('erasing a person gives the chunks of the same session without their actions', async () => {
  await fastCheck.assert(
    fastCheck.asyncProperty(actionsArbitrary.map(assignParticipantIndexes), async (actions) => {
      const otherActions = actions.map((action) =>
        action?.userId === USER_IDS[0] ? null : action,
      );

      const chunks = await recordActions(actions);

      assert.deepEqual(
        chunks.map((chunk) => eraseFromChunk(chunk, ERASED_PERSON)),
        await recordActions(otherActions),
      );
    }),
    { seed: 1 },
  );
});

test('erasing a person twice equals erasing them once', async () => {
  await fastCheck.assert(
    fastCheck.asyncProperty(actionsArbitrary.map(assignParticipantIndexes), async (actions) => {
      const erasedChunk = eraseFromChunk((await recordActions(actions))[0], ERASED_PERSON);

      assert.deepEqual(eraseFromChunk(erasedChunk, ERASED_PERSON), erasedChunk);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a speaking interval is split at a chunk boundary', async () => {
  const actions = [{ type: 'join' }, { type: 'speak' }, ...Array(18).fill(null), { type: 'speak' }];

  assert.deepEqual(await findIntervals(actions), [
    [{ personIndex: 1, startMs: 2000, endMs: 32_000 }],
    [{ personIndex: 1, startMs: 32_000, endMs: 40_000 }],
  ]);
});

test('a speaking interval ends when the speaker reaches a table', async () => {
  const actions = [{ type: 'join' }, { type: 'speak' }, { type: 'move', tableRegionId: 'table1' }];

  assert.deepEqual(await findIntervals(actions), [
    [{ personIndex: 1, startMs: 2000, endMs: 4000 }],
  ]);
});

for (const [displayName, text, expectedText] of [
  ['Al', 'Ask AL about the hall', 'Ask […] about the hall'],
  ['J. (QA)', 'Thanks J. (QA), and JX QA', 'Thanks […], and JX QA'],
  ['王伟', '请王伟发言', '请[…]发言'],
  ['', 'Design review', 'Design review'],
]) {
  test(`eraseNames converts "${text}" to "${expectedText}" for the name "${displayName}"`, () => {
    assert.equal(eraseNames(text, { profiles: [{ displayName }] }), expectedText);
  });
}
