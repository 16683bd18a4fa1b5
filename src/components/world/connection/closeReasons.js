/** The `closeReason` after the last reconnect attempt has failed. */
export const CONNECTION_LOST_REASON = 'connection_lost';

const MESSAGES_BY_REASON = {
  [CONNECTION_LOST_REASON]: "We couldn't reconnect you. Check your connection and join again.",
  accessRevoked: 'You no longer have access to this session.',
  ended: 'This session has ended.',
  joinedElsewhere: 'You joined another session on a different device.',
  kicked: 'The host removed you from this session.',
  replaced: 'You joined this session on a different device.',
  signedOut: 'You were signed out.',
};

/** Returns the text that tells the user why they are no longer in the session. */
export function getCloseMessage(reason) {
  return MESSAGES_BY_REASON[reason] ?? 'This session has closed.';
}
