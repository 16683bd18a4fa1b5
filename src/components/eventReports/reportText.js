const MINUTES_PER_HOUR = 60;

/** A file name has at most 255 bytes, and a code point up to 4. */
const MAX_FILE_TITLE_LENGTH = 50;

/** Returns "45 min", "2 h" or "5 h 20 min". */
export function formatMinutes(totalMinuteCount) {
  const hourCount = Math.floor(totalMinuteCount / MINUTES_PER_HOUR);
  const minuteCount = totalMinuteCount % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Replaces the characters of `title` that a file system or a file URI reserves. */
export function getCsvFileName(title) {
  const shortTitle = Array.from(title).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return `${`${shortTitle} attendance`.replace(/[\s\\/:*?"<>|#%.[\]{}^`]+/g, ' ').trim()}.csv`;
}
