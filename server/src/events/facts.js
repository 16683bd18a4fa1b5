import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { listEvents } from './service.js';

const SEARCHED_EVENT_COUNT = 50;
const LISTED_EVENT_COUNT = 3;

/** Returns what an AI character may tell `user` about events, in the user's `timeZone`. */
export async function getEventFacts(context, { user, timeZone }) {
  const now = context.clock.now();
  const zoneOptions = { in: tz(timeZone) };
  const { items: events } = await listEvents(context, { user }, { limit: SEARCHED_EVENT_COUNT });

  const getDayOffset = (event) => differenceInCalendarDays(event.startsAt, now, zoneOptions);

  function describeEvent({ title, startsAt, location }, timePattern) {
    const time = startsAt <= now ? 'live now' : format(startsAt, timePattern, zoneOptions);
    return `${title}, ${time} in ${location.name}`;
  }

  function describePeriod(period, periodEvents, timePattern) {
    if (periodEvents.length === 0) return `No events are ${period}.`;
    const descriptions = periodEvents
      .slice(0, LISTED_EVENT_COUNT)
      .map((event) => describeEvent(event, timePattern));
    const ending =
      periodEvents.length > LISTED_EVENT_COUNT
        ? 'There are more in Events.'
        : 'See Events to take part.';
    return `Events ${period}: ${descriptions.join('; ')}. ${ending}`;
  }

  const timePattern = "'at' HH:mm";
  const dateTimePattern = `'on' EEEE d MMMM ${timePattern}`;
  const todayEvents = events.filter((event) => getDayOffset(event) <= 0);
  const tomorrowEvents = events.filter((event) => getDayOffset(event) === 1);
  return [
    { keywords: 'today tonight', text: describePeriod('on today', todayEvents, timePattern) },
    { keywords: 'tomorrow', text: describePeriod('on tomorrow', tomorrowEvents, timePattern) },
    ...events.map((event) => ({
      keywords: event.kind === 'event' ? event.title : `${event.title} ${event.kind}`,
      text: `There's ${describeEvent(event, dateTimePattern)}.`,
    })),
    {
      keywords: 'events upcoming schedule agenda week',
      text: describePeriod('coming up', events, dateTimePattern),
    },
  ];
}
