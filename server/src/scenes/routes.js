import { ApiError } from '../platform/errors.js';
import { sendAsset } from './sendAsset.js';

export function registerSceneRoutes({ router, scenes }) {
  router.get('/assets/scenes/:sceneId/:fileName', async (request, response) => {
    const { sceneId, fileName } = request.params;
    if (!scenes.has(sceneId)) throw new ApiError('not_found', 'No scene has this sceneId.');
    await sendAsset(request, response, `scenes/${sceneId}/${fileName}`);
  });
}
