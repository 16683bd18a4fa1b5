/** The `closeReason` after the last reconnect attempt has failed. */
export const CONNECTION_LOST_REASON = 'connection_lost';

const MESSAGES_BY_REASON = {
  [CONNECTION_LOST_REASON]: "We couldn't reconnect you. Check your connection and join again.",
  ended: 'The host ended this session.',
  kicked: 'The host removed you from this session.',
  replaced: 'You joined a session on another device.',
};

/** Returns the text that tells the user why they are no longer in the session. */
export function getCloseMessage(reason) {
  return MESSAGES_BY_REASON[reason] ?? 'This session has closed.';
}
