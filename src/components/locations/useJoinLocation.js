import { useState } from 'react';
import { useToast } from '../ui/useToast.js';
import { useJoinSession } from '../world/useJoinSession.js';

/** `joinLocation(location)` enters its hostless session and calls `onJoined`, or shows the refusal. */
export function useJoinLocation(onJoined) {
  const { joinSession } = useJoinSession();
  const { showError } = useToast();
  const [joiningLocationId, setJoiningLocationId] = useState(null);

  async function joinLocation(location) {
    if (joiningLocationId !== null) return;
    setJoiningLocationId(location.id);
    try {
      await joinSession(`/locations/${location.id}/join`);
      onJoined?.();
    } catch (error) {
      showError(error);
    } finally {
      setJoiningLocationId(null);
    }
  }

  return { joinLocation, joiningLocationId };
}
