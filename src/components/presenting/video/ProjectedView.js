import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { useWorld, useWorldFrame } from '../../world/worldContext.js';
import { TILT_RADIANS, getScreenProjection } from './screenProjection.js';

/** In points. Android renders a video at the size of its view, before the transforms. */
const VIEW_WIDTH = 480;

function useProjectionStyle(projection, listTransforms) {
  return useAnimatedStyle(() => {
    const value = projection.get();
    return { opacity: value ? 1 : 0, transform: value ? listTransforms(value) : [] };
  });
}

function listOuterTransforms({ translateX, translateY, outerRotation, scaleX, scaleY }) {
  'worklet';
  return [
    { translateX },
    { translateY },
    { rotate: `${outerRotation}rad` },
    { scaleX },
    { scaleY },
  ];
}

function listMiddleTransforms({ middleRotation }) {
  'worklet';
  return [{ rotate: `${middleRotation}rad` }];
}

function listTiltTransforms({ perspective }) {
  'worklet';
  return [{ perspective }, { rotateY: `${TILT_RADIANS}rad` }];
}

function listInnerTransforms({ innerRotation }) {
  'worklet';
  return [{ rotate: `${innerRotation}rad` }];
}

/** Keeps native `children` aligned with a layout's `screen` as the camera moves. */
export function ProjectedView({ screen, children }) {
  const { cameraRig } = useWorld();
  const size = { width: VIEW_WIDTH, height: (VIEW_WIDTH * screen.height) / screen.width };
  const projection = useSharedValue(null);
  const lastProjection = useRef(null);

  useWorldFrame(() => {
    const nextProjection = getScreenProjection(screen, size, cameraRig.projectPoint);
    if (shallowEqual(nextProjection, lastProjection.current)) return;
    lastProjection.current = nextProjection;
    projection.set(nextProjection);
  });

  const outerStyle = useProjectionStyle(projection, listOuterTransforms);
  const middleStyle = useProjectionStyle(projection, listMiddleTransforms);
  const tiltStyle = useProjectionStyle(projection, listTiltTransforms);
  const innerStyle = useProjectionStyle(projection, listInnerTransforms);

  return (
    <Animated.View aria-hidden style={[styles.outer, size, outerStyle]}>
      <Animated.View style={[size, middleStyle]}>
        <Animated.View style={[size, tiltStyle]}>
          <Animated.View style={[size, innerStyle]}>{children}</Animated.View>
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
