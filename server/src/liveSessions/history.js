import { hasHostRights } from '#protocol/permissions.js';

/**
 * Returns the time from which a joiner may read polls and questions, or null for all of them. As
 * with chat, what was written before a visibility change stays with its original audience.
 */
export function getHistoryStart({ liveSession, state }) {
  return hasHostRights(state.role) ? null : liveSession.session.visibilityChangedAt;
}
