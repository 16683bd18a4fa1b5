import { MenuTile } from '../../world/menu/MenuTile.js';
import { selectHasHostRights } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectIsRecording } from './recordingSlice.js';
import { useRecordingControls } from './useRecordingControls.js';

export function RecordTile() {
  const canRecord = useWorldSelector(selectHasHostRights);
  const isRecording = useWorldSelector(selectIsRecording);
  const { startRecording, stopRecording } = useRecordingControls();
  if (!canRecord) return null;
  return isRecording ? (
    <MenuTile icon="stop" tone="error" label="Stop recording" onPress={stopRecording} />
  ) : (
    <MenuTile icon="record-circle-outline" tone="error" label="Record" onPress={startRecording} />
  );
}
