/** Mail and chat apps wrap a link in a redirect of their own, which percent-encodes its separators. */
const EVENT_LINK_PATTERN =
  /(?:\/|%2F)event(?:\/|%2F)([\da-f-]{36})(?:(?:\?|%3F)inviteToken(?:=|%3D)([\w-]+))?/i;

/** Returns the Event screen's parameters for the event link anywhere in `text`, or null. */
export function parseEventLink(text) {
  const match = text.match(EVENT_LINK_PATTERN);
  return match && { eventId: match[1], inviteToken: match[2] };
}
