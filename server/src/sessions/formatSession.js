import { formatLocationSummary } from '../locations/service.js';

/** Converts a row from `findSession` to the API's Session object. A broadcast omits `tokenHash`. */
export function formatSession(context, session, tokenHash) {
  return {
    id: session.id,
    kind: session.kind,
    title: session.kind === 'hostless' ? session.location.name : session.title,
    locationId: session.locationId,
    location: formatLocationSummary(context, session.location, tokenHash),
    hostId: session.hostId,
    hostName: session.hostName,
    orgId: session.orgId,
    visibility: session.visibility,
    maxParticipants: session.maxParticipants,
    participantCount: session.participantCount,
    persistent: session.persistent,
    allowNonHostLocation: session.allowNonHostLocation,
    allowNonHostContent: session.allowNonHostContent,
    state: session.state,
    lastEmptyAt: session.lastEmptyAt,
  };
}
