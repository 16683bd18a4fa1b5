import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, shadows } from '../../../global/theme.js';
import { useWorld } from '../worldContext.js';
import { useHasGraphicsFailed } from '../worldVisibility.js';
import { SetIsJoystickHeldContext } from './ControlsFrame.js';

const BASE_SIZE = 120;
const KNOB_SIZE = 54;
const KNOB_TRAVEL = 40;
const BASE_OPACITY = 0.55;

/** Walks the viewer while it is held. `cameraGesture` stays usable with another finger. */
export function Joystick({ cameraGesture }) {
  const { setJoystick } = useWorld().movement;
  const setIsHeld = useContext(SetIsJoystickHeldContext);
  const hasGraphicsFailed = useHasGraphicsFailed();
  const knobOffset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => () => setJoystick(0, 0), [setJoystick]);
  useEffect(() => () => setIsHeld(false), [setIsHeld]);

  function moveKnob(touch) {
    'worklet';
    const offsetX = touch.x - BASE_SIZE / 2;
    const offsetY = touch.y - BASE_SIZE / 2;
    const fullDeflection = Math.max(Math.hypot(offsetX, offsetY), KNOB_TRAVEL);
    const right = offsetX / fullDeflection;
    const forward = -offsetY / fullDeflection;
    knobOffset.set({ x: right * KNOB_TRAVEL, y: -forward * KNOB_TRAVEL });
    scheduleOnRN(setJoystick, right, forward);
  }

  function holdKnob(touch) {
    'worklet';
    moveKnob(touch);
    scheduleOnRN(setIsHeld, true);
  }

  function releaseKnob() {
    'worklet';
    knobOffset.set({ x: 0, y: 0 });
    scheduleOnRN(setJoystick, 0, 0);
    scheduleOnRN(setIsHeld, false);
  }

  const gesture = usePanGesture({
    minDistance: 0,
    simultaneousWith: cameraGesture,
    onBegin: holdKnob,
    onUpdate: moveKnob,
    onFinalize: releaseKnob,
  });
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get().x }, { translateY: knobOffset.get().y }],
  }));

  if (hasGraphicsFailed) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="group"
        aria-label="Joystick"
        accessibilityHint="Hold and drag to walk"
        collapsable={false}
        style={styles.joystick}
      >
        <View style={[StyleSheet.absoluteFill, styles.base]} />
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  joystick: { width: BASE_SIZE, height: BASE_SIZE, alignItems: 'center', justifyContent: 'center' },
  base: {
    borderWidth: 1,
    borderColor: colors.white,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
    opacity: BASE_OPACITY,
  },
  knob: {
    ...shadows.floating,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
