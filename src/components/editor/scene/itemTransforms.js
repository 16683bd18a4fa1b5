import {
  REGION_SIZE_RANGE,
  getScaleRange,
  isRegionItem,
} from '@rotunda/protocol/locationDrafts.js';
import { clampToRange, roundToStep, roundYaw } from '../draft/itemGeometry.js';

// Each function returns the fields of `item` that a gesture changes, rounded to `steps`.

/** An item stays at its last position while the finger is off the floor. */
export function getMoveChanges(point, steps, walkableArea) {
  const x = roundToStep(point.x, steps.position);
  const z = roundToStep(point.z, steps.position);
  return walkableArea.findFloorHeight(x, z) === null ? {} : { x, z };
}

/** Regions are axis-aligned. */
export function getRotationChanges(item, angle, steps) {
  return isRegionItem(item) ? {} : { yaw: roundYaw(item.yaw + angle, steps.degrees) };
}

export function getScaleChanges(item, factor, steps, resources) {
  const scaleValue = (value, step, range) => clampToRange(roundToStep(value * factor, step), range);
  if (isRegionItem(item)) {
    return {
      width: scaleValue(item.width, steps.size, REGION_SIZE_RANGE),
      depth: scaleValue(item.depth, steps.size, REGION_SIZE_RANGE),
    };
  }
  return 'scale' in item
    ? { scale: scaleValue(item.scale, steps.scale, getScaleRange(item, resources)) }
    : {};
}
