async function replaceScheduled(notifications) {
  window.scheduledNotifications = notifications;
}

/** The stand-in for `src/services/localNotifications.js`. It shows nothing; tests read the list. */
export const previewLocalNotifications = {
  requestPermission: async () => {},
  replaceScheduled,
  removeAll: () => replaceScheduled([]),
  subscribeToPresses: () => () => {},
};
