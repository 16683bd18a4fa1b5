import { containsPoint } from '#protocol/layout.js';
import {
  canRemoveObject,
  canTransformObject,
  getBudgetFraction,
  getContentCost,
  getSessionCost,
  sumCosts,
} from '#protocol/placedObjects.js';
import { ApiError } from '../platform/errors.js';
import { assertCanLoadContent, getPresentableContent } from './contentAccess.js';
import { getPresentingSnapshot, publishPresentingChanges } from './liveState.js';
import { deletePlacedObject, insertPlacedObject, updateObjectTransform } from './queries.js';

function getPlacedObject(liveSession, objectId) {
  const object = getPresentingSnapshot(liveSession).placedObjects.find(({ id }) => id === objectId);
  if (!object) throw new ApiError('not_found', 'That item has been removed.');
  return object;
}

function assertWithinBounds({ layout }, position) {
  if (!containsPoint(layout.bounds, position)) {
    throw new ApiError('invalid_request', 'That spot is outside this location.');
  }
}

function assertWithinBudget(liveSession, item) {
  const { placedObjects } = getPresentingSnapshot(liveSession);
  const cost = sumCosts([getSessionCost(liveSession.layout, placedObjects), getContentCost(item)]);
  if (getBudgetFraction(cost) > 1) {
    throw new ApiError(
      'budget_exceeded',
      "There's no room for that: it would slow people's phones down. Remove something first.",
      { details: cost },
    );
  }
}

export async function placeObject(context, participant, { contentId, confirmed, ...transform }) {
  const { liveSession, socket } = participant;
  const { user } = socket.data;
  assertCanLoadContent(participant);
  assertWithinBounds(liveSession, transform);
  const { item, grantsAccess } = await getPresentableContent(context, user, {
    contentId,
    confirmed,
  });
  assertWithinBudget(liveSession, item);

  const { id } = await insertPlacedObject(context.database, {
    ...transform,
    sessionId: liveSession.id,
    contentId,
    placedById: user.id,
    grantsAccess,
  });
  await publishPresentingChanges(context, liveSession);
  return getPlacedObject(liveSession, id);
}

export async function transformObject(context, { liveSession, state }, { objectId, ...transform }) {
  if (!canTransformObject(state, liveSession.session, getPlacedObject(liveSession, objectId))) {
    throw new ApiError('forbidden', "You can't move that item.");
  }
  assertWithinBounds(liveSession, transform);
  await updateObjectTransform(context.database, objectId, transform);
  await publishPresentingChanges(context, liveSession);
}

export async function removeObject(context, { liveSession, state }, { objectId }) {
  if (!canRemoveObject(state, getPlacedObject(liveSession, objectId))) {
    throw new ApiError(
      'forbidden',
      'Only a host or the person who placed it can remove that item.',
    );
  }
  await deletePlacedObject(context.database, objectId);
  await publishPresentingChanges(context, liveSession);
}
