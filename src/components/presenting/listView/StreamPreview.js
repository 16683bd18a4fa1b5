import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../global/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { setOpenStream } from '../presentingSlices.js';
import { selectMainStream, selectOpenStream } from '../selectors.js';
import { STATUS_MESSAGES } from '../statusMessages.js';
import { formatSlidePosition } from '../streams/SlideControls.js';
import { useStreamDetails } from '../streams/useStreamDetails.js';
import { VideoSurface } from '../video/VideoSurface.js';

const PREVIEW_ASPECT_RATIO = 16 / 9;

/** The picture of the stream that StreamBanner describes, for list view. */
export function StreamPreview() {
  const stream = useWorldSelector(selectMainStream);
  const openStream = useWorldSelector(selectOpenStream);
  // The full-screen view needs the only video surface.
  return stream && !openStream && <StreamPicture stream={stream} />;
}

function StreamPicture({ stream }) {
  const world = useWorld();
  const { item, title, status } = useStreamDetails(stream);
  const isSlide = stream.type === 'slides' && item !== null;
  const label = isSlide ? `${title}. ${formatSlidePosition(stream, item)}` : title;
  const hasPicture = !(status in STATUS_MESSAGES);
  useAnnouncement(hasPicture ? `On screen: ${label}` : null);
  const isVideoLoading = stream.type === 'video' && status === 'loading';
  if (!hasPicture && !isVideoLoading) return null;

  return (
    <Touchable
      aria-label={`On screen: ${label}`}
      accessibilityHint="Opens it full screen"
      onPress={() => setOpenStream(world, stream.id)}
      style={styles.frame}
    >
      <View style={styles.picture}>
        {stream.type === 'video' ? (
          <VideoSurface />
        ) : (
          <Image
            source={isSlide ? item.pageUrls[stream.pageIndex] : item.fileUrl}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: spacing.small,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.heading,
  },
  picture: { width: '100%', aspectRatio: PREVIEW_ASPECT_RATIO, pointerEvents: 'none' },
});
