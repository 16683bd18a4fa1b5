import { isNarrowerScope } from '#protocol/content.js';
import { formatCostGroup, getDraftCost, listCostGroups } from '#protocol/draftCosts.js';
import { findDraftProblems } from '#protocol/draftProblems.js';
import { filterItems } from '#protocol/locationDrafts.js';
import { getBudgetFraction } from '#protocol/placedObjects.js';
import { findLocation } from '../locations/queries.js';
import { canSeeLocation } from '../locations/service.js';
import { ApiError } from '../platform/errors.js';

const HEAVIEST_ITEM_COUNT = 3;
const listFormat = new Intl.ListFormat('en-GB');

async function getPortalError({ database }, user, { name, targetLocationId }, scope) {
  if (targetLocationId === null) return null;
  const target = await findLocation(database, targetLocationId);
  if (!target || target.kind === 'apartment' || !canSeeLocation(user, target)) {
    return `The portal to “${name}” leads to a place that is no longer available.`;
  }
  return isNarrowerScope(target.scope, scope)
    ? `The portal to “${name}” leads to a place that this world's visitors can't enter.`
    : null;
}

async function assertNoProblems(context, user, { document, resources, scope }) {
  const problems = findDraftProblems(document, resources);
  for (const portal of filterItems(document, 'portal')) {
    const message = await getPortalError(context, user, portal, scope);
    if (message) problems.push({ itemId: portal.id, message });
  }
  if (problems.length > 0) {
    throw new ApiError('invalid_request', problems[0].message, { details: { problems } });
  }
}

function assertWithinBudget({ document, resources }) {
  const cost = getDraftCost(document, resources);
  if (getBudgetFraction(cost) <= 1) return;
  const heaviestItems = listCostGroups(document, resources)
    .slice(0, HEAVIEST_ITEM_COUNT)
    .map(({ name, count, cost: groupCost }) => ({ name, count, ...groupCost }));
  const names = listFormat.format(heaviestItems.map(formatCostGroup));
  throw new ApiError(
    'budget_exceeded',
    `This world would slow people's phones down. Remove some of the heaviest items: ${names}.`,
    { details: { ...cost, heaviestItems } },
  );
}

function assertContentScopes(user, { resources, scope }) {
  const narrowerItems = [...resources.contentById.values()]
    .filter((item) => isNarrowerScope(item.scope, scope))
    .map((item) => ({
      id: item.id,
      title: item.title,
      scope: item.scope,
      canChangeScope: item.ownerId === user.id,
    }));
  if (narrowerItems.length === 0) return;
  const titles = listFormat.format(narrowerItems.map(({ title }) => `“${title}”`));
  throw new ApiError('conflict', `Not everyone who can visit this world may see ${titles}.`, {
    details: { narrowerItems },
  });
}

/** @param {{ document: object, resources: object, scope: string }} candidate */
export async function assertPublishable(context, user, candidate) {
  // The budget goes first because it bounds the number of portal queries.
  assertWithinBudget(candidate);
  await assertNoProblems(context, user, candidate);
  assertContentScopes(user, candidate);
}
