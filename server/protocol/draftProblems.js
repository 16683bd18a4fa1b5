import { resolveLayout } from './draftLayout.js';
import {
  ELEVATION_RANGE,
  ITEM_NAME_LENGTH,
  LOCATION_NAME_LENGTH,
  MAX_CHARACTER_COUNT,
  NOTES_LENGTH,
  PERSONA_LENGTH,
  REGION_SIZE_RANGE,
  SIGN_TEXT_LENGTH,
  filterItems,
  getItemName,
  getScaleRange,
} from './locationDrafts.js';
import { getLengthError, normalizeLine } from './text.js';
import { createWalkableArea } from './walkableArea.js';

const NAME_FIELD = { name: { range: ITEM_NAME_LENGTH, subject: 'The name' } };
const TEXT_FIELDS_BY_KIND = {
  text: { text: { range: SIGN_TEXT_LENGTH, subject: "A sign's text" } },
  outfitRegion: NAME_FIELD,
  tableRegion: NAME_FIELD,
  portal: { name: { range: LOCATION_NAME_LENGTH, subject: "A portal's name" } },
  character: {
    ...NAME_FIELD,
    persona: { range: PERSONA_LENGTH, subject: 'The persona' },
    notes: { range: NOTES_LENGTH, subject: 'The notes' },
  },
};

/** Checks the invariants that the editor maintains and that every saved document has. */
export function getStructureError(document) {
  const spawnCount = filterItems(document, 'spawn').length;
  if (spawnCount !== 1) return `items must have 1 item of kind spawn, received ${spawnCount}.`;
  const hasUniqueIds = new Set(document.items.map(({ id }) => id)).size === document.items.length;
  return hasUniqueIds ? null : 'items must have unique ids.';
}

export function getLocationNameError(name) {
  return getLengthError(normalizeLine(name), LOCATION_NAME_LENGTH, "The world's name");
}

/** Returns a message or null for each text field of `item`. */
export function getItemTextErrors(item) {
  return Object.fromEntries(
    Object.entries(TEXT_FIELDS_BY_KIND[item.kind] ?? {}).map(([field, { range, subject }]) => [
      field,
      getLengthError(normalizeLine(item[field]), range, subject),
    ]),
  );
}

function hasValuesInRange(item, resources) {
  const rangesByField = {
    scale: getScaleRange(item, resources),
    elevation: ELEVATION_RANGE,
    width: REGION_SIZE_RANGE,
    depth: REGION_SIZE_RANGE,
  };
  return Object.entries(rangesByField).every(
    ([field, { min, max }]) => !(field in item) || (item[field] >= min && item[field] <= max),
  );
}

function isAvailable(item, { propsById, contentById }) {
  if (item.kind === 'prop') return propsById.has(item.propId);
  return item.kind !== 'content' || contentById.has(item.contentId);
}

function getItemError(item, resources, walkableArea) {
  const name = `“${getItemName(item, resources)}”`;
  const textError = Object.values(getItemTextErrors(item)).find(Boolean);
  if (textError) return textError;
  if (!isAvailable(item, resources)) {
    return "Something in this world was deleted or isn't shared with you. Remove it first.";
  }
  if (!hasValuesInRange(item, resources)) return `${name} is too large, too small or too high.`;
  const isOnFloor = walkableArea.findFloorHeight(item.x, item.z) !== null;
  return isOnFloor ? null : `${name} is off the floor. Move it back in.`;
}

function getSpawnError({ spawnPoints, portals }, walkableArea) {
  const [{ x, z }] = spawnPoints;
  if (walkableArea.findStandingHeight(x, z) === null) {
    return 'Something is blocking the arrival point. Move it to open floor.';
  }
  const isInPortal = portals.some(
    (portal) => Math.hypot(portal.x - x, portal.z - z) < portal.radius,
  );
  return isInPortal ? 'The arrival point is inside a portal. Move one of them.' : null;
}

function getDocumentError({ name, logoContentId }, layout, { contentById }) {
  if (layout.characters.length > MAX_CHARACTER_COUNT) {
    return `A world can have at most ${MAX_CHARACTER_COUNT} characters.`;
  }
  if (logoContentId && contentById.get(logoContentId)?.type !== 'image') {
    return "The logo isn't ready yet, or isn't an image that you can use.";
  }
  return getLocationNameError(name);
}

/**
 * Lists what prevents publishing, apart from the budget and the scope rules.
 *
 * @returns {{ itemId: string | null, message: string }[]}
 */
export function findDraftProblems(document, resources) {
  const layout = resolveLayout(document, resources);
  const walkableArea = createWalkableArea(layout);
  const [spawnItem] = filterItems(document, 'spawn');
  return [
    { itemId: null, message: getDocumentError(document, layout, resources) },
    { itemId: spawnItem.id, message: getSpawnError(layout, walkableArea) },
    ...document.items.map((item) => ({
      itemId: item.id,
      message: getItemError(item, resources, walkableArea),
    })),
  ].filter(({ message }) => message !== null);
}
