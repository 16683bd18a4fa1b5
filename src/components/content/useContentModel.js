import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices } from '../../global/services.js';
import { loadContentModel } from './contentModel.js';

/** Loads a model item for one `<AnimatedModel>`. A renewed URL does not load it again. */
export function useContentModel(item) {
  const { files } = useServices();
  const [lastLoad, setLastLoad] = useState(null);
  const [attemptCount, retry] = useReducer((count) => count + 1, 1);
  const loadKey = `${item.id}/${attemptCount}`;

  const loadModel = useEffectEvent(async (signal) => {
    try {
      const model = await loadContentModel(files, item, { signal });
      if (!signal.aborted) setLastLoad({ loadKey, model });
    } catch (error) {
      if (!signal.aborted) setLastLoad({ loadKey, error });
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    loadModel(abortController.signal);
    return () => abortController.abort();
  }, [loadKey]);

  const { model = null, error = null } = lastLoad?.loadKey === loadKey ? lastLoad : {};
  return { model, error, retry };
}
