import { MINUTE_MS } from './limits.js';
import { isOrganisationAdmin } from './permissions.js';

export const RECORDING_CLIENT_EVENTS = { start: 'recording:start', stop: 'recording:stop' };

export const RECORDING_SERVER_EVENTS = { state: 'recording:state' };

export const MAX_RECORDING_MS = 60 * MINUTE_MS;

/** The duration at which the host is warned about `MAX_RECORDING_MS`. */
export const RECORDING_WARNING_MS = 55 * MINUTE_MS;

/** True for those who may rename or delete the recording. Only its host may share it. */
export function canManageRecording(user, recording) {
  return recording.hostId === user.id || isOrganisationAdmin(user, recording.orgId);
}
