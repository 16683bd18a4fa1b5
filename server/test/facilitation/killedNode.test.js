import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '#protocol/limits.js';
import { listAttendees } from '../../src/attendance/service.js';
import { findEvent } from '../../src/events/queries.js';
import { createTestCluster } from '../support/testCluster.js';
import { joinEvent, scheduleEvent } from '../support/testEvents.js';

const cluster = await createTestCluster();
after(() => cluster.stop());

/** Moves the stored times back, so that the test does not wait. */
function backdateIntervals({ joinedMinuteCount, lastSeenMinuteCount }) {
  return cluster.database.query(
    `UPDATE attendance_intervals SET joined_at = joined_at - make_interval(mins => $1),
       last_seen_at = last_seen_at - make_interval(mins => $2)`,
    [joinedMinuteCount, lastSeenMinuteCount],
  );
}

test('attendance keeps the time before a node was killed, and omits the outage', async () => {
  const killedNode = await cluster.startNode();
  const { event } = await scheduleEvent(killedNode, { startOffsetMs: -HOUR_MS });
  const user = await killedNode.createUser();
  await joinEvent(user, event);
  await killedNode.stop('SIGKILL');
  await backdateIntervals({ joinedMinuteCount: 50, lastSeenMinuteCount: 30 });

  await cluster.startNode({ PORT: new URL(killedNode.url).port, PUBLIC_URL: killedNode.url });
  await (await joinEvent(user, event)).leave();

  const attendees = await listAttendees(cluster, await findEvent(cluster.database, event.id));
  assert.deepEqual(
    attendees.map(({ minuteCount }) => minuteCount),
    [20],
  );
});
