/**
 * A layout describes what a scene's geometry means. Stock scenes and the world editor share it.
 *
 * Lengths are metres and Y is up. `yaw` is radians about +Y: an object faces
 * `(sin yaw, 0, cos yaw)`, so 0 faces +Z.
 *
 * @typedef {{ x: number, y: number, z: number, yaw: number }} Pose
 * @typedef {{ x: number, y: number, z: number, w: number, h: number, d: number }} Bounds
 *   The minimum corner and the size. The upper edges are excluded.
 * @typedef {import('./shapes.js').Shape} Shape
 *
 * @typedef {object} Region
 * @property {string} id
 * @property {string} name
 * @property {'outfit' | 'table'} kind
 * @property {Bounds} bounds
 * @property {string | null} outfitOverrideId
 *
 * @typedef {object} Layout
 * @property {number} version
 * @property {Bounds} bounds The server drops positions outside it.
 * @property {Pose[]} spawnPoints
 * @property {{ shape: Shape, y: number }[]} surfaces Walkable areas. The highest one at a point wins.
 * @property {{ shape: Shape, y: number, height: number }[]} obstacles Block avatars and the camera.
 * @property {number | null} ceilingHeight The camera stays below it.
 * @property {(Pose & { id: string })[]} seats The origin of the seated avatar, at floor level.
 * @property {Pose} stage Where a presenter stands, facing the audience.
 * @property {(Pose & { id: string, name: string, width: number, height: number })[]} screens
 *   The centre of the picture, facing the viewer.
 * @property {(Pose & { id: string, role: 'logo' | 'title', width: number, height: number })[]} signs
 *   Quads that show a location's logo and name.
 * @property {(Pose & { id: string, label: string, radius: number, targetLocationId: string | null })[]} portals
 *   A null `targetLocationId` opens the directory of published locations. One from the editor has `isPlaced`.
 * @property {Region[]} regions
 * @property {(Pose & { id: string, name: string, avatar: object })[]} characters
 * @property {(Pose & { id: string, kind: 'prop' | 'content' | 'text', scale: number, propId?: string, contentId?: string, text?: string })[]} objects
 * @property {{ triangleCount: number, drawCallCount: number }} [objectCost] Of what the editor placed.
 * @property {Lighting} lighting
 *
 * @typedef {object} Lighting Light values for avatars and models; a scene's own light is baked.
 * @property {number[]} sunDirection Unit vector towards the sun.
 * @property {number[]} sunColor Linear RGB.
 * @property {number[]} ambientColor Linear RGB.
 * @property {number[]} avatarTint Linear RGB.
 * @property {number[]} avatarRimColor Linear RGB.
 * @property {{ color: string, near: number, far: number }} fog
 */

export const LAYOUT_VERSION = 1;

/** @param {Bounds} bounds */
export function containsPoint(bounds, { x, y, z }) {
  return (
    x >= bounds.x &&
    x < bounds.x + bounds.w &&
    y >= bounds.y &&
    y < bounds.y + bounds.h &&
    z >= bounds.z &&
    z < bounds.z + bounds.d
  );
}

function getVolume({ bounds }) {
  return bounds.w * bounds.h * bounds.d;
}

/**
 * Returns the smallest region that contains `position`, or null.
 *
 * @param {Region[]} regions
 * @param {Region['kind']} [kind] Limits the search to regions of one kind.
 */
export function findActiveRegion(regions, position, kind) {
  let activeRegion = null;
  for (const region of regions) {
    if (kind !== undefined && region.kind !== kind) continue;
    if (!containsPoint(region.bounds, position)) continue;
    if (activeRegion === null || getVolume(region) < getVolume(activeRegion)) activeRegion = region;
  }
  return activeRegion;
}
