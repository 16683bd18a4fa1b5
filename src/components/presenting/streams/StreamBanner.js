import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton.js';
import { Touchable } from '../../ui/Touchable.js';
import { WorldCard, WorldCardLabel } from '../../world/controls/WorldCard.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import { setOpenStream } from '../presentingSlices.js';
import { selectMainStream, selectSelectedObject, selectStreams } from '../selectors.js';
import { STATUS_MESSAGES } from '../statusMessages.js';
import { ScreensSheet } from './ScreensSheet.js';
import { SlideControls, formatSlidePosition } from './SlideControls.js';
import { useStreamDetails } from './useStreamDetails.js';
import { PlayButton, VideoProgressText, VideoSoundButton } from './VideoControls.js';

/** The panel of an edited object hides the banner. */
function selectBannerStream(state) {
  return selectSelectedObject(state) ? null : selectMainStream(state);
}

function getSubtitle(stream, { item, status, screenName }) {
  if (status in STATUS_MESSAGES) return STATUS_MESSAGES[status].summary;
  if (stream.type === 'video') return <VideoProgressText stream={stream} />;
  return stream.type === 'slides' ? formatSlidePosition(stream, item) : screenName;
}

function StreamCard({ stream }) {
  const world = useWorld();
  const { openSheet } = useWorldSheet();
  const streamCount = useWorldSelector(selectStreams).length;
  const details = useStreamDetails(stream);
  const isShowing = !(details.status in STATUS_MESSAGES);
  const openStream = () => setOpenStream(world, stream.id);

  return (
    <WorldCard role="toolbar" aria-label="On screen">
      <Touchable onPress={openStream} style={styles.label}>
        <WorldCardLabel
          icon={details.icon}
          title={details.title}
          subtitle={getSubtitle(stream, details)}
        />
      </Touchable>
      {isShowing && stream.type === 'slides' && (
        <SlideControls stream={stream} item={details.item} />
      )}
      {isShowing && stream.type === 'video' && (
        <>
          <PlayButton stream={stream} />
          <VideoSoundButton />
        </>
      )}
      {streamCount > 1 ? (
        <IconButton
          variant="onBrand"
          icon="monitor-multiple"
          label={`All ${streamCount} screens`}
          onPress={() => openSheet(ScreensSheet)}
        />
      ) : (
        <IconButton
          variant="onBrand"
          icon="fullscreen"
          label="Open full screen"
          onPress={openStream}
        />
      )}
    </WorldCard>
  );
}

/** Says what is on screen, and opens it full screen without the 3D view. */
export function StreamBanner() {
  const stream = useWorldSelector(selectBannerStream);
  return stream && <StreamCard stream={stream} />;
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row' },
});
