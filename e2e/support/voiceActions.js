import { expect } from '@playwright/test';
import { getButton } from './appActions.js';

const TONE_FREQUENCY = 440;

/** Spectrum levels in dB. The decoded tone measures about -25. */
const AUDIBLE_LEVEL = -45;
const SILENT_LEVEL = -80;

/** Runs in the page. Headless Chromium has no microphone, so this supplies one that captures a tone. */
function replaceMicrophoneWithTone(frequency) {
  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'granted') throw new DOMException(`Permission is ${state}`, 'NotAllowedError');
    const audioContext = new AudioContext();
    const oscillator = new OscillatorNode(audioContext, { frequency });
    const destination = audioContext.createMediaStreamDestination();
    oscillator.connect(new GainNode(audioContext, { gain: 0.3 })).connect(destination);
    oscillator.start();
    return destination.stream;
  };
}

/** Runs in the page. Returns the highest level at `frequency` in half a second of decoded audio. */
async function measureDecodedLevel(frequency) {
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { smoothingTimeConstant: 0 });
  for (const { srcObject } of document.querySelectorAll('audio.voice-track')) {
    audioContext.createMediaStreamSource(srcObject).connect(analyser);
  }
  const spectrum = new Float32Array(analyser.frequencyBinCount);
  const binIndex = Math.round((frequency * analyser.fftSize) / audioContext.sampleRate);
  let level = -Infinity;
  while (audioContext.currentTime < 0.5) {
    await new Promise(requestAnimationFrame);
    analyser.getFloatFrequencyData(spectrum);
    level = Math.max(level, spectrum[binIndex]);
  }
  await audioContext.close();
  return level;
}

/** The `openApp` options of a page with real WebRTC whose microphone captures a tone. */
export const WITH_VOICE = {
  query: { voice: 'webrtc' },
  beforeLoad: (page) => page.addInitScript(replaceMicrophoneWithTone, TONE_FREQUENCY),
};

export async function unmuteMicrophone(page) {
  await getButton(page, 'Unmute').click();
  await expect(getButton(page, 'Mute')).toBeVisible();
}

function pollToneLevel(page) {
  return expect.poll(() => page.evaluate(measureDecodedLevel, TONE_FREQUENCY), { intervals: [0] });
}

export function expectTone(page) {
  return pollToneLevel(page).toBeGreaterThan(AUDIBLE_LEVEL);
}

export function expectSilence(page) {
  return pollToneLevel(page).toBeLessThan(SILENT_LEVEL);
}

/** Returns the playback volume of each downstream track. */
export function getTrackVolumes(page) {
  return page
    .locator('audio.voice-track')
    .evaluateAll((elements) => elements.map(({ volume }) => volume));
}
