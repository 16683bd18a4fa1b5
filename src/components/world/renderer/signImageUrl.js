import { apiClient } from '../../../data/apiClient.js';

/**
 * Returns the URL of a PNG of `text` that fits a quad of `width` by `height`.
 *
 * @param {{ width: number, height: number }} quad
 * @param {{ style: 'title' | 'label' | 'screen', text: string, caption?: string, color?: string }} content
 */
export function getSignImageUrl({ width, height }, content) {
  const params = { ...content, aspectRatio: (width / height).toFixed(2) };
  return apiClient.getUri({
    url: '/sign-image',
    params,
    paramsSerializer: { encode: encodeURIComponent },
  });
}
