import { useEffect, useRef } from 'react';
import { useToast } from '../ui/useToast.js';
import { selectOwnRole, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

function describeRoleChange(previousRole, role) {
  if (role === 'speaker') return "You're now a speaker. Unmute when you're ready.";
  if (role === 'coHost') return "You're now a co-host.";
  return previousRole === 'coHost' ? "You're no longer a co-host." : "You're no longer a speaker.";
}

/** Tells the user when a host changes their role. */
export function RoleController() {
  const role = useWorldSelector(selectOwnRole);
  const sessionId = useWorldSelector(selectSession)?.id;
  const { showToast } = useToast();
  const previousRef = useRef({ role, sessionId });

  useEffect(() => {
    if (role === null) return;
    const previous = previousRef.current;
    previousRef.current = { role, sessionId };
    if (previous.sessionId === sessionId && previous.role !== role) {
      showToast(describeRoleChange(previous.role, role));
    }
  }, [role, sessionId, showToast]);

  return null;
}
