export const UNSUPPORTED_MESSAGE = "Voice isn't available in this version of the app.";
export const UNAVAILABLE_MESSAGE = 'Voice is unavailable. Reconnecting…';
export const LOCKED_MESSAGE = 'The host has locked microphones.';

/** By the `reason` of `voice:muted`. A promotion has the message of its role change. */
export const MUTED_MESSAGES = {
  host: 'A host muted you.',
  lock: LOCKED_MESSAGE,
};
