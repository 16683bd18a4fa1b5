import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const AUDIO_FOCUS_LOSS_EVENTS = ['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT'];

/** `video` selects the loudspeaker unless a headset is connected; `audio` would select the earpiece. */
const AUDIO_SESSION_OPTIONS = { media: 'video' };

/**
 * @typedef {object} VoiceEngine
 * @property {(configuration: RTCConfiguration) => RTCPeerConnection} createPeerConnection
 * @property {() => Promise<{ track: MediaStreamTrack, close: () => void }>} openMicrophone
 * @property {(track: MediaStreamTrack) => { setVolume: (volume: number) => void, stop: () => void }} playTrack
 * @property {() => void} startAudioSession A repeated call regains the audio focus.
 * @property {() => void} stopAudioSession
 * @property {(listener: () => void) => () => void} subscribeToInterruptions
 */

/** Without this permission, Android 12 and later skip Bluetooth headsets. */
async function requestBluetoothPermission() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Only Android reports a call this way. On iOS the app becomes inactive, or capture stops. */
function subscribeToInterruptions(listener) {
  const subscription = DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }) => {
    if (AUDIO_FOCUS_LOSS_EVENTS.includes(eventText)) listener();
  });
  return () => subscription.remove();
}

/** @returns {Promise<VoiceEngine>} */
async function loadEngine() {
  // Loaded here, because react-native-webrtc throws on import in a build without its native module.
  const { RTCPeerConnection, mediaDevices } = require('react-native-webrtc');
  const { default: inCallManager } = require('react-native-incall-manager');
  await requestBluetoothPermission();

  async function openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    function close() {
      track.stop();
      stream.release();
    }
    return { track, close };
  }

  return {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    openMicrophone,
    // A remote track plays by itself, and ends with its connection.
    playTrack: (track) => ({ setVolume: (volume) => track._setVolume(volume), stop: () => {} }),
    startAudioSession: () => inCallManager.start(AUDIO_SESSION_OPTIONS),
    stopAudioSession: () => inCallManager.stop(),
    subscribeToInterruptions,
  };
}

/** A microphone permission is 'granted', 'denied' or 'undetermined'. */
export const voice = {
  isSupported: () => Boolean(NativeModules.WebRTCModule && NativeModules.InCallManager),
  getMicrophonePermission: async () => (await getRecordingPermissionsAsync()).status,
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  loadEngine,
};
