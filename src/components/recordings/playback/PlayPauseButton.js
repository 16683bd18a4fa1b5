import { sizes } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';

const ACTIONS = {
  play: { icon: 'play', label: 'Play' },
  pause: { icon: 'pause', label: 'Pause' },
  replay: { icon: 'replay', label: 'Play again' },
};

export function PlayPauseButton() {
  const playback = usePlayback();
  const { isPlaying, hasEnded, isBuffering } = usePlaybackState();
  const startAction = hasEnded ? ACTIONS.replay : ACTIONS.play;
  return (
    <IconButton
      variant="light"
      size={sizes.worldControl}
      loading={isBuffering}
      onPress={isPlaying ? playback.pause : playback.play}
      {...(isPlaying ? ACTIONS.pause : startAction)}
    />
  );
}
