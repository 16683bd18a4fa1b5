import { VOICE_SERVER_EVENTS } from '@rotunda/protocol/voice.js';
import { AppState } from 'react-native';
import { subscribeToEvent } from '../../data/socketClient.js';
import { createMicrophone } from './microphone.js';
import { startVoiceConnection } from './voiceConnection.js';

/**
 * Runs the audio session, the connection and the microphone for one `session:join`. Only the
 * user's own `unmute` opens the microphone; an interruption that ends does not.
 *
 * @param {(changes: Partial<import('./voiceClient.js').VoiceState>) => void} updateState
 */
export function startVoiceCall(world, engine, updateState) {
  engine.startAudioSession();
  const connection = startVoiceConnection(world, engine, {
    onStatusChange: (connectionStatus) => updateState({ connectionStatus }),
    onCaptureStop: () => microphone.mute(),
  });
  const microphone = createMicrophone(engine, {
    onTrackChange: connection.setMicrophoneTrack,
    onStatusChange: (microphoneStatus) => updateState({ microphoneStatus }),
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') engine.startAudioSession();
    else microphone.mute();
  });
  const unsubscribeFromInterruptions = engine.subscribeToInterruptions(microphone.mute);
  const unsubscribeFromMutes = subscribeToEvent(VOICE_SERVER_EVENTS.muted, microphone.mute);

  function stop() {
    appStateSubscription.remove();
    unsubscribeFromInterruptions();
    unsubscribeFromMutes();
    connection.stop();
    microphone.close();
    engine.stopAudioSession();
  }

  return { microphone, stop };
}
