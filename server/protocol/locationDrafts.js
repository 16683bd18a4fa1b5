import { OBJECT_SCALE_RANGE } from './placedObjects.js';
import { MAX_STEP_HEIGHT } from './walkableArea.js';

/**
 * What the world editor saves. An item has no `y`: it stands on the floor at `x` and `z`.
 *
 * @typedef {{ id: string, x: number, z: number, yaw: number } & (
 *   | { kind: 'spawn' }
 *   | { kind: 'prop', propId: string, scale: number }
 *   | { kind: 'content', contentId: string, scale: number, elevation: number }
 *   | { kind: 'text', text: string, scale: number, elevation: number }
 *   | { kind: 'portal', name: string, targetLocationId: string | null }
 *   | { kind: 'outfitRegion', name: string, width: number, depth: number, outfitOverrideId: string }
 *   | { kind: 'tableRegion', name: string, width: number, depth: number }
 *   | { kind: 'character', name: string, persona: string, notes: string, avatar: object }
 * )} DraftItem
 *
 * @typedef {object} DraftDocument
 * @property {string} name
 * @property {string | null} brandColor Null keeps the template's own accent colour.
 * @property {string | null} logoContentId
 * @property {DraftItem[]} items
 *
 * @typedef {object} DraftResources What a document refers to.
 * @property {import('./layout.js').Layout} templateLayout
 * @property {Map<string, object>} propsById Entries of the prop catalog.
 * @property {Map<string, object>} contentById The ready content items that the user may use.
 */

export const LOCATION_NAME_LENGTH = { min: 1, max: 60 };
export const ITEM_NAME_LENGTH = { min: 1, max: 32 };
export const SIGN_TEXT_LENGTH = { min: 1, max: 60 };
export const PERSONA_LENGTH = { min: 1, max: 500 };
export const NOTES_LENGTH = { min: 0, max: 4000 };

export const MAX_ITEM_COUNT = 300;
export const MAX_CHARACTER_COUNT = 8;

/** Metres. */
export const REGION_SIZE_RANGE = { min: 1, max: 30 };
export const ELEVATION_RANGE = { min: 0, max: 4 };

const PROP_SCALE_RANGE = { min: 0.5, max: 2 };

export function isRegionItem({ kind }) {
  return kind === 'outfitRegion' || kind === 'tableRegion';
}

export function filterItems({ items }, kind) {
  return items.filter((item) => item.kind === kind);
}

/** The distinct content items of a document, including its logo. */
export function listContentIds(document) {
  const placedIds = filterItems(document, 'content').map(({ contentId }) => contentId);
  return [...new Set([...placedIds, document.logoContentId].filter(Boolean))];
}

/** A prop that avatars walk on stays low enough to step onto. */
export function getScaleRange(item, { propsById }) {
  if (item.kind !== 'prop') return OBJECT_SCALE_RANGE;
  const surfaces = propsById.get(item.propId)?.surfaces ?? [];
  const stepScales = surfaces.map(({ y }) => Math.floor((10 * MAX_STEP_HEIGHT) / y) / 10);
  return { min: PROP_SCALE_RANGE.min, max: Math.min(PROP_SCALE_RANGE.max, ...stepScales) };
}

/** The name of an item in the editor and in messages. */
export function getItemName(item, { propsById, contentById }) {
  switch (item.kind) {
    case 'spawn':
      return 'Arrival point';
    case 'prop':
      return propsById.get(item.propId)?.name ?? 'Unknown object';
    case 'content':
      return contentById.get(item.contentId)?.title ?? 'Library item';
    case 'text':
      return item.text;
    default:
      return item.name;
  }
}

/** Converts a hex colour as people type it ("4900ff", " #40F ") to "#4900FF", or returns null. */
export function parseHexColor(text) {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}
