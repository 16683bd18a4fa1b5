import { useEventListener } from 'expo';
import { useEffect, useReducer } from 'react';

/** A player that waits this long for data counts as failed. */
const LOAD_TIMEOUT_MS = 30_000;

function reduceStatus(state, playerStatus) {
  // Android reports 'idle', not 'readyToPlay', after a seek to the end.
  const hasReachedEnd = playerStatus === 'idle' && state.status === 'buffering';
  if (playerStatus === 'readyToPlay' || hasReachedEnd) return { status: 'ready', isWaiting: false };
  if (playerStatus === 'error') return { status: 'failed', isWaiting: false };
  if (playerStatus !== 'loading') return state;
  return { status: state.status === 'ready' ? 'buffering' : state.status, isWaiting: true };
}

/**
 * Returns the player's VideoPlayback `status`, and whether it `isWaiting` for data.
 *
 * @param {'loading' | 'failed'} initialStatus Applies until the first load ends. An automatic retry
 *   passes 'failed', so that the failure message does not flicker.
 */
export function usePlayerStatus(player, initialStatus) {
  const [state, applyPlayerStatus] = useReducer(reduceStatus, {
    status: initialStatus,
    isWaiting: true,
  });
  useEventListener(player, 'statusChange', ({ status }) => applyPlayerStatus(status));

  useEffect(() => {
    if (!state.isWaiting) return undefined;
    const timeoutId = setTimeout(() => applyPlayerStatus('error'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [state.isWaiting]);

  return state;
}
