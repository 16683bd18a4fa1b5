import { useEffect, useReducer, useState } from 'react';
import { useAutomaticRetry } from '../../data/useAutomaticRetry.js';
import { useServices } from '../../global/services.js';
import { downloadGltf } from '../scene/downloadGltf.js';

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
        const { scene } = await downloadGltf(files, modelUrl, { signal });
        scene.updateMatrixWorld();
        if (!signal.aborted) {
          setResult({ mesh: scene.getObjectByProperty('isMesh', true), error: null });
        }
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
