import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { SeekBar } from '../../ui/SeekBar.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { useIsLandscape } from '../../ui/useIsLandscape.js';
import { CHAT_TAB_ID, useDrawer } from '../../world/chat/DrawerProvider.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';
import { PlayPauseButton } from './PlayPauseButton.js';

const SKIP_SEC = 10;

/** In the order that the speed button steps through them. */
const SPEEDS = [1, 1.25, 1.5, 2, 0.5];

/** The timeline and its buttons: two rows in portrait, and one in landscape. */
export function TransportBar() {
  const playback = usePlayback();
  const { positionSec, durationSec } = usePlaybackState();
  const { openDrawer } = useDrawer();
  const isLandscape = useIsLandscape();

  return (
    <View role="toolbar" aria-label="Playback" style={[styles.bar, isLandscape && styles.wideBar]}>
      <View style={[styles.timeline, isLandscape && styles.wideTimeline]}>
        <SeekBar
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={(seconds) => playback.seekTo(seconds * SECOND_MS)}
        />
      </View>
      <View style={styles.buttons}>
        <SpeedButton />
        <IconButton
          variant="onBrand"
          icon="rewind-10"
          label={`Back ${SKIP_SEC} seconds`}
          onPress={() => playback.skipBy(-SKIP_SEC * SECOND_MS)}
        />
        <PlayPauseButton />
        <IconButton
          variant="onBrand"
          icon="fast-forward-10"
          label={`Forward ${SKIP_SEC} seconds`}
          onPress={() => playback.skipBy(SKIP_SEC * SECOND_MS)}
        />
        <IconButton
          variant="onBrand"
          icon="message-text-outline"
          label="Chat"
          onPress={() => openDrawer(CHAT_TAB_ID)}
        />
      </View>
    </View>
  );
}

function SpeedButton() {
  const { setSpeed } = usePlayback();
  const { speed } = usePlaybackState();
  return (
    <Touchable
      aria-label={`Speed ${speed}×`}
      accessibilityHint="Changes the playback speed"
      onPress={() => setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length])}
      style={styles.speedButton}
    >
      <Text variant="bodyStrong" color={colors.white} maxFontSizeMultiplier={maxFontScales.control}>
        {speed}×
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    direction: 'ltr',
    paddingHorizontal: spacing.small,
    paddingBottom: spacing.medium,
    borderRadius: radii.panel,
    backgroundColor: colors.worldControl,
  },
  wideBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.tiny,
    paddingBottom: spacing.tiny,
  },
  timeline: { flexDirection: 'row', paddingHorizontal: spacing.small },
  wideTimeline: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  speedButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
