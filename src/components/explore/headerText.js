import { formatDistance } from 'date-fns/formatDistance';
import { formatCount } from '../../global/formatters.js';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour) {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

export function formatGreeting(displayName, now) {
  const [firstName] = displayName.split(' ');
  return `Good ${getDayPeriod(now.getHours())}, ${firstName}`;
}

export function formatPresence(plazas) {
  const participantCount = plazas.reduce((total, plaza) => total + plaza.participantCount, 0);
  if (participantCount === 0) return 'The plazas are open. Be the first one in.';
  return `${formatCount(participantCount, 'person is', 'people are')} here right now`;
}

export function formatLastUpdate(updatedAt, now) {
  return `Last updated ${formatDistance(updatedAt, now)} ago`;
}
