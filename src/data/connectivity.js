import { useSyncExternalStore } from 'react';
import { createObservableValue } from './observableValue.js';

const isOffline = createObservableValue(false);

export const getIsOffline = isOffline.getValue;

/** Records the latest evidence: a request's or handshake's outcome, or the loss of the network. */
export const setIsOffline = isOffline.setValue;

/** Returns true while the phone has no network or the server does not answer. */
export function useIsOffline() {
  return useSyncExternalStore(isOffline.subscribe, isOffline.getValue);
}
