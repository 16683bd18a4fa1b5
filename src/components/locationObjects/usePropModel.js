import { useEffect, useReducer, useState } from 'react';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { useServices } from '../../global/services.js';
import { useAutomaticRetry } from '../presenting/useAutomaticRetry.js';

/** Returns the one Mesh of a prop's GLB, or null while it loads. Its `matrixWorld` dequantises it. */
export function usePropModel(modelUrl) {
  const { files } = useServices();
  const [{ mesh, error }, setResult] = useState({ mesh: null, error: null });
  const [attemptCount, retry] = useReducer((count) => count + 1, 1);
  useAutomaticRetry(error !== null, retry);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function loadModel() {
      try {
        const localUri = await files.downloadFile(modelUrl, { signal });
        const { scene } = await new GLTFLoader().parseAsync(await files.readFile(localUri), '');
        scene.updateMatrixWorld();
        if (!signal.aborted)
          setResult({ mesh: scene.getObjectByProperty('isMesh', true), error: null });
      } catch (loadError) {
        if (!signal.aborted) setResult({ mesh: null, error: loadError });
      }
    }

    loadModel();
    return () => abortController.abort();
  }, [files, modelUrl, attemptCount]);

  useEffect(
    () => () => {
      mesh?.geometry.dispose();
      mesh?.material.dispose();
    },
    [mesh],
  );

  return mesh;
}
