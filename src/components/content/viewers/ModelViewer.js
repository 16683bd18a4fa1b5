import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, spacing } from '../../../global/theme.js';
import { SafeCanvas } from '../../graphics/SafeCanvas.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Text } from '../../ui/Text.js';
import { useContentModel } from '../useContentModel.js';
import { Turntable } from './Turntable.js';
import { ViewerError } from './ViewerError.js';

const INITIAL_YAW = -0.6;
const YAW_RADIANS_PER_POINT = 0.012;
/** A vertical drag scrolls the screen instead. */
const HORIZONTAL_ACTIVATION_RANGE = [-8, 8];

export function ModelViewer({ item }) {
  const [graphicsError, setGraphicsError] = useState(null);
  const { model, error, retry } = useContentModel(item);
  const rotation = useRef({ yaw: INITIAL_YAW, isAutomatic: true });
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: HORIZONTAL_ACTIVATION_RANGE,
    onUpdate: ({ changeX }) => {
      rotation.current = {
        yaw: rotation.current.yaw + changeX * YAW_RADIANS_PER_POINT,
        isAutomatic: false,
      };
    },
  });

  if (graphicsError) {
    return (
      <EmptyState
        icon="cube-off-outline"
        title="This phone couldn't draw the model"
        actionLabel="Try again"
        onAction={() => setGraphicsError(null)}
        style={[styles.viewer, styles.failed]}
      />
    );
  }
  if (error) return <ViewerError title="The model didn't load" onRetry={retry} />;
  if (!model) {
    return (
      <View style={styles.viewer}>
        <ActivityIndicator aria-label="Loading the model" color={colors.action} />
      </View>
    );
  }
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="img"
        aria-label={`3D preview of ${item.title}`}
        collapsable={false}
        style={styles.viewer}
      >
        <SafeCanvas onError={setGraphicsError} flat pointerEvents="none">
          <Turntable model={model} dimensions={item.dimensions} rotation={rotation} />
        </SafeCanvas>
        <Text variant="metadata" style={styles.hint}>
          Drag to turn
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'center', backgroundColor: colors.actionTint },
  failed: { backgroundColor: colors.sunken },
  hint: { position: 'absolute', left: spacing.medium, top: spacing.small },
});
