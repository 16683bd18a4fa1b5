import { useEffect, useMemo } from 'react';
import { DECAL_MATERIAL_PROPERTIES } from '../../scene/renderSettings.js';
import { createSignGeometry } from '../../scene/signGeometry.js';
import { useTexture } from './useTexture.js';

/** Draws the image at `url` as large as fits on `sign`. Until it loads, the sign stays blank. */
export function SignQuad({ sign, url, cacheKey }) {
  const { texture } = useTexture(url, cacheKey);
  return texture && <SignMesh sign={sign} texture={texture} />;
}

function SignMesh({ sign, texture }) {
  const aspectRatio = texture.image.width / texture.image.height;
  const geometry = useMemo(() => createSignGeometry(sign, aspectRatio), [sign, aspectRatio]);
  useEffect(() => () => geometry.dispose(), [geometry]);
  return (
    <mesh name="sign" geometry={geometry}>
      <meshBasicMaterial
        map={texture}
        transparent
        depthWrite={false}
        {...DECAL_MATERIAL_PROPERTIES}
      />
    </mesh>
  );
}
