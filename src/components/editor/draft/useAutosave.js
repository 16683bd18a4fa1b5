import { useEffect, useState, useSyncExternalStore } from 'react';
import { useIsOffline } from '../../../data/connectivity.js';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useAutomaticRetry } from '../../../data/useAutomaticRetry.js';
import { createDraftSaver } from './draftSaver.js';

/** Saves `document` after each change, when the connection changes, and when the editor opens or closes. */
export function useAutosave(record, document) {
  const userId = useCurrentUser().id;
  const isOffline = useIsOffline();
  const [saver] = useState(() => createDraftSaver(userId, record));
  const saveState = useSyncExternalStore(saver.subscribe, saver.getState);

  useEffect(() => saver.setDocument(document), [saver, document]);
  useEffect(() => {
    saver.attemptSave();
  }, [saver, isOffline]);
  useEffect(
    () => () => {
      saver.attemptSave();
    },
    [saver],
  );
  useAutomaticRetry(saveState.status === 'offline', saver.attemptSave);

  return { saver, saveState };
}
