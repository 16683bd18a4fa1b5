import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { useEffect, useEffectEvent, useRef } from 'react';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Calls `retry` with exponential backoff for as long as `hasFailed` is true. */
export function useAutomaticRetry(hasFailed, retry, previousRetryCount = 0) {
  const retryCount = useRef(previousRetryCount);
  const runRetry = useEffectEvent(() => retry());

  useEffect(() => {
    if (!hasFailed) return undefined;
    let timeoutId;

    function scheduleRetry() {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount.current, MAX_RETRY_DELAY_MS);
      timeoutId = setTimeout(() => {
        retryCount.current += 1;
        scheduleRetry();
        runRetry();
      }, delayMs);
    }

    scheduleRetry();
    return () => clearTimeout(timeoutId);
  }, [hasFailed]);
}
