import { useEffect, useMemo } from 'react';
import {
  DataTexture,
  LinearFilter,
  MathUtils,
  MeshBasicMaterial,
  PlaneGeometry,
  Vector3,
} from 'three';
import { DECAL_MATERIAL_PROPERTIES, RENDER_ORDER } from '../scene/renderSettings.js';
import { InstancedCopies, createObjectMatrix } from './InstancedCopies.js';

const TEXTURE_SIZE = 32;
const MAX_ALPHA = 80;
const FLOOR_OFFSET = 0.02;
/** A shadow is this much wider than its prop, because its edge fades out. */
const SIZE_FACTOR = 1.45;

/** A black, rounded square whose alpha falls to 0 at the edges. */
function createShadowTexture() {
  const pixels = new Uint8Array(4 * TEXTURE_SIZE * TEXTURE_SIZE);
  const getCoordinate = (index) => (2 * index) / (TEXTURE_SIZE - 1) - 1;
  for (let row = 0; row < TEXTURE_SIZE; row += 1) {
    for (let column = 0; column < TEXTURE_SIZE; column += 1) {
      const distance = Math.cbrt(
        Math.abs(getCoordinate(row)) ** 3 + Math.abs(getCoordinate(column)) ** 3,
      );
      pixels[4 * (row * TEXTURE_SIZE + column) + 3] =
        MAX_ALPHA * (1 - MathUtils.smoothstep(distance, 0.25, 1));
    }
  }
  const texture = new DataTexture(pixels, TEXTURE_SIZE, TEXTURE_SIZE);
  return Object.assign(texture, {
    magFilter: LinearFilter,
    minFilter: LinearFilter,
    needsUpdate: true,
  });
}

function createShadowResources() {
  const texture = createShadowTexture();
  return {
    texture,
    geometry: new PlaneGeometry(SIZE_FACTOR, SIZE_FACTOR)
      .rotateX(-Math.PI / 2)
      .translate(0, FLOOR_OFFSET, 0),
    material: new MeshBasicMaterial({
      map: texture,
      transparent: true,
      depthWrite: false,
      ...DECAL_MATERIAL_PROPERTIES,
    }),
  };
}

/** Draws a blob shadow under each of `objects`, all in one draw call. */
export function PropShadows({ objects, propsById }) {
  const resources = useMemo(() => createShadowResources(), []);
  useEffect(
    () => () => Object.values(resources).forEach((resource) => resource.dispose()),
    [resources],
  );

  const matrices = objects.map((object) => {
    const { width, depth } = propsById.get(object.propId).size;
    return createObjectMatrix(object).scale(new Vector3(width, 1, depth));
  });
  return (
    <InstancedCopies
      name="propShadows"
      geometry={resources.geometry}
      material={resources.material}
      matrices={matrices}
      renderOrder={RENDER_ORDER.floorMark}
    />
  );
}
