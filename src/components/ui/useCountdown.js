import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until `deadlineMs` (epoch time), or 0 when it is null or past. */
export function useCountdown(deadlineMs) {
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
  const remainingMs = Math.max(0, (deadlineMs ?? 0) - Date.now());

  useEffect(() => {
    if (remainingMs === 0) return undefined;
    const timer = setTimeout(renderAgain, remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timer);
  });

  return Math.ceil(remainingMs / SECOND_MS);
}
