import { useState } from 'react';
import ContentLoader from 'react-content-loader/native';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../global/theme.js';

/** A loading placeholder. `children` maps the available width to react-native-svg shapes. */
export function Skeleton({ height, children }) {
  const [width, setWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ContentLoader
          width={width}
          height={height}
          animate={!isMotionReduced}
          backgroundColor={colors.track}
          foregroundColor={colors.border}
        >
          {children(width)}
        </ContentLoader>
      )}
    </View>
  );
}
