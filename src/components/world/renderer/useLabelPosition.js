import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../../global/theme.js';

/** A smaller move, in points, is not sent to the UI thread. */
const MIN_MOVE = 0.25;

function createLabelControls(position, opacity) {
  let lastPosition = { left: Infinity, top: Infinity };
  let isShown = false;

  function setIsShown(nextIsShown) {
    if (nextIsShown === isShown) return;
    isShown = nextIsShown;
    opacity.set(withTiming(isShown ? 1 : 0, { duration: durationsMs.quick }));
  }

  function show(left, top) {
    setIsShown(true);
    if (Math.hypot(left - lastPosition.left, top - lastPosition.top) < MIN_MOVE) return;
    lastPosition = { left, top };
    position.set(lastPosition);
  }

  return { show, hide: () => setIsShown(false) };
}

/**
 * Moves an Animated.View with shared values, so that `show(left, top)` and `hide()` cause no React
 * render. Give the view `style` and `onLayout`; `size` is null until it has been measured.
 */
export function useLabelPosition() {
  const [size, setSize] = useState(null);
  const position = useSharedValue({ left: 0, top: 0 });
  const opacity = useSharedValue(0);
  const controls = useMemo(() => createLabelControls(position, opacity), [position, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: position.get().left }, { translateY: position.get().top }],
  }));

  function measureLabel({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return { ...controls, size, style: [styles.label, animatedStyle], onLayout: measureLabel };
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
