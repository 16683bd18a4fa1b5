import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { GESTURE_RATE_LIMIT } from '#protocol/facilitation.js';
import { createWalkableArea } from '#protocol/walkableArea.js';
import {
  isOnStage,
  listAudienceSeats,
  listGatheringPoses,
  listOverflowPoses,
} from '../../src/audience/arrangements.js';
import { MOVE_RATE_LIMIT } from '../../src/audience/register.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { raiseHand, sendEvent } from '../support/testFacilitation.js';
import {
  disconnectParticipant,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.z - from.z);
const getHandTime = (viewer, { user }) => viewer.findParticipant(user.id).handRaisedAt;
const joinNewUser = async (session) => joinSession(await server.createUser(), session);

describe('reactions', () => {
  test('reach the others in a hostless session', async () => {
    const sender = await joinLocation(await server.createUser());
    const receiver = await joinLocation(await server.createUser());

    await sendEvent(sender, 'reaction:send', { reactionId: 'wave' });

    assert.deepEqual(await receiver.waitForEvent('reaction'), {
      participantIndex: sender.snapshot.participantIndex,
      reactionId: 'wave',
    });
  });

  test('refuses an unknown reactionId', async () => {
    const { nonHost } = await startHostedSession(server);

    const { error } = await nonHost.request('reaction:send', { reactionId: 'backflip' });

    assert.equal(error, 'invalid_request');
  });

  test('refuses a socket that is in no session', async () => {
    const connection = await (await server.createUser()).connect();

    const { error } = await connection.request('reaction:send', { reactionId: 'wave' });

    assert.equal(error, 'forbidden');
  });

  test('refuses the reaction after the rate limit', async () => {
    const { nonHost } = await startHostedSession(server);

    const results = await Promise.all(
      Array.from({ length: GESTURE_RATE_LIMIT.limit + 1 }, () =>
        nonHost.request('reaction:send', { reactionId: 'clap' }),
      ),
    );

    assert.deepEqual(results.map(({ error }) => error).filter(Boolean), ['rate_limited']);
  });
});

describe('raised hands', () => {
  test("are in order of arrival in a late joiner's snapshot, even within one millisecond", async () => {
    const { session, nonHost: second } = await startHostedSession(server);
    const first = await joinNewUser(session);
    await raiseHand(first);
    await raiseHand(second);

    const lateJoiner = await joinNewUser(session);

    assert.ok(getHandTime(lateJoiner, first) < getHandTime(lateJoiner, second));
  });

  test('raising a raised hand keeps its time', async () => {
    const { nonHost } = await startHostedSession(server);
    await raiseHand(nonHost);
    const expectedTime = getHandTime(nonHost, nonHost);

    await raiseHand(nonHost);

    assert.equal(getHandTime(nonHost, nonHost), expectedTime);
  });

  test('a resumed connection keeps its time', async () => {
    const { session, nonHost } = await startHostedSession(server);
    await raiseHand(nonHost);
    await disconnectParticipant(server, nonHost);

    const resumed = await joinSession(nonHost.user, session);

    assert.equal(getHandTime(resumed, resumed), server.clock.now().toISOString());
  });

  test('leaving lowers the hand', async () => {
    const { session, nonHost } = await startHostedSession(server);
    await raiseHand(nonHost);
    await nonHost.leave();

    const rejoined = await joinSession(nonHost.user, session);

    assert.ok(!getHandTime(rejoined, rejoined));
  });

  test('hand:invite grants speaker and lowers the hand', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await raiseHand(nonHost);

    await sendEvent(host, 'hand:invite', { userId: nonHost.user.id });

    assert.partialDeepStrictEqual(host.findParticipant(nonHost.user.id), {
      role: 'speaker',
      handRaisedAt: null,
    });
  });

  test('hand:invite does not demote a co-host', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await sendEvent(host, 'role:set', { userId: nonHost.user.id, role: 'coHost' });

    await sendEvent(host, 'hand:invite', { userId: nonHost.user.id });

    assert.equal(host.findParticipant(nonHost.user.id).role, 'coHost');
  });

  test('hand:lower without a userId lowers every hand', async () => {
    const { session, host, nonHost } = await startHostedSession(server);
    await raiseHand(nonHost);
    await raiseHand(await joinNewUser(session));

    await sendEvent(host, 'hand:lower');

    assert.ok(host.getParticipants().every(({ handRaisedAt }) => !handRaisedAt));
  });
});

for (const eventName of ['hand:invite', 'hand:lower', 'audience:gather', 'audience:seat']) {
  test(`refuses ${eventName} from a non-host`, async () => {
    const { nonHost } = await startHostedSession(server);

    const { error } = await nonHost.request(eventName, { userId: nonHost.user.id });

    assert.equal(error, 'forbidden');
  });
}

describe('audience:gather', () => {
  test('teleports a participant next to the host', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await host.moveTo(host.snapshot.layout.stage);

    await sendEvent(host, 'audience:gather');

    assert.ok(getDistance(await nonHost.waitForEvent('teleport'), host.getPose()) < 6);
  });

  test('is refused after the rate limit', async () => {
    const { host } = await startHostedSession(server);

    const results = await Promise.all(
      Array.from({ length: MOVE_RATE_LIMIT.limit + 1 }, () => host.request('audience:gather')),
    );

    assert.equal(results.at(-1).error, 'rate_limited');
  });

  test('releases the seat of a seated participant', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await sendEvent(host, 'audience:seat');

    await sendEvent(host, 'audience:gather');

    assert.equal(host.findParticipant(nonHost.user.id).seatId, null);
  });
});

describe('audience:seat', () => {
  test('gives the best seats to the non-hosts in one broadcast', async () => {
    const { session, host } = await startHostedSession(server);
    await joinNewUser(session);
    await waitUntil(() => host.getParticipants().length === 3);
    const [firstSeat, secondSeat] = listAudienceSeats(host.snapshot.layout);

    await sendEvent(host, 'audience:seat');

    const { updated } = host.getEvents('participants').at(-1);
    assert.deepEqual(
      updated.map(({ seatId }) => seatId),
      [firstSeat.id, secondSeat.id],
    );
  });

  test('leaves someone in the audience seat that they chose', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const seat = listAudienceSeats(host.snapshot.layout).at(-1);
    await sendEvent(nonHost, 'seat:set', { seatId: seat.id });

    await sendEvent(host, 'audience:seat');

    assert.equal(host.findParticipant(nonHost.user.id).seatId, seat.id);
  });

  test("skips the host's seat", async () => {
    const { host, nonHost } = await startHostedSession(server);
    const [firstSeat, secondSeat] = listAudienceSeats(host.snapshot.layout);
    await sendEvent(host, 'seat:set', { seatId: firstSeat.id });

    await sendEvent(host, 'audience:seat');

    assert.equal(host.findParticipant(nonHost.user.id).seatId, secondSeat.id);
  });
});

describe('listAudienceSeats', () => {
  const { layout } = server.context.scenes.get('enterprise');
  const { stage } = layout;
  const frontSeat = { id: 'front', x: stage.x, y: 0, z: stage.z + 7, yaw: Math.PI };
  const OMITTED_SEATS = {
    'on the stage': { ...frontSeat, y: stage.y, z: stage.z + 0.5 },
    'behind the stage': { ...frontSeat, z: stage.z - 7, yaw: 0 },
    'that faces away': { ...frontSeat, yaw: 0 },
    'far behind the last row': { ...frontSeat, z: stage.z + 20 },
  };

  for (const [description, seat] of Object.entries(OMITTED_SEATS)) {
    test(`omits a seat ${description}`, () => {
      assert.deepEqual(listAudienceSeats({ ...layout, seats: [seat, frontSeat] }), [frontSeat]);
    });
  }
});

for (const [sceneId, { layout }] of server.context.scenes) {
  test(`standing poses in ${sceneId} are walkable and off the stage`, () => {
    const { findStandingHeight } = createWalkableArea(layout);

    const poses = [
      ...listGatheringPoses(layout, layout.stage, 99),
      ...listOverflowPoses(layout, listAudienceSeats(layout), 40),
    ];

    assert.deepEqual(
      poses.filter(
        (pose) => findStandingHeight(pose.x, pose.z) !== pose.y || isOnStage(layout, pose),
      ),
      [],
    );
  });
}
