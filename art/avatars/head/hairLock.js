import { CatmullRomCurve3, Vector3 } from 'three';
import { createRoundCone, createSphere, EMPTY_DISTANCE } from '../meshing/distanceFunctions.js';
import { mixValues } from '../meshing/interpolation.js';

/** The fillet between neighbouring locks, by level of detail. */
export const LOCK_BLEND_RADII = [0.006, 0.012, 0.03];

const GROUP_COUNT = 5;
const SEGMENTS_PER_GROUP = 6;
const SEGMENT_COUNT = GROUP_COUNT * SEGMENTS_PER_GROUP;
const WIDEST_FRACTION = 0.35;

/** Segments whose bounding sphere is farther than this are not evaluated. */
const CULLING_DISTANCE = 0.03;

function getRadiusScale(fraction, rootScale, tipScale) {
  if (fraction < WIDEST_FRACTION) {
    return mixValues(rootScale, 1, Math.sin((fraction / WIDEST_FRACTION) * (Math.PI / 2)));
  }
  const tipFraction = (fraction - WIDEST_FRACTION) / (1 - WIDEST_FRACTION);
  return mixValues(tipScale, 1, Math.cos(tipFraction * (Math.PI / 2)));
}

/** Returns the distance function of a spline through `controlPoints`, tapered at both ends. */
export function createHairLock(controlPoints, { radius, rootScale = 0.55, tipScale = 0.25 }) {
  const curve = new CatmullRomCurve3(controlPoints.map((point) => new Vector3(...point)));
  const points = curve.getSpacedPoints(SEGMENT_COUNT);
  const radii = points.map(
    (_point, index) => radius * getRadiusScale(index / SEGMENT_COUNT, rootScale, tipScale),
  );
  const segments = points
    .slice(1)
    .map((end, index) =>
      createRoundCone(points[index].toArray(), end.toArray(), radii[index], radii[index + 1]),
    );
  const groups = Array.from({ length: GROUP_COUNT }, (_group, groupIndex) => {
    const startIndex = groupIndex * SEGMENTS_PER_GROUP;
    const center = points[startIndex + SEGMENTS_PER_GROUP / 2];
    return {
      getBoundDistance: createSphere(
        center.toArray(),
        center.distanceTo(points[startIndex]) * 1.1 + radius,
      ),
      segments: segments.slice(startIndex, startIndex + SEGMENTS_PER_GROUP),
    };
  });

  return (x, y, z) => {
    let distance = EMPTY_DISTANCE;
    for (const group of groups) {
      const boundDistance = group.getBoundDistance(x, y, z);
      if (boundDistance > CULLING_DISTANCE) {
        distance = Math.min(distance, boundDistance + CULLING_DISTANCE);
        continue;
      }
      for (const getSegmentDistance of group.segments) {
        distance = Math.min(distance, getSegmentDistance(x, y, z));
      }
    }
    return distance;
  };
}
