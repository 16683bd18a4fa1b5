import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createTestVoice } from './createTestVoice.js';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function TestSafeAreaProvider({ children }) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>;
}

/** Returns the services that every screen needs, with a test's own added. */
export function createTestServices(overrides) {
  return {
    apiUrl: 'http://127.0.0.1',
    Canvas: () => null,
    files: { clearCache: jest.fn() },
    orientation: { setRotationAllowed: jest.fn() },
    SafeAreaProvider: TestSafeAreaProvider,
    screenReader: {
      isEnabled: async () => false,
      subscribeToChanges: () => () => {},
      queueAnnouncement: jest.fn(),
    },
    uploadFiles: { deleteAllDraftFiles: jest.fn() },
    voice: createTestVoice(),
    ...overrides,
  };
}
