import { countCharacters } from '@rotunda/protocol/text.js';
import { MathUtils } from 'three';
import { useAutomaticRetry } from '../../data/useAutomaticRetry.js';
import { ALPHA_THRESHOLD } from '../presenting/scene/usePictureTexture.js';
import { getSignImageUrl } from '../world/renderer/signImageUrl.js';
import { useTexture } from '../world/renderer/useTexture.js';

const HEIGHT = 0.5;
const DEPTH = 0.002;
const CHARACTER_WIDTH = 0.15;
const WIDTH_RANGE = { min: 1, max: 5 };

/** The `{ width, height, depth }` of a TextPlate in metres. */
export function getTextPlateSize(text) {
  const width = HEIGHT + CHARACTER_WIDTH * countCharacters(text);
  return {
    width: MathUtils.clamp(width, WIDTH_RANGE.min, WIDTH_RANGE.max),
    height: HEIGHT,
    depth: DEPTH,
  };
}

/** A plate of `color` with `text` on both sides. It stands at `y`, and is blank until its image loads. */
export function TextPlate({ text, color, y = 0 }) {
  const size = getTextPlateSize(text);
  const { texture, error, retry } = useTexture(
    getSignImageUrl(size, { style: 'label', text, color }),
  );
  useAutomaticRetry(error !== null, retry);
  return (
    <mesh name="textPlate" position-y={y + size.height / 2}>
      <boxGeometry args={[size.width, size.height, size.depth]} />
      {texture ? (
        <meshBasicMaterial key="image" map={texture} alphaTest={ALPHA_THRESHOLD} />
      ) : (
        <meshBasicMaterial key="blank" color={color} />
      )}
    </mesh>
  );
}
