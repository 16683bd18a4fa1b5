import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let pendingWrite = Promise.resolve();

/** Runs `write` after the earlier ones, so that a schedule in progress cannot outlast a sign-out. */
function enqueueWrite(write) {
  pendingWrite = pendingWrite
    .then(write)
    .catch((error) => console.warn('Cannot update the local notifications:', error));
  return pendingWrite;
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows the system's prompt, unless the user has already answered it. */
function requestPermission() {
  return enqueueWrite(async () => {
    // Android 13 prompts only when a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  });
}

/** @param {{ id: string, title: string, body: string, path: string, date: Date }[]} notifications */
function replaceScheduled(notifications) {
  return enqueueWrite(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    await createChannel();
    for (const { id, title, body, path, date } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    }
  });
}

/** Removes the scheduled notifications and those already shown. */
function removeAll() {
  return enqueueWrite(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Calls `listener(path)` for each pressed notification, including one that launched the app. */
function subscribeToPresses(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data.path);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  // A screen's effects run before its navigator's, which rejects navigation until its own have run.
  if (launchResponse) queueMicrotask(() => handleResponse(launchResponse));
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const localNotifications = {
  requestPermission,
  replaceScheduled,
  removeAll,
  subscribeToPresses,
};
