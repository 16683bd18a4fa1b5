import { hasHostRights } from './permissions.js';

export const ROLE_CLIENT_EVENTS = { roleSet: 'role:set' };

export const ASSIGNABLE_ROLES = ['participant', 'speaker', 'coHost'];

/** Hosts and co-hosts grant and remove `speaker`. Only the host grants and removes `coHost`. */
export function canChangeRole(actorRole, currentRole, nextRole) {
  if (currentRole === 'host') return false;
  if (currentRole === 'coHost' || nextRole === 'coHost') return actorRole === 'host';
  return hasHostRights(actorRole);
}
