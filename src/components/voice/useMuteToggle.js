import { ApiError } from '../../data/apiError.js';
import { useServices } from '../../global/services.js';
import { playHaptic } from '../ui/haptics.js';
import { useConfirm } from '../ui/useConfirm.js';
import { useToast } from '../ui/useToast.js';
import { useWorldSelector } from '../world/worldContext.js';
import {
  refreshMicrophonePermission,
  requestMicrophonePermission,
} from './microphonePermission.js';
import { useVoiceState } from './voiceClient.js';
import { selectCanUnmute } from './voiceSlices.js';
import { LOCKED_MESSAGE, UNAVAILABLE_MESSAGE, UNSUPPORTED_MESSAGE } from './voiceText.js';

const CAPTURE_FAILED_MESSAGE = "Your microphone didn't start. Another app may be using it.";
const SETTINGS_QUESTION = {
  title: 'Allow the microphone?',
  message: 'To talk, let Rotunda use your microphone in Settings.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

function getRefusalMessage({ connectionStatus, microphone }, canUnmute) {
  if (connectionStatus === 'unsupported') return UNSUPPORTED_MESSAGE;
  if (connectionStatus === 'unavailable') return UNAVAILABLE_MESSAGE;
  if (!canUnmute) return LOCKED_MESSAGE;
  return microphone === null ? 'Voice is still starting. Try again in a moment.' : null;
}

/** Returns the function that mutes or unmutes the user, or tells them why they stay muted. */
export function useMuteToggle() {
  const { voice } = useServices();
  const voiceState = useVoiceState();
  const canUnmute = useWorldSelector(selectCanUnmute);
  const confirm = useConfirm();
  const { showToast } = useToast();

  async function unmuteWithPermission() {
    const isGranted =
      (await refreshMicrophonePermission(voice)) === 'granted' ||
      (await requestMicrophonePermission(voice)) === 'granted';
    if (isGranted) await voiceState.microphone.unmute();
    else if (await confirm(SETTINGS_QUESTION)) voice.openSettings();
  }

  function showFailure(error) {
    showToast(error instanceof ApiError ? error.message : CAPTURE_FAILED_MESSAGE, {
      tone: 'error',
    });
  }

  return function toggleMute() {
    playHaptic('impact');
    const refusalMessage = getRefusalMessage(voiceState, canUnmute);
    if (voiceState.microphoneStatus !== 'muted') voiceState.microphone.mute();
    else if (refusalMessage) showToast(refusalMessage);
    else unmuteWithPermission().catch(showFailure);
  };
}
