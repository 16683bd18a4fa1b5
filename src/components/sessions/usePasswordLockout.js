import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { useSyncExternalStore } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';
import { createObservableValue } from '../../data/observableValue.js';
import { useCountdown } from '../ui/useCountdown.js';

/** Epoch times by user and session, kept outside React so that a countdown outlives its sheet. */
const deadlines = createObservableValue({});

/** Counts down the server's password lockout for `sessionId`. */
export function usePasswordLockout(sessionId) {
  const key = `${useCurrentUser().id}:${sessionId}`;
  const deadlineMs = useSyncExternalStore(deadlines.subscribe, () => deadlines.getValue()[key]);

  function startLockout(durationSeconds) {
    deadlines.setValue({
      ...deadlines.getValue(),
      [key]: Date.now() + durationSeconds * SECOND_MS,
    });
  }

  return { remainingSeconds: useCountdown(deadlineMs), startLockout };
}
