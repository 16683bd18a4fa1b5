import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../global/theme.js';
import { ReportContentButton } from '../../reports/ReportContentButton.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';
import { useBackButton } from '../../ui/useBackButton.js';
import { ControlsFrame } from '../../world/controls/ControlsFrame.js';
import { TopBar } from '../../world/controls/TopBar.js';
import { WorldCard } from '../../world/controls/WorldCard.js';
import { useWorld, useWorldSelector, useWorldTap } from '../../world/worldContext.js';
import { useFullScreenView } from '../../world/worldVisibility.js';
import { setOpenStream } from '../presentingSlices.js';
import { findStream, selectOpenStream, selectStreams } from '../selectors.js';
import { hasVideoPicture } from '../video/videoPlayback.js';
import { SlideControls, formatSlidePosition } from './SlideControls.js';
import { StreamContent } from './StreamContent.js';
import { useStopStream } from './useStopStream.js';
import { useStreamDetails } from './useStreamDetails.js';
import { VideoControls } from './VideoControls.js';

function StreamControls({ stream, details: { item, status } }) {
  if (stream.type === 'video') {
    return hasVideoPicture(status) && <VideoControls stream={stream} style={styles.controls} />;
  }
  if (stream.type !== 'slides' || !item) return null;
  return (
    <WorldCard style={styles.slideControls}>
      <SlideControls stream={stream} item={item}>
        <Text variant="count" color={colors.white} aria-live="polite" style={styles.position}>
          {formatSlidePosition(stream, item)}
        </Text>
      </SlideControls>
    </WorldCard>
  );
}

function FullScreenStream({ stream, badges, actions }) {
  const world = useWorld();
  const details = useStreamDetails(stream);
  const stopStream = useStopStream(stream);
  const [areControlsShown, setAreControlsShown] = useState(true);
  const closeViewer = () => setOpenStream(world, null);
  useFullScreenView();
  useBackButton(true, closeViewer);

  const toggleButton = (
    <IconButton
      variant="world"
      icon={areControlsShown ? 'eye-off-outline' : 'eye-outline'}
      label={areControlsShown ? 'Hide controls' : 'Show controls'}
      onPress={() => setAreControlsShown(!areControlsShown)}
    />
  );
  // The badges say that the session is being recorded, so they stay.
  const minimalBar = (
    <View style={styles.minimalBar}>
      {badges}
      {toggleButton}
    </View>
  );
  const topBar = (
    <TopBar
      title={details.title}
      subtitle={details.screenName}
      badges={badges}
      backLabel="Close full screen"
      onBack={closeViewer}
    >
      {details.item && <ReportContentButton variant="world" item={details.item} />}
      {stopStream && (
        <IconButton
          variant="world"
          icon="stop-circle-outline"
          label="Stop showing"
          onPress={stopStream}
        />
      )}
      {toggleButton}
    </TopBar>
  );

  return (
    <View role="region" aria-label="Full screen" style={[StyleSheet.absoluteFill, styles.viewer]}>
      <StreamContent stream={stream} details={details} />
      <ControlsFrame
        top={areControlsShown ? topBar : minimalBar}
        bottomEnd={areControlsShown && actions}
        footer={areControlsShown && <StreamControls stream={stream} details={details} />}
      />
    </View>
  );
}

/**
 * Opens a stream over the whole view when its screen is tapped. Mount it after the view's controls.
 * `badges` go in its top bar, and `actions` in its bottom corner.
 *
 * @param {{ onIdleScreenTap?: (screen: object) => void }} props
 */
export function StreamViewer({ badges, actions, onIdleScreenTap }) {
  const world = useWorld();
  const streams = useWorldSelector(selectStreams);
  const openStream = useWorldSelector(selectOpenStream);

  function handleScreenTap({ screen }) {
    const stream = findStream(streams, screen);
    if (stream) setOpenStream(world, stream.id);
    else onIdleScreenTap?.(screen);
  }

  useWorldTap('screen', handleScreenTap, {
    isEnabled: streams.length > 0 || Boolean(onIdleScreenTap),
  });
  return openStream && <FullScreenStream stream={openStream} badges={badges} actions={actions} />;
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.heading },
  minimalBar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.tiny,
  },
  controls: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  slideControls: { alignSelf: 'center' },
  position: { paddingHorizontal: spacing.medium },
});
