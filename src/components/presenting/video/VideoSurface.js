import { VideoView } from 'expo-video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../../global/theme.js';
import { useVideoPlayback } from './videoPlayback.js';

/** Fills its parent with the world's video. Android can attach a player to only one at a time. */
export function VideoSurface() {
  const { player, playerKey, status } = useVideoPlayback();
  return (
    <View style={styles.surface}>
      {player && (
        <VideoView
          key={playerKey}
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          // Android's default SurfaceView ignores rotation and perspective.
          surfaceType="textureView"
          style={styles.video}
        />
      )}
      {status === 'buffering' && (
        <ActivityIndicator aria-label="Buffering" size="large" color={colors.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: 'center', backgroundColor: colors.heading },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
