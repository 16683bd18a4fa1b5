import { PLACED_CONTENT_BUDGET } from './limits.js';
import { canLoadContent, hasHostRights } from './permissions.js';

/**
 * @typedef {{ triangleCount: number, drawCallCount: number }} Cost
 *
 * A content item in a session. Its pose is its bottom centre.
 *
 * @typedef {import('./layout.js').Pose & {
 *   id: string, contentId: string, placedById: string | null, scale: number, cost: Cost }} PlacedObject
 */

export const OBJECT_CLIENT_EVENTS = {
  place: 'object:place',
  transform: 'object:transform',
  remove: 'object:remove',
};

export const OBJECT_SERVER_EVENTS = { changed: 'objects:changed' };

export const OBJECT_SCALE_RANGE = { min: 0.25, max: 5 };

export const ZERO_COST = { triangleCount: 0, drawCallCount: 0 };

/** An image, a video's poster and a slide are each drawn as one flat box. */
const PICTURE_COST = { triangleCount: 12, drawCallCount: 1 };

/** @returns {Cost} What drawing one copy of a ready content item costs. */
export function getContentCost({ type, triangleCount, drawCallCount }) {
  return type === 'model' ? { triangleCount, drawCallCount } : PICTURE_COST;
}

/** @param {Cost[]} costs */
export function sumCosts(costs) {
  return costs.reduce(
    (total, cost) => ({
      triangleCount: total.triangleCount + cost.triangleCount,
      drawCallCount: total.drawCallCount + cost.drawCallCount,
    }),
    ZERO_COST,
  );
}

/** The cost of a session's placed objects and of its location's own objects. */
export function getSessionCost(layout, placedObjects) {
  return sumCosts([layout.objectCost ?? ZERO_COST, ...placedObjects.map(({ cost }) => cost)]);
}

/** The larger of the two fractions of `PLACED_CONTENT_BUDGET` that `cost` uses. Above 1 is over. */
export function getBudgetFraction({ triangleCount, drawCallCount }) {
  return Math.max(
    triangleCount / PLACED_CONTENT_BUDGET.triangleCount,
    drawCallCount / PLACED_CONTENT_BUDGET.drawCallCount,
  );
}

/** Whoever placed an object can always withdraw it, even after losing the right to load content. */
export function canRemoveObject({ userId, role }, object) {
  return hasHostRights(role) || object.placedById === userId;
}

export function canTransformObject(participant, session, object) {
  return canLoadContent(participant.role, session) && canRemoveObject(participant, object);
}
