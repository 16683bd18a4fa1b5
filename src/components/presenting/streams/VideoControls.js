import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../global/formatters.js';
import { spacing } from '../../../global/theme.js';
import { Badge } from '../../ui/Badge.js';
import { IconButton } from '../../ui/IconButton.js';
import { SeekBar } from '../../ui/SeekBar.js';
import { WorldCard } from '../../world/controls/WorldCard.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { updatePresentingView } from '../presentingSlices.js';
import { selectIsVideoMuted } from '../selectors.js';
import { useVideoTimeline } from './useVideoTimeline.js';

const PLAY_ACTIONS = {
  play: { icon: 'play', label: 'Play for everyone', changes: { isPlaying: true } },
  pause: { icon: 'pause', label: 'Pause for everyone', changes: { isPlaying: false } },
  replay: { icon: 'replay', label: 'Play again', changes: { isPlaying: true, positionSec: 0 } },
};

/** Text such as "Paused at 1:05". */
export function VideoProgressText({ stream }) {
  const { isLive, hasEnded, positionSec } = useVideoTimeline(stream);
  if (isLive) return 'Live';
  if (hasEnded) return 'Ended';
  return `${stream.isPlaying ? 'Playing' : 'Paused at'} ${formatDuration(positionSec)}`;
}

export function PlayButton({ stream }) {
  const { canControl, hasEnded, setPlayback } = useVideoTimeline(stream);
  if (!canControl) return null;
  const toggleAction = stream.isPlaying ? PLAY_ACTIONS.pause : PLAY_ACTIONS.play;
  const { changes, ...buttonProps } = hasEnded ? PLAY_ACTIONS.replay : toggleAction;
  return <IconButton variant="onBrand" onPress={() => setPlayback(changes)} {...buttonProps} />;
}

/** Silences the video for this viewer only. */
export function VideoSoundButton() {
  const world = useWorld();
  const isMuted = useWorldSelector(selectIsVideoMuted);
  return (
    <IconButton
      variant="onBrand"
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={isMuted ? 'Turn video sound on' : 'Turn video sound off'}
      onPress={() => updatePresentingView(world, { isVideoMuted: !isMuted })}
    />
  );
}

export function VideoControls({ stream, style }) {
  const { isLive, canControl, positionSec, durationSec, setPlayback } = useVideoTimeline(stream);
  return (
    <WorldCard style={style}>
      <PlayButton stream={stream} />
      <View style={[styles.timeline, !canControl && styles.inset]}>
        {isLive && <Badge tone="live" label="Live" />}
        {durationSec !== null && (
          <SeekBar
            positionSec={positionSec}
            durationSec={durationSec}
            onSeek={canControl ? (seconds) => setPlayback({ positionSec: seconds }) : undefined}
          />
        )}
      </View>
      <VideoSoundButton />
    </WorldCard>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, flexDirection: 'row' },
  inset: { paddingStart: spacing.medium },
});
