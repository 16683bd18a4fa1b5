import * as Notifications from 'expo-notifications';
import { localNotifications } from './localNotifications.js';

jest.mock('expo-notifications', () => {
  let scheduledRequests = [];
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getAllScheduledNotificationsAsync: async () => scheduledRequests,
    scheduleNotificationAsync: async (request) => scheduledRequests.push(request),
    cancelAllScheduledNotificationsAsync: async () => {
      scheduledRequests = [];
    },
    dismissAllNotificationsAsync: jest.fn(),
  };
});

function buildReminder(id) {
  return { id, title: 'Meetup', body: 'Starts soon.', path: `event/${id}`, date: new Date() };
}

async function getScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

test('keeps only the last of two overlapping schedules', async () => {
  localNotifications.replaceScheduled([buildReminder('first')]);
  await localNotifications.replaceScheduled([buildReminder('second')]);

  expect(await getScheduledIds()).toEqual(['second']);
});

test('removeAll also removes a schedule that is still in progress', async () => {
  const scheduling = localNotifications.replaceScheduled([buildReminder('first')]);
  await Promise.all([scheduling, localNotifications.removeAll()]);

  expect(await getScheduledIds()).toEqual([]);
});

test('schedules nothing without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await localNotifications.replaceScheduled([buildReminder('first')]);

  expect(await getScheduledIds()).toEqual([]);
});
