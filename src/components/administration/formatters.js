import { DAY_MS } from '@rotunda/protocol/limits.js';
import { format } from 'date-fns/format';
import { formatCount } from '../../global/formatters.js';

/** A user has no display name until they have saved an avatar. */
export function getAccountName({ displayName, email }) {
  return displayName || email;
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
