import * as Haptics from 'expo-haptics';

const PLAY_FUNCTIONS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {'selection' | 'impact' | 'success' | 'error'} kind */
export async function playHaptic(kind) {
  const playback = PLAY_FUNCTIONS[kind]();
  try {
    await playback;
  } catch {
    // The call rejects on a device without a vibration motor.
  }
}
