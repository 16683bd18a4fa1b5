import path from 'node:path';
import { ApiError } from '../platform/errors.js';
import { describeAsset } from '../scenes/catalog.js';
import { sendAsset } from '../scenes/sendAsset.js';
import { PROPS_BY_ID } from './catalog.js';

export function registerPropRoutes({ config, router }) {
  const items = [...PROPS_BY_ID.values()].map((prop) => ({
    ...prop,
    modelUrl: describeAsset(config, `props/${prop.id}.glb`).url,
    thumbnailUrl: describeAsset(config, `props/${prop.id}.png`).url,
  }));

  router.get('/props', (_request, response) => {
    response.json({ items, nextCursor: null });
  });

  router.get('/assets/props/:fileName', async (request, response) => {
    const { name: propId, ext: extension } = path.parse(request.params.fileName);
    if (!PROPS_BY_ID.has(propId)) throw new ApiError('not_found', 'No prop has this fileName.');
    await sendAsset(request, response, `props/${propId}${extension}`);
  });
}
