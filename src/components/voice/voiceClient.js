import { useSyncExternalStore } from 'react';
import { createObservableValue } from '../../data/observableValue.js';
import {
  refreshMicrophonePermission,
  requestMicrophonePermission,
} from './microphonePermission.js';
import { startVoiceCall } from './voiceCall.js';

/**
 * @typedef {object} VoiceState
 * @property {'connecting' | 'connected' | 'unavailable' | 'unsupported'} connectionStatus
 * @property {'muted' | 'unmuting' | 'unmuted'} microphoneStatus
 * @property {{ mute: () => void, unmute: () => Promise<void> } | null} microphone Null until the
 *   native modules have loaded.
 */

/** @type {VoiceState} */
const INITIAL_STATE = {
  connectionStatus: 'connecting',
  microphoneStatus: 'muted',
  microphone: null,
};

const voiceState = createObservableValue(INITIAL_STATE);

function updateState(changes) {
  voiceState.setValue({ ...voiceState.getValue(), ...changes });
}

async function loadEngine(voice) {
  // iOS opens the microphone even to listen, so the prompt cannot wait for the first unmute.
  if ((await refreshMicrophonePermission(voice)) === 'undetermined') {
    await requestMicrophonePermission(voice);
  }
  return voice.loadEngine();
}

/** Starts voice in the session that the socket has joined. Returns the function that stops it. */
export function startVoice(world, voice) {
  let call = null;
  let isStopped = false;

  function reportUnsupported() {
    if (!isStopped) updateState({ connectionStatus: 'unsupported' });
  }

  async function startCall() {
    const engine = await loadEngine(voice);
    if (isStopped) return;
    call = startVoiceCall(world, engine, updateState);
    updateState({ microphone: call.microphone });
  }

  if (voice.isSupported()) startCall().catch(reportUnsupported);
  else reportUnsupported();

  return function stopVoice() {
    isStopped = true;
    call?.stop();
    voiceState.setValue(INITIAL_STATE);
  };
}

/** @returns {VoiceState} */
export function useVoiceState() {
  return useSyncExternalStore(voiceState.subscribe, voiceState.getValue);
}
