import { AccessibilityInfo } from 'react-native';

/** VoiceOver and TalkBack. */
export const screenReader = {
  /** @returns {Promise<boolean>} */
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  /** Calls `listener(isEnabled)` on each change. Returns the unsubscribe function. */
  subscribeToChanges(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },

  /** Speaks `message` without interrupting the current speech. */
  queueAnnouncement(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
};
