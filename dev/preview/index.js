import { registerRootComponent } from 'expo';
import { App } from '../../src/App.js';
import { liveWorld } from '../../src/components/world/liveWorld.js';
import { resolveApiUrl } from '../../src/services/apiUrl.js';
import { emulateFontScale } from './emulateFontScale.js';
import { emulateKeyboardEvents } from './emulateKeyboardEvents.js';
import { ignoreInterruptedPlayback } from './ignoreInterruptedPlayback.js';
import { capturePreviewCanvas } from './capturePreviewCanvas.js';
import { preventEmulatedClicks } from './preventEmulatedClicks.js';
import { previewAuthBrowser } from './previewAuthBrowser.js';
import { PreviewCanvas } from './PreviewCanvas.js';
import { PreviewDateTimeInput } from './PreviewDateTimeInput.js';
import { previewFiles } from './previewFiles.js';
import { previewLocalNotifications } from './previewLocalNotifications.js';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider.js';
import { previewScreenReader } from './previewScreenReader.js';
import { previewShareSheet } from './previewShareSheet.js';
import { previewUploadFiles } from './previewUploadFiles.js';
import { previewVoice } from './previewVoice.js';

// The `apiUrl` query parameter lets one export run against any server.
const configuredApiUrl =
  new URLSearchParams(window.location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

const previewServices = {
  apiUrl: resolveApiUrl(configuredApiUrl, window.location.host),
  authBrowser: previewAuthBrowser,
  Canvas: PreviewCanvas,
  DateTimeInput: PreviewDateTimeInput,
  captureCanvas: capturePreviewCanvas,
  files: previewFiles,
  localNotifications: previewLocalNotifications,
  orientation: { setRotationAllowed: () => {} },
  SafeAreaProvider: PreviewSafeAreaProvider,
  screenReader: previewScreenReader,
  shareSheet: previewShareSheet,
  uploadFiles: previewUploadFiles,
  voice: previewVoice,
};

// Poses are not in the DOM, so end-to-end tests and the console read them here.
window.liveWorld = liveWorld;

emulateFontScale();
emulateKeyboardEvents();
ignoreInterruptedPlayback();
preventEmulatedClicks();
registerRootComponent(() => <App services={previewServices} />);
