import { createEmitter } from './emitter.js';
import { findFloorTarget, listCoreTargets, sortVisibleTargets } from './picking.js';

/**
 * Sends a tap in the viewport to the handlers of the nearest target that has any.
 *
 * @typedef {{ kind: string, distance: number | null }} TapTarget `distance` is null for a miss.
 */
export function createTapDispatcher({ store, poses, cameraRig, getWalkableArea }) {
  const handlers = createEmitter();
  const targetSources = new Set();

  /** @param {(raycaster: import('three').Raycaster) => TapTarget[]} listTargets */
  function addTargetSource(listTargets) {
    targetSources.add(listTargets);
    return () => {
      targetSources.delete(listTargets);
    };
  }

  /** Returns the visible targets under the viewport position `x`, `y`, nearest first. */
  function pickTargets(x, y) {
    const state = store.getState();
    if (state.layout === null) return [];
    const raycaster = cameraRig.createRaycaster(x, y);
    const targets = [
      ...listCoreTargets(raycaster.ray, state, poses),
      ...[...targetSources].flatMap((listTargets) => listTargets(raycaster)),
    ];
    return sortVisibleTargets(targets, findFloorTarget(raycaster.ray, getWalkableArea()));
  }

  function dispatchTap(x, y) {
    const target = pickTargets(x, y).find(({ kind }) => handlers.hasListeners(kind));
    if (target) handlers.emit(target.kind, target);
  }

  return { addHandler: handlers.subscribe, addTargetSource, pickTargets, dispatchTap };
}
