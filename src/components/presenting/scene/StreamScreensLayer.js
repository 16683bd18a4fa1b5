import { useEffect } from 'react';
import { NoBlending } from 'three';
import { useServices } from '../../../global/services.js';
import { colors } from '../../../global/theme.js';
import { ScreenQuad } from '../../world/renderer/ScreenQuad.js';
import { selectLayout } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { findStream, selectStreams } from '../selectors.js';
import { getItemStatus } from '../statusMessages.js';
import { usePresentedItem } from '../usePresentedItem.js';
import { hasVideoPicture, useVideoPlayback } from '../video/videoPlayback.js';
import { fitWithin } from './contentSize.js';
import { ALPHA_THRESHOLD, getFileCacheKey, usePictureTexture } from './usePictureTexture.js';
import { useStatusTexture } from './useStatusTexture.js';

/** Writes transparent pixels with a depth test, so the video behind the GL view shows through. */
const CUTOUT_MATERIAL_PROPERTIES = { color: 0, opacity: 0, blending: NoBlending };
/** Draws a picture after the coplanar background that fills the rest of its screen. */
const PICTURE_GROUP_ORDER = 1;

/** A scene layer with what each screen shows. A video also needs a StreamVideoUnderlay. */
export function StreamScreensLayer() {
  const { screens } = useWorldSelector(selectLayout);
  const streams = useWorldSelector(selectStreams);
  return screens.map((screen) => {
    const stream = findStream(streams, screen);
    if (!stream) return null;
    const Screen = stream.type === 'video' ? VideoScreen : PictureScreen;
    return <Screen key={stream.id} screen={screen} stream={stream} />;
  });
}

function VideoScreen({ screen }) {
  const { status } = useVideoPlayback();
  if (!hasVideoPicture(status)) return <StatusScreen screen={screen} status={status} />;
  return <ScreenQuad screen={screen} {...CUTOUT_MATERIAL_PROPERTIES} />;
}

function PictureScreen({ screen, stream }) {
  const { item, ...loadState } = usePresentedItem(stream.contentId);
  if (!item) return <StatusScreen screen={screen} status={getItemStatus(loadState)} />;
  return <FittedPicture screen={screen} item={item} pageIndex={stream.pageIndex} />;
}

function usePrefetchedFile(signedUrl) {
  const { files } = useServices();
  useEffect(() => {
    if (!signedUrl) return;
    // A failure is reported when the file is shown.
    files.downloadFile(signedUrl, { cacheKey: getFileCacheKey(signedUrl) }).catch(() => {});
  }, [files, signedUrl]);
}

function FittedPicture({ screen, item, pageIndex }) {
  const { texture, hasFailed } = usePictureTexture(item.pageUrls[pageIndex] ?? item.fileUrl);
  usePrefetchedFile(item.pageUrls[pageIndex + 1]);
  if (!texture) return <StatusScreen screen={screen} status={hasFailed ? 'failed' : 'loading'} />;
  return (
    <>
      <ScreenQuad screen={screen} color={colors.heading} depthWrite={false} />
      <group renderOrder={PICTURE_GROUP_ORDER}>
        <ScreenQuad
          screen={{ ...screen, ...fitWithin(item, screen) }}
          map={texture}
          alphaTest={ALPHA_THRESHOLD}
        />
      </group>
    </>
  );
}

function StatusScreen({ screen, status }) {
  const texture = useStatusTexture(screen, status);
  return texture && <ScreenQuad screen={screen} map={texture} />;
}
