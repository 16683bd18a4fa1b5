import { useRoute } from '@react-navigation/native';
import { RECORDING_FORMAT_VERSION } from '@rotunda/protocol/recordingFormat.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useManifest, useRecording } from '../components/recordings/api.js';
import {
  LoadStatusCard,
  NewerVersionCard,
  PlaybackStatus,
} from '../components/recordings/playback/PlaybackStatus.js';
import { RecordingPlayer } from '../components/recordings/playback/RecordingPlayer.js';
import { hasUsableData } from '../components/ui/QueryState.js';
import { WorldExtensionsContext } from '../components/world/ExtensionPoint.js';
import { PLAYBACK_EXTENSIONS } from './playbackExtensions.js';

export function PlaybackScreen() {
  const { recordingId } = useRoute().params;
  const queries = [useRecording(recordingId), useManifest(recordingId)];
  const [recording, manifest] = queries.map((query) => (hasUsableData(query) ? query.data : null));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!recording || !manifest) {
    return (
      <PlaybackStatus title={recording?.title}>
        <LoadStatusCard
          error={queries.find((query) => query.error)?.error}
          onRetry={() => queries.forEach((query) => query.refetch())}
        />
      </PlaybackStatus>
    );
  }
  if (manifest.version > RECORDING_FORMAT_VERSION) {
    return (
      <PlaybackStatus title={recording.title}>
        <NewerVersionCard />
      </PlaybackStatus>
    );
  }
  return (
    <WorldExtensionsContext value={PLAYBACK_EXTENSIONS}>
      <RecordingPlayer key={recording.id} recording={recording} manifest={manifest} />
    </WorldExtensionsContext>
  );
}
