import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';

/**
 * Returns the first future period on the event's weekday and wall-clock time in its `timeZone`.
 * This runs on the server because @date-fns/tz needs Intl features that Hermes lacks.
 */
export function getNextOccurrence({ startsAt, endsAt, timeZone }, now) {
  const getStartMs = (weekCount) => addWeeks(startsAt, weekCount, { in: tz(timeZone) }).getTime();
  let weekCount = 1;
  while (getStartMs(weekCount) <= now.getTime()) weekCount += 1;
  const startMs = getStartMs(weekCount);
  return { startsAt: new Date(startMs), endsAt: new Date(startMs + (endsAt - startsAt)) };
}
