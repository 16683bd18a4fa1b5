import { colors, shadows } from '../../global/theme.js';
import { IconButton } from '../ui/IconButton.js';
import { useMuteToggle } from './useMuteToggle.js';
import { useVoiceState } from './voiceClient.js';

const BUTTON_SIZE = 64;
const ICON_SIZE = 30;

export function MuteButton() {
  const { microphoneStatus } = useVoiceState();
  const toggleMute = useMuteToggle();
  const isUnmuted = microphoneStatus === 'unmuted';
  return (
    <IconButton
      icon={isUnmuted ? 'microphone' : 'microphone-off'}
      label={isUnmuted ? 'Mute' : 'Unmute'}
      variant={isUnmuted ? 'primary' : 'light'}
      color={isUnmuted ? colors.white : colors.error}
      size={BUTTON_SIZE}
      iconSize={ICON_SIZE}
      loading={microphoneStatus === 'unmuting'}
      onPress={toggleMute}
      style={shadows.card}
    />
  );
}
