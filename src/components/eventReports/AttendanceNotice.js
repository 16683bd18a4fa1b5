import { useState } from 'react';
import { GUEST_PRIVACY_NOTICE } from '../events/eventText.js';
import { Banner } from '../ui/Banner.js';
import { selectOwnRole, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

/** Tells every guest of an event what its report holds, however they joined. */
export function AttendanceNotice() {
  const session = useWorldSelector(selectSession);
  const role = useWorldSelector(selectOwnRole);
  const [dismissedSessionId, setDismissedSessionId] = useState(null);
  if (session?.kind !== 'event' || role === 'host' || session.id === dismissedSessionId)
    return null;
  return (
    <Banner
      floating
      tone="action"
      icon="information-outline"
      message={GUEST_PRIVACY_NOTICE}
      actionLabel="OK"
      onAction={() => setDismissedSessionId(session.id)}
    />
  );
}
