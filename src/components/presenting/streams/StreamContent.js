import { StyleSheet, View } from 'react-native';
import { colors } from '../../../global/theme.js';
import { ZoomableImage } from '../../content/viewers/ZoomableImage.js';
import { Button } from '../../ui/Button.js';
import { StatusCard } from '../../world/controls/StatusCard.js';
import { useWorld } from '../../world/worldContext.js';
import { approveStreamHost } from '../presentingSlices.js';
import { STATUS_MESSAGES } from '../statusMessages.js';
import { VideoSurface } from '../video/VideoSurface.js';
import { formatSlidePosition, usePageTurning } from './SlideControls.js';

function Picture({ stream, item }) {
  const { turnPage } = usePageTurning(stream, item);
  const isSlide = stream.type === 'slides';
  return (
    <ZoomableImage
      url={isSlide ? item.pageUrls[stream.pageIndex] : item.fileUrl}
      aspectRatio={item.width / item.height}
      label={isSlide ? `${item.title}. ${formatSlidePosition(stream, item)}` : item.title}
      onSwipe={turnPage}
    />
  );
}

function HostPrompt({ stream, host }) {
  const world = useWorld();
  return (
    <StatusCard
      icon={STATUS_MESSAGES.untrusted.icon}
      title="Play video from another site?"
      message={`Your phone will connect to ${host}, which can see your network address.`}
    >
      <Button label="Play video" onPress={() => approveStreamHost(world, stream)} />
    </StatusCard>
  );
}

function StreamStatus({ stream, details: { status, host, retry } }) {
  if (status === 'untrusted') return <HostPrompt stream={stream} host={host} />;
  return (
    <StatusCard {...STATUS_MESSAGES[status]}>
      {status === 'failed' && (
        <Button variant="onBrandOutline" label="Try now" onPress={() => retry()} />
      )}
    </StatusCard>
  );
}

/** Fills its parent with a stream, or with the reason that it cannot be shown. */
export function StreamContent({ stream, details }) {
  const { item, status } = details;
  return (
    <>
      {stream.type === 'video' ? <VideoSurface /> : item && <Picture stream={stream} item={item} />}
      {status in STATUS_MESSAGES && (
        <View style={[StyleSheet.absoluteFill, styles.status]}>
          <StreamStatus stream={stream} details={details} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { backgroundColor: colors.heading },
});
