import { getDraftCost } from './draftCosts.js';
import { filterItems, isRegionItem } from './locationDrafts.js';
import { normalizeAngle } from './shapes.js';
import { normalizeLine } from './text.js';
import { createWalkableArea } from './walkableArea.js';

export const PLACED_PORTAL_RADIUS = 1;

const SEAT_HEIGHT = 0.46;
/** A region starts this far below the floor at its centre, so that it covers steps and slopes. */
const REGION_FLOOR_MARGIN = 3;
const REGION_HEIGHT = 8;

/** Converts a point from a prop's coordinates to the layout's. */
function transformPoint(transform, { x, z }) {
  const sine = Math.sin(transform.yaw);
  const cosine = Math.cos(transform.yaw);
  return {
    x: transform.x + (x * cosine + z * sine) * transform.scale,
    z: transform.z + (z * cosine - x * sine) * transform.scale,
  };
}

function transformShape(transform, shape) {
  const result = { ...shape, ...transformPoint(transform, shape) };
  for (const field of ['width', 'depth', 'radius', 'innerRadius', 'outerRadius']) {
    if (field in shape) result[field] *= transform.scale;
  }
  for (const field of ['yaw', 'startYaw']) {
    if (field in shape) result[field] += transform.yaw;
  }
  return result;
}

/** Seat and screen ids are unique only within a prop, so they get the item's id as a prefix. */
function transformPart(transform, part) {
  return {
    id: `${transform.id}:${part.id}`,
    ...transformPoint(transform, part),
    y: transform.y + part.y * transform.scale,
    yaw: normalizeAngle(transform.yaw + part.yaw),
  };
}

function transformSurface(transform, { shape, y }) {
  return { shape: transformShape(transform, shape), y: transform.y + y * transform.scale };
}

function transformObstacle(transform, obstacle) {
  return { ...transformSurface(transform, obstacle), height: obstacle.height * transform.scale };
}

/** An avatar keeps its size, so its origin follows the height of the scaled seat. */
function transformSeat(transform, seat) {
  const pose = transformPart(transform, seat);
  return { ...pose, y: pose.y + SEAT_HEIGHT * (transform.scale - 1) };
}

function transformScreen(transform, screen) {
  return {
    ...transformPart(transform, screen),
    width: screen.width * transform.scale,
    height: screen.height * transform.scale,
  };
}

/** Lists the catalog field `partName` of every prop among `items`, in the layout's coordinates. */
function listPropParts(items, propsById, partName, transformOne) {
  return filterItems({ items }, 'prop').flatMap((item) =>
    (propsById.get(item.propId)?.[partName] ?? []).map((part) => transformOne(item, part)),
  );
}

/**
 * Returns the items with the `y` of their base. A prop with a surface, such as a stage, stands on
 * the template's floor, and any other item can stand on such a prop.
 */
export function positionItems({ items }, { templateLayout, propsById }) {
  const hasSurface = ({ kind, propId }) =>
    kind === 'prop' && propsById.get(propId)?.surfaces.length > 0;
  const createFloor = (surfaces) =>
    createWalkableArea({ bounds: templateLayout.bounds, surfaces, obstacles: [] });
  const positionItem = (item, floor) => ({
    ...item,
    y: (floor.findFloorHeight(item.x, item.z) ?? 0) + (item.elevation ?? 0),
  });

  const templateFloor = createFloor(templateLayout.surfaces);
  const surfaceItems = items.filter(hasSurface).map((item) => positionItem(item, templateFloor));
  const floor = createFloor([
    ...templateLayout.surfaces,
    ...listPropParts(surfaceItems, propsById, 'surfaces', transformSurface),
  ]);
  return items.map((item) => positionItem(item, hasSurface(item) ? templateFloor : floor));
}

function getPose({ x, y, z, yaw }) {
  return { x, y, z, yaw };
}

function createObject(item, fields) {
  return { id: item.id, kind: item.kind, ...getPose(item), scale: item.scale, ...fields };
}

function createPortal(item) {
  return {
    id: `${item.id}:portal`,
    ...getPose(item),
    label: normalizeLine(item.name),
    radius: PLACED_PORTAL_RADIUS,
    targetLocationId: item.targetLocationId,
    isPlaced: true,
  };
}

function createRegion({ id, kind, name, x, y, z, width, depth, outfitOverrideId = null }) {
  return {
    id,
    name: normalizeLine(name),
    kind: kind === 'outfitRegion' ? 'outfit' : 'table',
    bounds: {
      x: x - width / 2,
      y: y - REGION_FLOOR_MARGIN,
      z: z - depth / 2,
      w: width,
      h: REGION_HEIGHT,
      d: depth,
    },
    outfitOverrideId,
  };
}

/** Visitors receive the layout, so it omits the persona and notes. */
function createCharacter(item) {
  return { id: item.id, ...getPose(item), name: normalizeLine(item.name), avatar: item.avatar };
}

/**
 * Combines a draft with its template. The server publishes this layout and the editor previews it.
 *
 * @param {import('./locationDrafts.js').DraftDocument} document
 * @param {import('./locationDrafts.js').DraftResources} resources
 * @returns {import('./layout.js').Layout}
 */
export function resolveLayout(document, resources) {
  const { templateLayout, propsById } = resources;
  const items = positionItems(document, resources);
  const mapItems = (kind, convertItem) => filterItems({ items }, kind).map(convertItem);
  const mergeParts = (partName, transformOne) => [
    ...templateLayout[partName],
    ...listPropParts(items, propsById, partName, transformOne),
  ];

  return {
    ...templateLayout,
    spawnPoints: mapItems('spawn', getPose),
    surfaces: mergeParts('surfaces', transformSurface),
    obstacles: mergeParts('obstacles', transformObstacle),
    seats: mergeParts('seats', transformSeat),
    screens: mergeParts('screens', transformScreen).map((screen, index) => ({
      name: `Screen ${index + 1}`,
      ...screen,
    })),
    portals: [...templateLayout.portals, ...mapItems('portal', createPortal)],
    regions: items.filter(isRegionItem).map(createRegion),
    characters: mapItems('character', createCharacter),
    objects: [
      ...mapItems('prop', (item) => createObject(item, { propId: item.propId })),
      ...mapItems('content', (item) => createObject(item, { contentId: item.contentId })),
      ...mapItems('text', (item) => createObject(item, { text: normalizeLine(item.text) })),
    ],
    objectCost: getDraftCost(document, resources),
  };
}

/** The items of a new draft: the template's first spawn point and its regions. */
export function createTemplateItems({ spawnPoints: [{ x, z, yaw }], regions }) {
  const regionItems = regions.map(({ id, name, kind, bounds, outfitOverrideId }) => ({
    id,
    name,
    x: bounds.x + bounds.w / 2,
    z: bounds.z + bounds.d / 2,
    yaw: 0,
    width: bounds.w,
    depth: bounds.d,
    ...(kind === 'outfit' ? { kind: 'outfitRegion', outfitOverrideId } : { kind: 'tableRegion' }),
  }));
  return [{ id: 'spawn', kind: 'spawn', x, z, yaw }, ...regionItems];
}
