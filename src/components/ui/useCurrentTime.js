import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { useEffect, useState } from 'react';

/** Returns the current Date, and renders again with a new one every `intervalMs`. */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
