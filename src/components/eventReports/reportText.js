/** A file name has at most 255 bytes, and a code point up to 4. */
const MAX_FILE_TITLE_LENGTH = 50;

/** Replaces the characters of `title` that a file system or a file URI reserves. */
export function getCsvFileName(title) {
  const shortTitle = Array.from(title).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return `${`${shortTitle} attendance`.replace(/[\s\\/:*?"<>|#%.[\]{}^`]+/g, ' ').trim()}.csv`;
}
