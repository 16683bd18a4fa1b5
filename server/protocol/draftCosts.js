import { filterItems, getItemName } from './locationDrafts.js';
import { ZERO_COST, getBudgetFraction, getContentCost, sumCosts } from './placedObjects.js';

const QUAD_TRIANGLE_COUNT = 2;
const TEXT_SIGN_COST = { triangleCount: 12, drawCallCount: 1 };
/** The arch and its label. */
export const PORTAL_COST = { triangleCount: 600, drawCallCount: 2 };
/** The shadows of all props are one instanced mesh. */
const SHADOW_MESH_COST = { triangleCount: 0, drawCallCount: 1 };

/** Copies share one instanced mesh. Each has a shadow quad, and each screen has its own picture. */
function getPropCost({ triangleCount, drawCallCount, screens }, count) {
  return {
    triangleCount: count * (triangleCount + QUAD_TRIANGLE_COUNT * (1 + screens.length)),
    drawCallCount: drawCallCount + count * screens.length,
  };
}

function multiplyCost({ triangleCount, drawCallCount }, count) {
  return { triangleCount: triangleCount * count, drawCallCount: drawCallCount * count };
}

function getCopiesCost(item, count, { propsById, contentById }) {
  if (item.kind === 'text') return multiplyCost(TEXT_SIGN_COST, count);
  if (item.kind === 'portal') return multiplyCost(PORTAL_COST, count);
  if (item.kind === 'prop' && propsById.has(item.propId)) {
    return getPropCost(propsById.get(item.propId), count);
  }
  if (item.kind === 'content' && contentById.has(item.contentId)) {
    return multiplyCost(getContentCost(contentById.get(item.contentId)), count);
  }
  return ZERO_COST;
}

const GROUP_NAMES = { text: 'Text sign', portal: 'Portal' };

/**
 * Groups the copies of each prop or content item, and returns the groups with a cost, highest first.
 *
 * @returns {{ items: object[], name: string, count: number, cost: import('./placedObjects.js').Cost }[]}
 */
export function listCostGroups(document, resources) {
  const itemsByKey = new Map();
  for (const item of document.items) {
    const key = `${item.kind}:${item.propId}:${item.contentId}`;
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return [...itemsByKey.values()]
    .map((items) => ({
      items,
      name: GROUP_NAMES[items[0].kind] ?? getItemName(items[0], resources),
      count: items.length,
      cost: getCopiesCost(items[0], items.length, resources),
    }))
    .filter(({ cost }) => cost.drawCallCount > 0)
    .sort((first, second) => getBudgetFraction(second.cost) - getBudgetFraction(first.cost));
}

export function getDraftCost(document, resources) {
  const costs = listCostGroups(document, resources).map(({ cost }) => cost);
  const hasProps = filterItems(document, 'prop').length > 0;
  return sumCosts(hasProps ? [...costs, SHADOW_MESH_COST] : costs);
}

/** "Sofa × 12" */
export function formatCostGroup({ name, count }) {
  return count === 1 ? name : `${name} × ${count}`;
}
