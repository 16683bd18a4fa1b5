import { useLinkTo } from '@react-navigation/native';
import { EARLY_ENTRY_MINUTES, getEntryTime } from '@rotunda/protocol/events.js';
import { useEffect } from 'react';
import { invalidateResources } from '../../data/queryClient.js';
import { useServices } from '../../global/services.js';
import { REMINDERS_RESOURCE, useRemindedEventsQuery } from './api.js';

function getFutureReminders(events) {
  const reminders = events.map((event) => ({
    id: event.id,
    title: event.title,
    body: `Starts in ${EARLY_ENTRY_MINUTES} minutes. The doors are open.`,
    path: `event/${event.id}`,
    date: getEntryTime(event),
  }));
  return reminders.filter(({ date }) => date > Date.now());
}

/** Keeps one local notification scheduled for each event that the user hosts or is going to. */
export function useEventReminders() {
  const { localNotifications } = useServices();
  const linkTo = useLinkTo();
  const { data, dataUpdatedAt } = useRemindedEventsQuery();

  // `dataUpdatedAt` repeats this for unchanged events, as the permission may have been granted since.
  useEffect(() => {
    if (data) localNotifications.replaceScheduled(getFutureReminders(data.items));
  }, [data, dataUpdatedAt, localNotifications]);

  useEffect(
    () => localNotifications.subscribeToPresses((path) => linkTo(`/${path}`)),
    [linkTo, localNotifications],
  );
}

/** Returns a function that asks for the notification permission, then schedules the reminders. */
export function useEnableReminders() {
  const { localNotifications } = useServices();
  return async () => {
    await localNotifications.requestPermission();
    await invalidateResources([REMINDERS_RESOURCE]);
  };
}
