import { DAY_MS } from '@rotunda/protocol/limits.js';
import { format } from 'date-fns/format';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const MINUTES_PER_HOUR = 60;

/** Formats a count with its noun: "1 person", "1,200 people". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatPeople(count) {
  return formatCount(count, 'person', 'people');
}

/** Formats seconds as a clock does: "0:54", "18:14", "1:00:00". */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = String(Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE));
  const seconds = String(Math.floor(totalSeconds % SECONDS_PER_MINUTE)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "45 min", "2 h" or "5 h 20 min". */
export function formatMinutes(totalMinuteCount) {
  const hourCount = Math.floor(totalMinuteCount / MINUTES_PER_HOUR);
  const minuteCount = totalMinuteCount % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** A user has no display name until they have saved an avatar. */
export function getAccountName({ displayName, email }) {
  return displayName || email;
}

export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

export function formatDay(timestamp) {
  return format(timestamp, 'd MMM yyyy');
}

export function formatDayAndTime(timestamp) {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

export function countDaysLeft(deadline) {
  return Math.max(0, Math.round((new Date(deadline) - Date.now()) / DAY_MS));
}

export function formatDaysLeft(deadline) {
  const dayCount = countDaysLeft(deadline);
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}
