import { useEffect, useReducer, useState } from 'react';
import { SRGBColorSpace, TextureLoader } from 'three';
import { getAccessToken } from '../../../data/accessToken.js';
import { useServices } from '../../../global/services.js';

const TEXTURE_ANISOTROPY = 4;

/**
 * Downloads a PNG or JPEG from the Rotunda server through the file cache, and disposes its texture
 * when it is replaced. The previous texture stays until the next one has loaded.
 *
 * @param {string | null} url The request carries the bearer token.
 * @param {string} [cacheKey] Identifies the image when `url` is signed.
 * @returns {{ texture: import('three').Texture | null, error: Error | null, retry: () => void }}
 */
export function useTexture(url, cacheKey) {
  const { files } = useServices();
  const [result, setResult] = useState({ texture: null, error: null });
  const [attemptCount, retry] = useReducer((count) => count + 1, 1);

  useEffect(() => {
    if (!url) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;

    async function loadTexture() {
      try {
        const headers = { Authorization: `Bearer ${getAccessToken()}` };
        const localUri = await files.downloadFile(url, { cacheKey, headers, signal });
        const texture = await new TextureLoader().loadAsync(localUri);
        texture.colorSpace = SRGBColorSpace;
        texture.anisotropy = TEXTURE_ANISOTROPY;
        if (!signal.aborted) setResult({ texture, error: null });
      } catch (error) {
        if (!signal.aborted) setResult({ texture: null, error });
      }
    }

    loadTexture();
    return () => abortController.abort();
  }, [files, url, cacheKey, attemptCount]);

  useEffect(() => () => result.texture?.dispose(), [result]);

  return { ...result, retry };
}
