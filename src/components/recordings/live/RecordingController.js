import { useEffect, useRef } from 'react';
import { useToast } from '../../ui/useToast.js';
import { selectHasHostRights, selectOwnRole, selectSession } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectIsRecording, selectRecording } from './recordingSlice.js';

/** Null when RecordingBanner reports the change. */
function selectChangeMessage(state) {
  const { state: recordingState, stopReason } = selectRecording(state) ?? {};
  if (recordingState === 'recording') return selectHasHostRights(state) ? 'Recording is on' : null;
  if ((recordingState === 'failed' || stopReason === 'limit') && selectHasHostRights(state)) {
    return null;
  }
  return selectOwnRole(state) === 'host'
    ? 'Recording stopped. Find it in Create, under Recordings.'
    : 'Recording stopped';
}

/** Shows a toast when recording starts or stops. Moving to another session is not a stop. */
export function RecordingController() {
  return <RecordingToasts key={useWorldSelector(selectSession)?.id} />;
}

function RecordingToasts() {
  const isRecording = useWorldSelector(selectIsRecording);
  const message = useWorldSelector(selectChangeMessage);
  const wasRecording = useRef(false);
  const { showToast } = useToast();

  useEffect(() => {
    if (isRecording !== wasRecording.current && message) showToast(message);
    wasRecording.current = isRecording;
  }, [isRecording, message, showToast]);
  return null;
}
