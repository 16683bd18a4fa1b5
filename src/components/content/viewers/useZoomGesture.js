import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../../global/theme.js';
import { clampZoom, scaleZoom } from './zoomTransform.js';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const TOUCH_SLOP = 12;

/** Pinch or double-tap to zoom, and drag to pan. At the initial scale a swipe calls `onSwipe(±1)`. */
export function useZoomGesture(aspectRatio, onSwipe) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const frame = { ...frameSize, aspectRatio };

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    // Until the image is zoomed, a vertical drag scrolls the screen around it.
    activeOffsetY: isZoomed ? [-TOUCH_SLOP, TOUCH_SLOP] : [-frame.height, frame.height],
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, frame));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      const isSwipe = zoom.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      zoom.set(
        withTiming(scaleZoom(zoom.get(), factor, { x, y }, frame), { duration: durationsMs.slide }),
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
    imageStyle: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    measureFrame: ({ nativeEvent: { layout } }) =>
      setFrameSize({ width: layout.width, height: layout.height }),
  };
}
