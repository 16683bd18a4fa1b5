import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createObservableValue } from '../../data/observableValue.js';
import { useServices } from '../../global/services.js';

const microphonePermission = createObservableValue(null);

export async function refreshMicrophonePermission(voice) {
  microphonePermission.setValue(await voice.getMicrophonePermission());
  return microphonePermission.getValue();
}

/** Shows the system's prompt, if the system still allows it. */
export async function requestMicrophonePermission(voice) {
  microphonePermission.setValue(await voice.requestMicrophonePermission());
  return microphonePermission.getValue();
}

/**
 * Follows a change that the user makes in Settings.
 *
 * @returns {'granted' | 'denied' | 'undetermined' | null} Null until it has been read.
 */
export function useMicrophonePermission() {
  const { voice } = useServices();
  useEffect(() => {
    refreshMicrophonePermission(voice);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshMicrophonePermission(voice);
    });
    return () => subscription.remove();
  }, [voice]);
  return useSyncExternalStore(microphonePermission.subscribe, microphonePermission.getValue);
}
