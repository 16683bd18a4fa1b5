import { Share } from 'react-native';

/** Opens the system's share sheet. Android ignores `url`, so a link belongs in `message`. */
async function shareText(message) {
  await Share.share({ message });
}

export const shareSheet = { shareText };
