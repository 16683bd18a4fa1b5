import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { formatCount, formatTime } from '../../global/formatters.js';

export const KIND_LABELS = {
  meetup: 'Meetup',
  event: 'Event',
  training: 'Training',
  concert: 'Concert',
};

export const GUEST_PRIVACY_NOTICE = 'The organiser sees your name, email and attendance.';

export function getOrganiserName({ orgName, hostName }) {
  return orgName || hostName || 'The organiser';
}

export function isEventCurrent({ state }) {
  return state === 'upcoming' || state === 'live';
}

export function isEventFull({ rsvpCount, capacity }) {
  return rsvpCount >= capacity;
}

/** Returns, for example, "Tue 09:00 · Education Plaza". */
export function formatStartAndLocation({ startsAt, location }) {
  return [format(startsAt, 'EEE HH:mm'), location?.name].filter(Boolean).join(' · ');
}

export function formatStartDay({ startsAt }) {
  return format(startsAt, 'EEEE d MMMM yyyy');
}

/** Names the day of the end only when it differs from that of the start. */
export function formatTimeRange({ startsAt, endsAt }) {
  const endPattern = isSameDay(startsAt, endsAt) ? 'HH:mm' : "HH:mm 'on' EEE d MMM";
  return `${formatTime(startsAt)} to ${format(endsAt, endPattern)}`;
}

export function formatLiveSummary(event) {
  const presence = event.participantCount > 0 && `${event.participantCount} here`;
  return [getOrganiserName(event), event.location?.name, presence].filter(Boolean).join(' · ');
}

export function formatRemainingCapacity(event) {
  if (isEventFull(event)) return 'Every place is taken';
  return `${formatCount(event.capacity - event.rsvpCount, 'place')} left`;
}

/** The link ends the message, so that no app takes punctuation after it for a part of it. */
export function formatEventInviteMessage(event, url) {
  return `You're invited to "${event.title}" on Rotunda:\n${url}`;
}
