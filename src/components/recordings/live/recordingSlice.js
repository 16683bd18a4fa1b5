import { RECORDING_SERVER_EVENTS } from '@rotunda/protocol/recordings.js';

/** A host also receives the results of earlier recordings, which must not replace the current one. */
function updateRecording(currentRecording, recording) {
  const isCurrent = recording.state === 'recording' || recording.id === currentRecording?.id;
  return isCurrent ? recording : currentRecording;
}

/** The latest recording of the session since the viewer joined, or null. */
export const recordingSlice = {
  initialState: null,
  handlers: { [RECORDING_SERVER_EVENTS.state]: updateRecording },
};

export const selectRecording = (state) => state.recording;
export const selectIsRecording = (state) => state.recording?.state === 'recording';
