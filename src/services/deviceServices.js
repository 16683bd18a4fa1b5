import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { resolveApiUrl } from './apiUrl.js';
import { authBrowser } from './authBrowser.js';
import { DateTimeInput } from './DateTimeInput.js';
import { captureCanvas } from './captureCanvas.js';
import { DeviceCanvas } from './DeviceCanvas.js';
import { files } from './files.js';
import { localNotifications } from './localNotifications.js';
import { orientation } from './orientation.js';
import { screenReader } from './screenReader.js';
import { shareSheet } from './shareSheet.js';
import { uploadFiles } from './uploadFiles.js';
import { voice } from './voice.js';

/** The adapters that need a phone. Components get them from `useServices()`. */
export const deviceServices = {
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
  authBrowser,
  Canvas: DeviceCanvas,
  DateTimeInput,
  captureCanvas,
  files,
  localNotifications,
  orientation,
  SafeAreaProvider,
  screenReader,
  shareSheet,
  uploadFiles,
  voice,
};
