import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';
import { liveWorld } from '../../world/liveWorld.js';
import { selectIsJoined } from '../../world/state/selectors.js';
import { usePlayback } from './playbackContext.js';
import { createVoiceMixer } from './voiceMixer.js';

const UPDATE_INTERVAL_MS = 100;

/** Mixing keeps the voices from taking the audio focus from a recorded video. */
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

/** Plays the recorded voices at the volume that the camera's position gives them. */
export function VoicePlayback() {
  const playback = usePlayback();

  useEffect(() => {
    // Changing the audio mode would close the microphone of a live session under this screen.
    if (!selectIsJoined(liveWorld.store.getState())) setAudioModeAsync(AUDIO_MODE);
    const mixer = createVoiceMixer(playback, createAudioPlayer);
    const timer = setInterval(mixer.updatePlayers, UPDATE_INTERVAL_MS);
    // Timers stop in the background, so a pause must not wait for the next one.
    const unsubscribe = playback.state.subscribe(mixer.updatePlayers);
    return () => {
      clearInterval(timer);
      unsubscribe();
      mixer.releasePlayers();
    };
  }, [playback]);

  return null;
}
