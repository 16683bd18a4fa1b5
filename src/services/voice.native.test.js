import { DeviceEventEmitter, PermissionsAndroid } from 'react-native';
import inCallManager from 'react-native-incall-manager';
import { voice } from './voice.js';

jest.mock('expo-audio', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-incall-manager', () => ({
  __esModule: true,
  default: { start: jest.fn() },
}));

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

test('is unsupported in a build without the native modules', () => {
  expect(voice.isSupported()).toBe(false);
});

test('starts the audio session in the mode that selects the loudspeaker', async () => {
  const engine = await voice.loadEngine();

  engine.startAudioSession();

  expect(inCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test.each([
  ['AUDIOFOCUS_LOSS_TRANSIENT', 1],
  ['AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK', 0],
])('reports %s as %i interruptions', async (eventText, expectedCallCount) => {
  const listener = jest.fn();
  const unsubscribe = (await voice.loadEngine()).subscribeToInterruptions(listener);

  DeviceEventEmitter.emit('onAudioFocusChange', { eventText });
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
