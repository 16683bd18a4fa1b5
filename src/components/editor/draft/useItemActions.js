import {
  MAX_CHARACTER_COUNT,
  MAX_ITEM_COUNT,
  filterItems,
  isRegionItem,
} from '@rotunda/protocol/locationDrafts.js';
import { randomUUID } from 'expo-crypto';
import { playHaptic } from '../../ui/haptics.js';
import { useToast } from '../../ui/useToast.js';
import { useWorld } from '../../world/worldContext.js';
import { useEditor } from '../editorContext.js';
import { findViewCenter, revealPoint } from '../scene/editorCamera.js';
import {
  RIGHT_ANGLE_DEGREES,
  findFreePosition,
  listAdjacentPoints,
  roundYaw,
} from './itemGeometry.js';

function getLimitMessage(document, kind) {
  if (document.items.length >= MAX_ITEM_COUNT) {
    return `A world can hold ${MAX_ITEM_COUNT} items. Remove one first.`;
  }
  const isFull = kind === 'character' && filterItems(document, kind).length >= MAX_CHARACTER_COUNT;
  return isFull ? `A world can have ${MAX_CHARACTER_COUNT} characters. Remove one first.` : null;
}

/** The editor's actions that depend on the camera. */
export function useItemActions() {
  const world = useWorld();
  const { document, resources, addItem, selectItem } = useEditor();
  const { showToast } = useToast();

  function insertItem(item, preferredPoints) {
    const limitMessage = getLimitMessage(document, item.kind);
    if (limitMessage) {
      showToast(limitMessage, { tone: 'error' });
      return;
    }
    const scene = { items: document.items, resources, walkableArea: world.getWalkableArea() };
    const position = findFreePosition(item, scene, preferredPoints);
    addItem({ ...item, ...position, id: randomUUID() });
    revealPoint(world, position);
    playHaptic('impact');
  }

  /** Adds an item on free floor near the centre of the view, facing the camera. */
  function placeItem(fields) {
    const facingYaw = roundYaw(world.cameraRig.orbit.yaw + Math.PI, RIGHT_ANGLE_DEGREES);
    insertItem({ ...fields, ...findViewCenter(world), yaw: isRegionItem(fields) ? 0 : facingYaw });
  }

  function duplicateItem({ y, ...item }) {
    insertItem(item, listAdjacentPoints(item, resources));
  }

  function focusItem(item) {
    selectItem(item.id);
    revealPoint(world, item);
  }

  return { placeItem, duplicateItem, focusItem };
}
