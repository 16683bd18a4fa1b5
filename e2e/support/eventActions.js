import { getButton } from './appActions.js';

/** RSVPs from the Events tab or the event's page. */
export async function rsvpToEvent(page, title) {
  await getButton(page, `RSVP to ${title}`).click();
  await getButton(page, "Yes, I'm going").click();
}

/** `label` is 'Start' or 'End', `date` is yyyy-MM-dd and `time` is HH:mm. */
export async function fillDateAndTime(page, label, date, time) {
  await page.getByLabel(`${label} date`).fill(date);
  await page.getByLabel(`${label} time`).fill(time);
}

/** Returns the ISO times of the local notifications that the app has scheduled. */
export function getReminderTimes(page) {
  return page.evaluate(() => window.scheduledNotifications?.map(({ date }) => date.toISOString()));
}
