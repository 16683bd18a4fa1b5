import { PLACED_PORTAL_RADIUS } from '@rotunda/protocol/draftLayout.js';
import {
  CircleGeometry,
  Color,
  Float32BufferAttribute,
  SRGBColorSpace,
  TorusGeometry,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

const RING_THICKNESS = 0.09;
const RING_SEGMENT_COUNT = 40;
const TUBE_SEGMENT_COUNT = 6;
const VERTICAL_STRETCH = 1.2;
const LIGHTNESS = { ring: 0.3, ringShading: 0.1, discCenter: 0.95, discEdge: 0.52 };
const OUTER_RADIUS = PLACED_PORTAL_RADIUS + RING_THICKNESS;

export const PORTAL_SIZE = {
  width: 2 * OUTER_RADIUS,
  height: 2 * OUTER_RADIUS * VERTICAL_STRETCH,
  depth: 2 * RING_THICKNESS,
};

/** Gives each vertex the hue and saturation of `color`, and `getLightness(vertexIndex)`. */
function paintVertices(geometry, color, getLightness) {
  const { h: hue, s: saturation } = new Color(color).getHSL({}, SRGBColorSpace);
  const values = Array.from({ length: geometry.attributes.position.count }, (_value, vertexIndex) =>
    new Color().setHSL(hue, saturation, getLightness(vertexIndex), SRGBColorSpace).toArray(),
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
  const { normal } = ring.attributes;
  paintVertices(
    ring,
    color,
    (vertexIndex) => LIGHTNESS.ring + LIGHTNESS.ringShading * normal.getY(vertexIndex),
  );
  const disc = new CircleGeometry(PLACED_PORTAL_RADIUS, RING_SEGMENT_COUNT);
  paintVertices(disc, color, (vertexIndex) =>
    vertexIndex === 0 ? LIGHTNESS.discCenter : LIGHTNESS.discEdge,
  );
  return mergeGeometries([ring, disc, disc.clone().rotateY(Math.PI)])
    .scale(1, VERTICAL_STRETCH, 1)
    .translate(0, PORTAL_SIZE.height / 2, 0);
}
