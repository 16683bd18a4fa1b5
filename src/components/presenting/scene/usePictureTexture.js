import { useAutomaticRetry } from '../../../data/useAutomaticRetry.js';
import { useTexture } from '../../world/renderer/useTexture.js';

/** Pixels of a picture with a lower alpha are discarded, so pictures need no depth sorting. */
export const ALPHA_THRESHOLD = 0.5;

/** A file never changes, so its URL without the signature identifies it. */
export function getFileCacheKey(signedUrl) {
  return signedUrl.split('?')[0];
}

/** Like `useTexture`, for a signed file URL. It retries a failed download. */
export function usePictureTexture(signedUrl) {
  const { texture, error, retry } = useTexture(signedUrl, getFileCacheKey(signedUrl));
  useAutomaticRetry(error !== null, retry);
  return { texture, hasFailed: error !== null };
}
