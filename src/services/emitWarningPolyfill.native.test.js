// These modules use native objects or the app manifest on load, which jest-expo does not provide.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-linking', () => ({ createURL: (path) => `rotunda://${path}` }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: () => {} }));

const { emitWarning } = process;

beforeEach(() => {
  jest.resetModules();
  jest.dontMock('./emitWarningPolyfill.js');
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  // As in React Native.
  process.emitWarning = undefined;
});

afterEach(() => {
  process.emitWarning = emitWarning;
});

test('the phone entry point loads and registers the app', () => {
  require('../../index.js');

  expect(require('react-native').AppRegistry.getAppKeys()).toContain('main');
});

test('the phone entry point throws without the polyfill', () => {
  jest.doMock('./emitWarningPolyfill.js', () => ({}));

  expect(() => require('../../index.js')).toThrow('process.emitWarning is not a function');
});
