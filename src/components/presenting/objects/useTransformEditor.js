import { POSITION_TICK_MS } from '@rotunda/protocol/limits.js';
import { OBJECT_CLIENT_EVENTS } from '@rotunda/protocol/placedObjects.js';
import { useMemo } from 'react';
import { requestEvent } from '../../../data/socketClient.js';
import { useToast } from '../../ui/useToast.js';
import { useWorld } from '../../world/worldContext.js';
import { updatePresentingView } from '../presentingSlices.js';
import { selectSelectedObject } from '../selectors.js';

function waitForSendInterval() {
  return new Promise((resolve) => setTimeout(resolve, POSITION_TICK_MS));
}

function createTransformEditor(world, onError) {
  let unsentRequest = null;
  let isSending = false;

  async function sendLatestTransforms() {
    isSending = true;
    try {
      while (unsentRequest) {
        const acknowledgement = requestEvent(OBJECT_CLIENT_EVENTS.transform, unsentRequest);
        unsentRequest = null;
        await Promise.all([acknowledgement, waitForSendInterval()]);
      }
    } catch (error) {
      unsentRequest = null;
      onError(error);
    }
    isSending = false;
    updatePresentingView(world, { draftTransform: null });
  }

  return function editTransform(getNextTransform) {
    const object = selectSelectedObject(world.store.getState());
    if (!object) return;
    const { x, y, z, yaw, scale } = getNextTransform(object);
    const draftTransform = { x, y, z, yaw, scale };
    updatePresentingView(world, { draftTransform });
    unsentRequest = { objectId: object.id, ...draftTransform };
    if (!isSending) sendLatestTransforms();
  };
}

/**
 * Returns `editTransform(transform => nextTransform)` for the selected object. The change shows at
 * once, reaches the server at most ten times a second, and is undone when the server refuses it.
 */
export function useTransformEditor() {
  const world = useWorld();
  const { showError } = useToast();
  return useMemo(() => createTransformEditor(world, showError), [world, showError]);
}
