import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAutomaticRetry } from '../../../data/useAutomaticRetry.js';
import { DrawerProvider } from '../../world/chat/DrawerProvider.js';
import { ExtensionPoint } from '../../world/ExtensionPoint.js';
import { WorldContext } from '../../world/worldContext.js';
import { WorldSheetProvider } from '../../world/WorldSheetProvider.js';
import { fetchChunk } from '../api.js';
import { createPlayback } from './playback.js';
import { PlaybackContext } from './playbackContext.js';
import { LoadStatusCard, PlaybackStatus } from './PlaybackStatus.js';
import { PlaybackView } from './PlaybackView.js';
import { usePlaybackClock } from './usePlaybackClock.js';

/** Plays one recording from its start. */
export function RecordingPlayer({ recording: { id, title }, manifest }) {
  const [playback] = useState(() =>
    createPlayback({ manifest, title, fetchChunk: (chunkIndex) => fetchChunk(id, chunkIndex) }),
  );
  const { subscribe, getValue } = playback.state;
  const error = useSyncExternalStore(subscribe, () => getValue().error);
  const hasSnapshot = useSyncExternalStore(subscribe, () => getValue().seekCount > 0);

  usePlaybackClock(playback);
  useAutomaticRetry(error !== null, playback.loadPosition);
  useEffect(() => playback.setManifest(manifest), [playback, manifest]);
  useEffect(() => {
    playback.loadPosition();
  }, [playback]);

  if (!hasSnapshot) {
    return (
      <PlaybackStatus title={title}>
        <LoadStatusCard error={error} onRetry={playback.loadPosition} />
      </PlaybackStatus>
    );
  }
  return (
    <PlaybackContext value={playback}>
      <WorldContext value={playback.world}>
        <DrawerProvider>
          <WorldSheetProvider>
            <PlaybackView title={title} />
            <ExtensionPoint name="controllers" />
          </WorldSheetProvider>
        </DrawerProvider>
      </WorldContext>
    </PlaybackContext>
  );
}
