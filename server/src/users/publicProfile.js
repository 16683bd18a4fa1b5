import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';

/** The part of a user that other participants see. */
export function getPublicProfile(user) {
  return { displayName: user.displayName || 'Guest', avatar: user.avatar ?? DEFAULT_AVATAR };
}
