import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../global/theme.js';

const SLIDE_TIMING = { duration: durationsMs.slide, easing: Easing.out(Easing.cubic) };
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in and out, and lets a drag close it. `withTiming` honours reduced motion. */
export function useSheetMotion(isOpen, onClose) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openRatio = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openRatio.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
  }, [isOpen, openRatio]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The offset returns to 0 in both cases, because `onClose` may leave the sheet open.
      dragOffset.set(withDelay(shouldClose ? durationsMs.slide : 0, withTiming(0, SLIDE_TIMING)));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openRatio.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  function measurePanel(event) {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, backdropStyle, panelStyle, measurePanel };
}
