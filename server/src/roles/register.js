import { z } from 'zod';
import { ASSIGNABLE_ROLES, ROLE_CLIENT_EVENTS } from '#protocol/roles.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { setParticipantRole } from './service.js';

const roleSchema = z.object({ userId: z.guid(), role: z.enum(ASSIGNABLE_ROLES) });

export function registerRoles(context) {
  handleSessionEvent(context, ROLE_CLIENT_EVENTS.roleSet, roleSchema, ({ participant, payload }) =>
    setParticipantRole(context, participant, payload),
  );
}
