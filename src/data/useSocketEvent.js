import { useEffect, useEffectEvent } from 'react';
import { subscribeToEvent } from './socketClient.js';

/** Calls the latest `handler` for each `eventName` from the server while the component is mounted. */
export function useSocketEvent(eventName, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToEvent(eventName, (payload) => handleEvent(payload)), [eventName]);
}
