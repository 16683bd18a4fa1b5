import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useEffect } from 'react';
import { Text } from 'react-native';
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
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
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

test('a screen can navigate to the path of the notification that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: 'event' } } } },
  });
  const Stack = createStackNavigator();
  const linking = { enabled: false, prefixes: [], config: { screens: { Event: 'event' } } };
  function HomeScreen() {
    const linkTo = useLinkTo();
    useEffect(() => localNotifications.subscribeToPresses((path) => linkTo(`/${path}`)), [linkTo]);
    return null;
  }

  await render(
    <NavigationContainer linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Event">{() => <Text>Event page</Text>}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(screen.getByText('Event page')).toBeOnTheScreen();
});
