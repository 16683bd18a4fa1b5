import { FULL_TURN } from '@rotunda/protocol/shapes.js';
import { Path, Shape } from 'three';
import { DECAL_MATERIAL_PROPERTIES } from '../../scene/renderSettings.js';
import { DEFAULT_SIGN_TEXT_COLOR } from '../../scene/signGeometry.js';

/** The shapes use the units of the kit's Logo, with Y up. */
const MARK_SIZE = 100;

function createMarkShapes() {
  const ring = new Shape().absarc(0, 0, 50, 0, FULL_TURN);
  ring.holes.push(new Path().absarc(0, 0, 42, 0, FULL_TURN));
  const portal = new Shape()
    .moveTo(31, -37)
    .absarc(0, 0, 31, 0, Math.PI)
    .lineTo(-31, -37)
    .lineTo(-23, -37)
    .absarc(0, 0, 23, Math.PI, 0, true)
    .lineTo(23, -37);
  const head = new Shape().absarc(0, 0, 10.5, 0, FULL_TURN);
  const body = new Shape().moveTo(14.5, -44).absarc(0, -30, 14.5, 0, Math.PI).lineTo(-14.5, -44);
  return [ring, portal, head, body];
}

const MARK_SHAPES = createMarkShapes();

/** Draws the Rotunda mark on a logo `sign`. */
export function LogoMark({ sign }) {
  return (
    <mesh
      name="sign"
      position={[sign.x, sign.y, sign.z]}
      rotation-y={sign.yaw}
      scale={Math.min(sign.width, sign.height) / MARK_SIZE}
    >
      <shapeGeometry args={[MARK_SHAPES]} />
      <meshBasicMaterial
        color={sign.textColor ?? DEFAULT_SIGN_TEXT_COLOR}
        {...DECAL_MATERIAL_PROPERTIES}
      />
    </mesh>
  );
}
