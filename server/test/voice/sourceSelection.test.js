import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { FULL_VOLUME_DISTANCE, getVoiceVolume } from '#protocol/voice.js';
import { selectSources } from '../../src/voice/sourceSelection.js';

function buildPeer(
  userId,
  { x = 0, isSpeaking = true, blockedUserIds = [], sources = [], ...state } = {},
) {
  return {
    isSpeaking,
    sources: Object.assign([null, null, null, null], sources),
    participant: {
      pose: { x, y: 0, z: 0 },
      state: { userId, role: 'participant', tableRegionId: null, ...state },
      voiceBlockedUserIds: new Set(blockedUserIds),
    },
  };
}

/** Each peer's user id is its distance from the origin. */
function buildPeersAt(distances, options) {
  return distances.map((x) => buildPeer(x, { x, ...options }));
}

function selectUserIds(listener, peers) {
  return selectSources(listener, peers)
    .filter(Boolean)
    .map((peer) => peer.participant.state.userId);
}

test('selects the four nearest people talking', () => {
  assert.deepEqual(
    selectUserIds(buildPeer('listener'), buildPeersAt([9, 1, 7, 3, 5])),
    [1, 3, 5, 7],
  );
});

test('never selects the listener', () => {
  const listener = buildPeer('listener');

  assert.deepEqual(selectUserIds(listener, [listener]), []);
});

for (const role of ['speaker', 'coHost', 'host']) {
  test(`selects a distant ${role} before the people nearby`, () => {
    const peers = [...buildPeersAt([1, 2, 3, 4]), buildPeer(role, { x: 90, role })];

    assert.deepEqual(selectUserIds(buildPeer('listener'), peers), [role, 1, 2, 3]);
  });
}

test('selects a person talking before four silent speakers', () => {
  const silentSpeakers = buildPeersAt([1, 2, 3, 4], { role: 'speaker', isSpeaking: false });

  const userIds = selectUserIds(buildPeer('listener'), [
    ...silentSpeakers,
    buildPeer('talker', { x: 9 }),
  ]);

  assert.deepEqual(userIds, ['talker', 1, 2, 3]);
});

test('replaces only the track of the source that is no longer selected', () => {
  const sources = buildPeersAt([5, 9, 3, 4]);

  const userIds = selectUserIds(buildPeer('listener', { sources }), [
    ...buildPeersAt([1]),
    ...sources,
  ]);

  assert.deepEqual(userIds, [5, 1, 3, 4]);
});

test('keeps a source against one that is only slightly nearer', () => {
  const sources = buildPeersAt([1, 2, 3, 9]);

  const userIds = selectUserIds(buildPeer('listener', { sources }), [
    ...buildPeersAt([8.5]),
    ...sources,
  ]);

  assert.deepEqual(userIds, [1, 2, 3, 9]);
});

test('selects only the same table and speakers for a listener at a table', () => {
  const peers = [
    buildPeer('sameTable', { tableRegionId: 'table1' }),
    buildPeer('otherTable', { tableRegionId: 'table2' }),
    buildPeer('noTable'),
    buildPeer('speaker', { role: 'speaker' }),
  ];

  const userIds = selectUserIds(buildPeer('listener', { tableRegionId: 'table1' }), peers);

  assert.deepEqual(userIds, ['speaker', 'sameTable']);
});

test('does not select a host at a table for a listener outside it', () => {
  const host = buildPeer('host', { role: 'host', tableRegionId: 'table1' });

  assert.deepEqual(selectUserIds(buildPeer('listener'), [host]), []);
});

test('does not select a speaker whom the listener blocks', () => {
  const listener = buildPeer('listener', { blockedUserIds: ['speaker'] });

  assert.deepEqual(selectUserIds(listener, [buildPeer('speaker', { role: 'speaker' })]), []);
});

test('does not select a person who blocks the listener', () => {
  const talker = buildPeer('talker', { blockedUserIds: ['listener'] });

  assert.deepEqual(selectUserIds(buildPeer('listener'), [talker]), []);
});

test('gives a volume that is 1 nearby, is never negative and never rises with distance', () => {
  const { state } = buildPeer('talker').participant;
  const distanceArbitrary = fastCheck.double({ min: 0, max: 40, noNaN: true });

  fastCheck.assert(
    fastCheck.property(distanceArbitrary, distanceArbitrary, (distance, extraDistance) => {
      const nearVolume = getVoiceVolume(state, state, distance);
      const farVolume = getVoiceVolume(state, state, distance + extraDistance);
      assert.ok(farVolume >= 0 && farVolume <= nearVolume);
      assert.ok(distance > FULL_VOLUME_DISTANCE ? nearVolume <= 1 : nearVolume === 1);
    }),
    { seed: 1 },
  );
});
