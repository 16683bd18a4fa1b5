import { useEffect, useRef } from 'react';
import Animated from 'react-native-reanimated';
import { MathUtils } from 'three';
import { spacing } from '../../../global/theme.js';
import { SEATED_LABEL_HEIGHT, STANDING_LABEL_HEIGHT } from '../simulation/nameTagLayout.js';
import { selectParticipantsByIndex } from '../state/selectors.js';
import { useWorld, useWorldFrame } from '../worldContext.js';
import { useLabelPosition } from './useLabelPosition.js';

const EDGE_MARGIN = spacing.medium;

function getPointAboveAvatar({ store, poses }, avatarIndex) {
  const { x, y, z } = poses.getPose(avatarIndex);
  const isSeated = Boolean(selectParticipantsByIndex(store.getState()).get(avatarIndex)?.seatId);
  return { x, y: y + (isSeated ? SEATED_LABEL_HEIGHT : STANDING_LABEL_HEIGHT), z };
}

/**
 * Keeps native `children` centred above a point of the world while that point is in view. They
 * receive no touches.
 *
 * @param {object} props
 * @param {{ x: number, y: number, z: number }} [props.position]
 * @param {number} [props.avatarIndex] Follows that avatar's head instead of `position`.
 * @param {number} [props.gap] Points between the anchor and the bottom of the children.
 * @param {number} [props.maxDistance] Metres from the camera beyond which they are hidden.
 * @param {boolean} [props.displacesNameTags] A name tag that they would cover moves up or hides.
 */
export function WorldAnchor({
  position,
  avatarIndex,
  gap = 0,
  maxDistance = Infinity,
  displacesNameTags = false,
  children,
}) {
  const world = useWorld();
  const { size, show, hide, style, onLayout } = useLabelPosition();
  const boundsRef = useRef({});
  useEffect(() => {
    const bounds = boundsRef.current;
    return () => world.labelBounds.delete(bounds);
  }, [world]);

  useWorldFrame(() => {
    const { x, y, z } = position ?? getPointAboveAvatar(world, avatarIndex);
    const point = world.cameraRig.projectPoint(x, y, z);
    const { width } = world.cameraRig.viewport;
    if (!size || !point || point.depth > maxDistance || point.x < 0 || point.x > width) {
      hide();
      world.labelBounds.delete(boundsRef.current);
      return;
    }
    const maxLeft = width - size.width - EDGE_MARGIN;
    const left = MathUtils.clamp(point.x - size.width / 2, EDGE_MARGIN, maxLeft);
    const bottom = point.y - gap;
    show(left, bottom - size.height);
    if (!displacesNameTags) return;
    Object.assign(boundsRef.current, size, { x: left + size.width / 2, y: bottom });
    world.labelBounds.add(boundsRef.current);
  });

  return (
    <Animated.View onLayout={onLayout} style={style}>
      {children}
    </Animated.View>
  );
}
