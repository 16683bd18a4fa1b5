/** True for the tiers that may host, stream, record, create and use the apartment. */
export function hasPaidTier(user) {
  return user.tier === 'plus' || user.tier === 'enterprise';
}

/** A null `orgId` matches no user, including a user without an organisation. */
export function isOrganisationMember(user, orgId) {
  return Boolean(orgId) && user.orgId === orgId;
}

export function isOrganisationAdmin(user, orgId) {
  return user.isOrgAdmin && isOrganisationMember(user, orgId);
}

export function isSessionHost(user, session) {
  return session.hostId === user.id;
}

/** True for the participant roles that may use the host menu. */
export function hasHostRights(role) {
  return role === 'host' || role === 'coHost';
}

/** True for the participant roles that the whole session hears. */
export function hasSpeakerRights(role) {
  return hasHostRights(role) || role === 'speaker';
}

export function canChangeLocation(role, session) {
  return session.hostId !== null && (hasHostRights(role) || session.allowNonHostLocation);
}

export function canLoadContent(role, session) {
  return session.hostId !== null && (hasHostRights(role) || session.allowNonHostContent);
}

export function canManageLocation(user, location) {
  return location.ownerId === user.id || isOrganisationAdmin(user, location.ownerOrgId);
}
