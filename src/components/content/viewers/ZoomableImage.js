import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { colors } from '../../../global/theme.js';
import { useZoomGesture } from './useZoomGesture.js';
import { ViewerError } from './ViewerError.js';

/** @param {{ url: string, aspectRatio: number, label: string, onSwipe?: (direction: 1 | -1) => void }} props */
export function ZoomableImage({ url, aspectRatio, label, onSwipe }) {
  const { gesture, imageStyle, measureFrame } = useZoomGesture(aspectRatio, onSwipe);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [failedUrl, setFailedUrl] = useState(null);

  if (failedUrl === url) {
    return <ViewerError title="The picture didn't load" onRetry={() => setFailedUrl(null)} />;
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={measureFrame}
        style={styles.frame}
      >
        {!hasLoaded && <ActivityIndicator color={colors.white} />}
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.imageLayer, imageStyle]}>
          <Image
            source={url}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={() => setHasLoaded(true)}
            onError={() => setFailedUrl(url)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  imageLayer: { pointerEvents: 'none' },
});
