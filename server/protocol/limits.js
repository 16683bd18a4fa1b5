export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SIGN_IN_CODE_LENGTH = 8;

/** Text lengths in code points after trimming. */
export const DISPLAY_NAME_LENGTH = { min: 2, max: 32 };
export const TITLE_LENGTH = { min: 1, max: 80 };
export const CHAT_TEXT_LENGTH = { min: 1, max: 500 };
export const SESSION_PASSWORD_LENGTH = { min: 4, max: 128 };

export const CHAT_RATE_LIMIT = { messageCount: 5, windowMs: 10 * SECOND_MS };
export const CHAT_HISTORY_COUNT = 50;

export const MIN_PARTICIPANTS = 2;
export const MAX_PARTICIPANTS = 100;
export const RESERVATION_TIMEOUT_MS = 30 * SECOND_MS;
export const EMPTY_SESSION_TIMEOUT_MS = 5 * MINUTE_MS;
export const PASSWORD_ATTEMPT_LIMIT = 3;
export const PASSWORD_LOCKOUT_MS = 60 * SECOND_MS;

export const POSITION_TICK_MS = 100;
export const RECONNECT_DELAYS_MS = [2 * SECOND_MS, 4 * SECOND_MS, 8 * SECOND_MS];

/** Everything placed in one session, including the objects of its location. */
export const PLACED_CONTENT_BUDGET = { triangleCount: 100_000, drawCallCount: 30 };
