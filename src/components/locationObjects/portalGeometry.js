import { PLACED_PORTAL_RADIUS } from '@rotunda/protocol/draftLayout.js';
import { CircleGeometry, Color, Float32BufferAttribute, TorusGeometry } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { colors } from '../../global/theme.js';

const RING_THICKNESS = 0.09;
const RING_SEGMENT_COUNT = 40;
const TUBE_SEGMENT_COUNT = 6;
const VERTICAL_STRETCH = 1.2;
const OUTER_RADIUS = PLACED_PORTAL_RADIUS + RING_THICKNESS;

export const PORTAL_SIZE = {
  width: 2 * OUTER_RADIUS,
  height: 2 * OUTER_RADIUS * VERTICAL_STRETCH,
  depth: 2 * RING_THICKNESS,
};

/** Colours each vertex with `color`, mixed with white by `getWhiteFraction(vertexIndex)`. */
function paintVertices(geometry, color, getWhiteFraction) {
  const white = new Color(colors.white);
  const values = Array.from({ length: geometry.attributes.position.count }, (_value, vertexIndex) =>
    new Color(color).lerp(white, getWhiteFraction(vertexIndex)).toArray(),
  );
  return geometry.setAttribute('color', new Float32BufferAttribute(values.flat(), 3));
}

/** An upright ring around a disc with a bright centre, as one geometry with vertex colours. */
export function createPortalGeometry(color) {
  const ring = new TorusGeometry(
    PLACED_PORTAL_RADIUS,
    RING_THICKNESS,
    TUBE_SEGMENT_COUNT,
    RING_SEGMENT_COUNT,
  );
  paintVertices(
    ring,
    color,
    (vertexIndex) => 0.25 * Math.max(ring.attributes.normal.getY(vertexIndex), 0),
  );
  const disc = new CircleGeometry(PLACED_PORTAL_RADIUS, RING_SEGMENT_COUNT);
  paintVertices(disc, color, (vertexIndex) => (vertexIndex === 0 ? 1 : 0.2));
  return mergeGeometries([ring, disc, disc.clone().rotateY(Math.PI)])
    .scale(1, VERTICAL_STRETCH, 1)
    .translate(0, PORTAL_SIZE.height / 2, 0);
}
