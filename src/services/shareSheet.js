import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { getCacheDirectory } from './files.js';

/** Opens the system's share sheet. Android ignores `url`, so a link belongs in `message`. */
async function shareText(message) {
  await Share.share({ message });
}

/**
 * Opens the share sheet with a file. The receiving app can read it after this resolves, so it stays
 * in the cache, which a sign-out clears.
 *
 * @param {{ fileName: string, mimeType: string, bytes: Uint8Array }} attachment
 */
async function shareFile({ fileName, mimeType, bytes }) {
  const file = new File(getCacheDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export const shareSheet = { shareText, shareFile };
