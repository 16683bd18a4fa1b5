import { canLoadContent } from '#protocol/permissions.js';
import { getReadableContent } from '../content/access.js';
import { ApiError } from '../platform/errors.js';
import { findAffectedSessions } from './queries.js';

export function assertCanLoadContent({ state, liveSession }) {
  if (!canLoadContent(state.role, liveSession.session)) {
    throw new ApiError('forbidden', "You can't load content in this session.");
  }
}

/**
 * Returns an item that `user` may show in a session. A private item needs its owner's confirmation,
 * so someone who can read it through another session cannot pass it on.
 */
export async function getPresentableContent(context, user, { contentId, confirmed }) {
  const item = await getReadableContent(context, user, contentId);
  if (item.state !== 'ready') throw new ApiError('conflict', "That item isn't ready yet.");
  if (item.scope !== 'private') return { item, grantsAccess: false };

  if (item.ownerId !== user.id) {
    throw new ApiError('forbidden', 'Only its owner can show a private item.');
  }
  if (!confirmed) {
    throw new ApiError(
      'confirmation_required',
      'This item is private. Everyone in the session can see it until you remove it.',
    );
  }
  return { item, grantsAccess: true };
}

/** Names the sessions that a restriction affects, without the titles that `user` may not know. */
export async function listAffectedSessionNames({ database }, { user, item, scope }) {
  const sessions = await findAffectedSessions(database, {
    contentId: item.id,
    orgId: user.orgId,
    scope,
  });
  const names = sessions.map(({ title, hostId, visibility }) =>
    hostId === user.id || visibility === 'public' ? title : "someone else's session",
  );
  return [...new Set(names)];
}
