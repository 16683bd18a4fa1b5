import { SAFETY_SERVER_EVENTS } from '@rotunda/protocol/safety.js';

/** The users whom the viewer has blocked. */
export const blockedUserIdsSlice = {
  initialState: [],
  handlers: {
    [SAFETY_SERVER_EVENTS.blocksChanged]: (_previousIds, { blockedUserIds }) => blockedUserIds,
  },
};

export function selectIsBlocked(state, userId) {
  return state.blockedUserIds.includes(userId);
}
