import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { formatDuration } from '../../global/formatters.js';
import { colors, maxFontScales, radii, sizes, spacing } from '../../global/theme.js';
import { Text } from './Text.js';

const TRACK_HEIGHT = 4;
const THUMB_SIZE = 16;
const STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Time({ seconds }) {
  return (
    <Text
      variant="count"
      color={colors.white}
      maxFontSizeMultiplier={maxFontScales.control}
      style={styles.time}
    >
      {formatDuration(seconds)}
    </Text>
  );
}

/**
 * A timeline for a dark background, which fills its row. Without `onSeek` it is read-only. The thumb
 * stays where it was released until the promise that `onSeek` returns resolves.
 *
 * @param {{ positionSec: number, durationSec: number, onSeek?: (positionSec: number) => unknown }} props
 */
export function SeekBar({ positionSec, durationSec, onSeek }) {
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState(null);
  const isEnabled = Boolean(onSeek);
  const clampPosition = (seconds) => Math.min(Math.max(seconds, 0), durationSec);
  const getPositionAt = (x) => clampPosition((x / trackWidth) * durationSec);
  const shownSec = clampPosition(draggedSec ?? positionSec);
  const percentage = `${(100 * shownSec) / durationSec}%`;

  async function seekTo(seconds) {
    setDraggedSec(seconds);
    await onSeek(seconds);
    setDraggedSec(null);
  }

  function stepPosition({ nativeEvent: { actionName } }) {
    seekTo(clampPosition(shownSec + (actionName === 'increment' ? STEP_SEC : -STEP_SEC)));
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    enabled: isEnabled,
    onUpdate: ({ x }) => setDraggedSec(getPositionAt(x)),
    onDeactivate: ({ x, canceled }) => (canceled ? setDraggedSec(null) : seekTo(getPositionAt(x))),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    enabled: isEnabled,
    onActivate: ({ x }) => seekTo(getPositionAt(x)),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View style={styles.bar}>
      <Time seconds={shownSec} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role={isEnabled ? 'slider' : 'progressbar'}
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
          accessibilityActions={isEnabled ? ACCESSIBILITY_ACTIONS : undefined}
          onAccessibilityAction={stepPosition}
          collapsable={false}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: percentage }]} />
          </View>
          {isEnabled && <View style={[styles.thumb, { left: percentage }]} />}
        </View>
      </GestureDetector>
      <Time seconds={durationSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A timeline runs from left to right in every locale.
  bar: {
    flex: 1,
    direction: 'ltr',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  time: { fontVariant: ['tabular-nums'] },
  target: { flex: 1, justifyContent: 'center', height: sizes.touchTarget },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.onBrandBorder },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.white },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
