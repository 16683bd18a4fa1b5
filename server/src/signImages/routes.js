import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '#protocol/limits.js';
import { normalizeLine } from '#protocol/text.js';
import { createRequestLimiter } from '../rateLimits/service.js';
import { renderSignImage } from './renderSignImage.js';

const USER_RATE_LIMIT = { limit: 240, windowMs: MINUTE_MS, getKey: (request) => request.user.id };
const CACHED_IMAGE_COUNT = 300;

export function registerSignImageRoutes({ router }) {
  const images = new LRUCache({
    max: CACHED_IMAGE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (cacheKey) => renderSignImage(JSON.parse(cacheKey)),
  });

  router.get('/sign-image', createRequestLimiter(USER_RATE_LIMIT), async (request, response) => {
    const { style, text, caption = '', color, aspectRatio } = request.query;
    const sign = {
      style,
      text: normalizeLine(text),
      caption: normalizeLine(caption),
      color,
      aspectRatio,
    };
    const image = await images.fetch(JSON.stringify(sign));
    response.set('Cache-Control', 'private, max-age=604800').type('png').send(image);
  });
}
