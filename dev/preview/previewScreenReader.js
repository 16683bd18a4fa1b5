/**
 * The stand-in for `src/services/screenReader.js`, because a page cannot detect a screen reader.
 * The query parameter `screenReader=on` turns it on, and `window.announcements` lists its speech.
 */
const isEnabled = new URLSearchParams(window.location.search).get('screenReader') === 'on';

window.announcements = [];

export const previewScreenReader = {
  isEnabled: async () => isEnabled,
  subscribeToChanges: () => () => {},
  queueAnnouncement(message) {
    if (isEnabled) window.announcements.push(message);
  },
};
