import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ViewerError } from './ViewerError.js';

/** Loads `url`, which names the same video, and continues from the current position. */
async function reloadSource(player, url) {
  const { currentTime, playing } = player;
  try {
    await player.replaceAsync(url);
    player.currentTime = currentTime;
    if (playing) player.play();
    else player.pause();
  } catch {
    // The player was released meanwhile, or it reports the failure through its status.
  }
}

/** Plays a video item with the system's controls, which include full screen. */
export function VideoViewer({ item }) {
  // `useVideoPlayer` restarts from 0 when its source changes, so a renewed URL bypasses it.
  const [initialUrl] = useState(item.fileUrl);
  const loadedUrl = useRef(initialUrl);
  const player = useVideoPlayer(initialUrl);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (loadedUrl.current === item.fileUrl) return;
    loadedUrl.current = item.fileUrl;
    reloadSource(player, item.fileUrl);
  }, [player, item.fileUrl]);

  return (
    <View style={styles.viewer}>
      <VideoView
        nativeControls
        player={player}
        contentFit="contain"
        aria-label={item.title}
        style={styles.video}
      />
      {status === 'error' && (
        <View style={StyleSheet.absoluteFill}>
          <ViewerError
            title="The video didn't load"
            onRetry={() => reloadSource(player, item.fileUrl)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
