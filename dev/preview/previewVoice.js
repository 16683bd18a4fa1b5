const PERMISSIONS_BY_BROWSER_STATE = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

async function openMicrophone() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  return { track, close: () => track.stop() };
}

function playTrack(track) {
  const audioElement = document.createElement('audio');
  Object.assign(audioElement, {
    className: 'voice-track',
    autoplay: true,
    srcObject: new MediaStream([track]),
  });
  document.body.append(audioElement);
  return {
    setVolume(volume) {
      audioElement.volume = volume;
    },
    stop: () => audioElement.remove(),
  };
}

async function getMicrophonePermission() {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return PERMISSIONS_BY_BROWSER_STATE[state];
}

async function requestMicrophonePermission() {
  try {
    (await openMicrophone()).close();
    return 'granted';
  } catch {
    return 'denied';
  }
}

const browserEngine = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  openMicrophone,
  playTrack,
  startAudioSession: () => {},
  stopAudioSession: () => {},
  subscribeToInterruptions: () => () => {},
};

const browserVoice = {
  isSupported: () => true,
  getMicrophonePermission,
  requestMicrophonePermission,
  openSettings: () => window.alert("Change the microphone permission in this site's settings."),
  loadEngine: async () => browserEngine,
};

const VOICE_STAND_INS = {
  webrtc: browserVoice,
  // Never connects and shows no banner, so the server forks no SFU for a test of another feature.
  none: { ...browserVoice, loadEngine: () => new Promise(() => {}) },
  // Like Expo Go.
  unsupported: { ...browserVoice, isSupported: () => false },
};

/** Selected by the `voice` query parameter. */
export const previewVoice =
  VOICE_STAND_INS[new URLSearchParams(window.location.search).get('voice') ?? 'webrtc'];
