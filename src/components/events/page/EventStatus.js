import { getEntryTime, isEventHost } from '@rotunda/protocol/events.js';
import { useCurrentUser } from '../../../data/currentUser.js';
import { formatTime } from '../../../global/formatters.js';
import { Banner } from '../../ui/Banner.js';

function getBannerProps(user, event) {
  if (event.state === 'live') return null;
  if (event.state === 'cancelled') {
    return { tone: 'error', icon: 'calendar-remove-outline', message: 'This event was cancelled.' };
  }
  if (event.state === 'ended') {
    return { tone: 'neutral', icon: 'calendar-check-outline', message: 'This event has ended.' };
  }

  const entryTime = formatTime(getEntryTime(event));
  if (isEventHost(user, event)) {
    return {
      tone: 'brand',
      icon: 'door-open',
      message: `Guests can join from ${entryTime} on the day.`,
    };
  }
  if (event.isGoing) {
    return {
      tone: 'success',
      icon: 'check-circle-outline',
      message: `You're going. Doors open at ${entryTime}.`,
    };
  }
  return event.isInvited
    ? { tone: 'brand', icon: 'email-outline', message: "You're invited." }
    : null;
}

export function EventStatus({ event }) {
  const bannerProps = getBannerProps(useCurrentUser(), event);
  return bannerProps && <Banner {...bannerProps} />;
}
