import { z } from 'zod';
import { SECOND_MS } from '#protocol/limits.js';
import { RECORDING_CLIENT_EVENTS } from '#protocol/recordings.js';
import { handleSessionEvent } from '../../liveSessions/sessionEvents.js';
import {
  applyRecordingDeadlines,
  finishRecording,
  formatActiveRecording,
  handleParticipantJoined,
  handleParticipantLeft,
  recoverRecordings,
  startRecording,
  stopRecording,
} from './service.js';

const STOP_REASON_BY_RELEASE_REASON = {
  empty: 'hostLeft',
  closed: 'hostLeft',
  leaseLost: 'interrupted',
  shutdown: 'interrupted',
};

export function registerCapture(context) {
  const { hooks, sweeps } = context;
  handleSessionEvent(context, RECORDING_CLIENT_EVENTS.start, z.object({}), ({ participant }) =>
    startRecording(context, participant),
  );
  handleSessionEvent(context, RECORDING_CLIENT_EVENTS.stop, z.object({}), ({ participant }) =>
    stopRecording(context, participant),
  );

  hooks.add('sessionSnapshot', ({ liveSession }) => ({
    recording: formatActiveRecording(context, liveSession),
  }));
  hooks.add('participantJoined', handleParticipantJoined);
  hooks.add('participantLeft', (departure) => handleParticipantLeft(context, departure));
  // A recording belongs to its host, who must not receive a session that has passed to an admin.
  hooks.add('liveSessionUpdated', async ({ liveSession, previousSession }) => {
    if (liveSession.session.hostId !== previousSession.hostId) {
      await finishRecording(context, liveSession, 'hostLeft');
    }
  });
  hooks.add('liveSessionReleased', ({ liveSession, reason }) =>
    finishRecording(context, liveSession, STOP_REASON_BY_RELEASE_REASON[reason]),
  );

  sweeps.add('recordingDeadlines', SECOND_MS, () => applyRecordingDeadlines(context));
  sweeps.add('orphanedRecordings', 3 * SECOND_MS, () => recoverRecordings(context));
}
