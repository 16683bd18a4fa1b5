/** The angle of the only 3D rotation in a projection. */
export const TILT_RADIANS = Math.PI / 4;

/** Stands in for the infinite perspective of a screen that faces the camera. */
const MAX_PERSPECTIVE = 1e7;

/**
 * The transforms of four nested views of one size, which together map them onto a screen in the
 * scene. Android reduces a view's transform to a translation, rotations, scales and a camera
 * distance, so one view with the equivalent matrix would lose its skew there.
 *
 * From the outermost view: translate, `outerRotation` and scale; `middleRotation`; `perspective` and
 * a rotation of `TILT_RADIANS` about Y; `innerRotation`.
 *
 * @typedef {Record<'translateX' | 'translateY' | 'outerRotation' | 'scaleX' | 'scaleY' |
 *   'middleRotation' | 'perspective' | 'innerRotation', number>} ScreenProjection
 */

/** Projects the point of `screen` whose offsets `right` and `down` from its centre are -1 to 1. */
export function projectScreenPoint(screen, projectPoint, right, down) {
  const offset = (right * screen.width) / 2;
  return projectPoint(
    screen.x + Math.cos(screen.yaw) * offset,
    screen.y - (down * screen.height) / 2,
    screen.z - Math.sin(screen.yaw) * offset,
  );
}

/** One column of the homography from view coordinates to viewport offsets from `center`. */
function getHomographyColumn(center, edge, halfLength) {
  const depthRatio = edge.depth / center.depth;
  return {
    x: ((edge.x - center.x) * depthRatio) / halfLength,
    y: ((edge.y - center.y) * depthRatio) / halfLength,
    z: (depthRatio - 1) / halfLength,
  };
}

/** The singular value decomposition of the 2×2 matrix with the columns `first` and `second`. */
function decomposeLinearMap(first, second) {
  const rotation = { x: (first.x + second.y) / 2, y: (first.y - second.x) / 2 };
  const reflection = { x: (first.x - second.y) / 2, y: (first.y + second.x) / 2 };
  const rotationScale = Math.hypot(rotation.x, rotation.y);
  const reflectionScale = Math.hypot(reflection.x, reflection.y);
  const rotationAngle = Math.atan2(rotation.y, rotation.x);
  const reflectionAngle = Math.atan2(reflection.y, reflection.x);
  return {
    outerRotation: (rotationAngle + reflectionAngle) / 2,
    scaleX: rotationScale + reflectionScale,
    scaleY: rotationScale - reflectionScale,
    middleRotation: (rotationAngle - reflectionAngle) / 2,
  };
}

/**
 * @param {object} screen A screen of the layout.
 * @param {{ width: number, height: number }} viewSize The views are at the viewport's top left corner.
 * @param {Function} projectPoint The camera rig's function.
 * @returns {ScreenProjection | null} Null from behind, or when a corner is behind the camera.
 */
export function getScreenProjection(screen, viewSize, projectPoint) {
  const projectOffset = (right, down) => projectScreenPoint(screen, projectPoint, right, down);
  const corners = [-1, 1].flatMap((right) => [projectOffset(right, -1), projectOffset(right, 1)]);
  if (corners.includes(null)) return null;

  const center = projectOffset(0, 0);
  const right = getHomographyColumn(center, projectOffset(1, 0), viewSize.width / 2);
  const down = getHomographyColumn(center, projectOffset(0, 1), viewSize.height / 2);

  // The inner rotation turns the direction of increasing depth onto the X axis.
  const depthAngle = Math.atan2(down.z, right.z);
  const cosine = Math.cos(depthAngle);
  const sine = Math.sin(depthAngle);
  const linearMap = decomposeLinearMap(
    {
      x: (right.x * cosine + down.x * sine) / Math.cos(TILT_RADIANS),
      y: (right.y * cosine + down.y * sine) / Math.cos(TILT_RADIANS),
    },
    { x: down.x * cosine - right.x * sine, y: down.y * cosine - right.y * sine },
  );
  if (linearMap.scaleY <= 0) return null;

  return {
    translateX: center.x - viewSize.width / 2,
    translateY: center.y - viewSize.height / 2,
    ...linearMap,
    perspective: Math.min(Math.sin(TILT_RADIANS) / Math.hypot(right.z, down.z), MAX_PERSPECTIVE),
    innerRotation: -depthAngle,
  };
}
