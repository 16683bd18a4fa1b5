import { useState } from 'react';
import { useAutomaticRetry } from '../../../data/useAutomaticRetry.js';
import { AnimatedModel } from '../../content/AnimatedModel.js';
import { useContentModel } from '../../content/useContentModel.js';
import { useWorld, useWorldFrame } from '../../world/worldContext.js';
import { getItemStatus } from '../statusMessages.js';
import { usePresentedItem } from '../usePresentedItem.js';
import { PLACEHOLDER_SIZE, getContentSize } from './contentSize.js';
import { ALPHA_THRESHOLD, getFileCacheKey, usePictureTexture } from './usePictureTexture.js';
import { useStatusTexture } from './useStatusTexture.js';

/** Metres from the camera, at scale 1, at which a picture gains and loses its full resolution. */
const DETAIL_DISTANCES = { enter: 5, exit: 8 };

/**
 * Draws a content item in a WorldRenderer: a model, an image, a video's poster or the first slide.
 * It draws a placeholder while the item loads, and for a viewer who may not read it.
 *
 * @param {object} props
 * @param {string} props.contentId
 * @param {import('@rotunda/protocol/layout.js').Pose} props.pose The bottom centre.
 * @param {number} [props.scale]
 */
export function ContentObject({ contentId, pose, scale = 1 }) {
  const { item, ...loadState } = usePresentedItem(contentId);
  return (
    <group
      name="contentObject"
      position={[pose.x, pose.y, pose.z]}
      rotation-y={pose.yaw}
      scale={scale}
    >
      {!item && <Placeholder status={getItemStatus(loadState)} />}
      {item?.type === 'model' && <Model item={item} />}
      {item && item.type !== 'model' && <Picture item={item} pose={pose} scale={scale} />}
    </group>
  );
}

function Model({ item }) {
  const { clock } = useWorld();
  const { model, error, retry } = useContentModel(item);
  useAutomaticRetry(error !== null, retry);
  if (!model) return <Placeholder status={error ? 'failed' : 'loading'} />;
  return <AnimatedModel model={model} getTimeSeconds={() => clock.timeSeconds} />;
}

/** A distant picture uses its thumbnail, which takes a tenth of the texture memory. */
function Picture({ item, pose, scale }) {
  const { cameraRig } = useWorld();
  const [isNear, setIsNear] = useState(false);
  useWorldFrame(() => {
    const maxDistance = isNear ? DETAIL_DISTANCES.exit : DETAIL_DISTANCES.enter;
    setIsNear(cameraRig.camera.position.distanceTo(pose) < maxDistance * scale);
  });

  // Only an image with transparency is a PNG, and its thumbnail is opaque.
  const hasTransparency = getFileCacheKey(item.fileUrl).endsWith('.png');
  const isDetailed = item.type !== 'video' && (isNear || hasTransparency);
  const { texture, hasFailed } = usePictureTexture(isDetailed ? item.fileUrl : item.thumbnailUrl);
  if (!texture) return <Placeholder status={hasFailed ? 'failed' : 'loading'} />;
  return <PictureMesh name="picture" size={getContentSize(item)} texture={texture} />;
}

function Placeholder({ status }) {
  const texture = useStatusTexture(PLACEHOLDER_SIZE, status);
  return texture && <PictureMesh name="placeholder" size={PLACEHOLDER_SIZE} texture={texture} />;
}

/** A flat box, because the back of a double-sided plane is mirrored. */
function PictureMesh({ name, size: { width, height, depth }, texture }) {
  return (
    <mesh name={name} position-y={height / 2}>
      <boxGeometry args={[width, height, depth]} />
      <meshBasicMaterial map={texture} alphaTest={ALPHA_THRESHOLD} />
    </mesh>
  );
}
