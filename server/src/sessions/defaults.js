import { MAX_PARTICIPANTS } from '#protocol/limits.js';

/** The values that `insertSession` needs and that a caller usually leaves unchanged. */
export const SESSION_DEFAULTS = {
  hostId: null,
  orgId: null,
  passwordHash: null,
  maxParticipants: MAX_PARTICIPANTS,
  persistent: false,
  allowNonHostLocation: false,
  allowNonHostContent: false,
};
