import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices } from '../../../global/services.js';
import { downloadGltf } from '../../scene/downloadGltf.js';
import { createSceneModel } from '../../scene/sceneModel.js';

const PENDING_LOAD = { sceneModel: null, receivedBytes: 0, error: null };

/** Downloads and parses the scene of `location`. `progress` is between 0 and 1. */
export function useSceneModel({ sceneUrl, sceneSizeBytes }, layout) {
  const { files } = useServices();
  const [lastLoad, setLastLoad] = useState(PENDING_LOAD);
  const [attemptCount, retry] = useReducer((count) => count + 1, 1);
  const createModel = useEffectEvent((gltf) => createSceneModel(gltf, layout));

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    function reportLoad(result) {
      if (!signal.aborted) setLastLoad({ ...PENDING_LOAD, sceneUrl, attemptCount, ...result });
    }

    async function loadScene() {
      try {
        const onProgress = (receivedBytes) => reportLoad({ receivedBytes });
        const gltf = await downloadGltf(files, sceneUrl, { onProgress, signal });
        reportLoad({ sceneModel: createModel(gltf) });
      } catch (error) {
        reportLoad({ error });
      }
    }

    loadScene();
    return () => abortController.abort();
  }, [files, sceneUrl, attemptCount]);

  const isCurrent = lastLoad.sceneUrl === sceneUrl && lastLoad.attemptCount === attemptCount;
  const { sceneModel, receivedBytes, error } = isCurrent ? lastLoad : PENDING_LOAD;
  return { sceneModel, progress: sceneModel ? 1 : receivedBytes / sceneSizeBytes, error, retry };
}
