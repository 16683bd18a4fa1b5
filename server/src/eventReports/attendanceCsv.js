import { tz } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns/format';

/** A spreadsheet reads this as a date in every locale. */
const TIME_PATTERN = 'yyyy-MM-dd HH:mm';

/** Excel needs the byte order mark to read UTF-8. `escape_formulas` keeps "=SUM(A1)" as text. */
const CSV_OPTIONS = {
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

/** @param {object[]} attendees The result of `listAttendees`. */
export function formatAttendanceCsv(attendees, timeZone) {
  const formatTime = (timeMs) => format(timeMs, TIME_PATTERN, { in: tz(timeZone) });
  const header = [
    'Name',
    'Email',
    'Minutes',
    'Role',
    `First joined (${timeZone})`,
    `Last seen (${timeZone})`,
  ];
  const rows = attendees.map(({ displayName, email, minuteCount, isHost, intervals }) => [
    displayName,
    email,
    minuteCount,
    isHost ? 'Host' : 'Guest',
    formatTime(intervals[0].startMs),
    formatTime(intervals.at(-1).endMs),
  ]);
  return stringify([header, ...rows], CSV_OPTIONS);
}
