import { SECOND_MS } from '#protocol/limits.js';
import { extendIntervals, insertInterval } from './queries.js';

/** The most attendance that one connection loses when its node is killed. */
const EXTENSION_INTERVAL_MS = 10 * SECOND_MS;

/** Records each connection to an event's session as an interval. */
export function registerAttendance({ clock, database, hooks, sweeps }) {
  const intervalIdsByParticipant = new Map();

  hooks.add('participantJoined', async ({ liveSession, participant }) => {
    if (liveSession.session.kind !== 'event') return;
    const interval = await insertInterval(database, {
      sessionId: liveSession.id,
      userId: participant.state.userId,
      now: clock.now(),
    });
    if (interval) intervalIdsByParticipant.set(participant, interval.id);
  });

  hooks.add('participantLeft', async ({ participant }) => {
    const intervalId = intervalIdsByParticipant.get(participant);
    if (intervalIdsByParticipant.delete(participant)) {
      await extendIntervals(database, [intervalId], clock.now());
    }
  });

  sweeps.add('attendance', EXTENSION_INTERVAL_MS, async () => {
    const intervalIds = [...intervalIdsByParticipant.values()];
    if (intervalIds.length > 0) await extendIntervals(database, intervalIds, clock.now());
  });
}
