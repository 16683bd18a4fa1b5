import { VOICE_SERVER_EVENTS, canUnmute } from '@rotunda/protocol/voice.js';
import { selectOwnRole } from '../world/state/selectors.js';

export const microphoneLockSlice = {
  initialState: false,
  handlers: {
    [VOICE_SERVER_EVENTS.lock]: (_wereLocked, { areMicrophonesLocked }) => areMicrophonesLocked,
  },
};

export const selectAreMicrophonesLocked = (state) => state.areMicrophonesLocked;

export function selectCanUnmute(state) {
  return canUnmute(selectOwnRole(state), state.areMicrophonesLocked);
}
