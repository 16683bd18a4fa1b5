/**
 * A shape in a builder's local frame. `x` and `z` default to 0, and an arc defaults to a full ring.
 *
 * @typedef {{ type: 'box', x?: number, z?: number, width: number, depth: number }
 *   | { type: 'circle', x?: number, z?: number, radius: number }
 *   | { type: 'arc', x?: number, z?: number, innerRadius: number, outerRadius: number, startBearing?: number, endBearing?: number }} LocalShape
 */

import { LAYOUT_VERSION } from '@rotunda/protocol/layout.js';
import { normalizeAngle } from '@rotunda/protocol/shapes.js';
import { Box3, Vector3 } from 'three';
import { ORIGIN, createVector } from '../math/points.js';
import { RADIANS_PER_DEGREE } from '../math/scalars.js';

const DECIMAL_PLACES = 4;

export function createLayoutEntries() {
  return {
    spawnPoints: [],
    surfaces: [],
    obstacles: [],
    seats: [],
    stage: null,
    screens: [],
    signs: [],
    portals: [],
    regions: [],
    characters: [],
    objects: [],
  };
}

/**
 * Creates the functions that append to `entries`, converting from the local frame `matrix` to
 * world space. A local pose is `{ position: [x, y, z], yaw }`, with `yaw` in degrees.
 */
export function createLayoutBuilder(entries, matrix) {
  const scale = new Vector3().setFromMatrixColumn(matrix, 0).length();
  const forward = new Vector3().setFromMatrixColumn(matrix, 2);
  const frameYaw = Math.atan2(forward.x, forward.z);

  const convertYaw = (degrees) => normalizeAngle(frameYaw + degrees * RADIANS_PER_DEGREE);

  function convertPose({ position = ORIGIN, yaw = 0, ...properties }) {
    const { x, y, z } = createVector(position).applyMatrix4(matrix);
    return { ...properties, x, y, z, yaw: convertYaw(yaw) };
  }

  function convertQuad({ width, height, ...pose }) {
    return { ...convertPose(pose), width: width * scale, height: height * scale };
  }

  /** @param {LocalShape} shape */
  function convertShape(shape) {
    const { type, startBearing = 0, endBearing = 360 } = shape;
    const { x, z, yaw } = convertPose({ position: [shape.x ?? 0, 0, shape.z ?? 0] });
    switch (type) {
      case 'box':
        return { type, x, z, width: shape.width * scale, depth: shape.depth * scale, yaw };
      case 'circle':
        return { type, x, z, radius: shape.radius * scale };
      case 'arc':
        return {
          type,
          x,
          z,
          innerRadius: shape.innerRadius * scale,
          outerRadius: shape.outerRadius * scale,
          startYaw: convertYaw(180 - endBearing),
          sweep: (endBearing - startBearing) * RADIANS_PER_DEGREE,
        };
      default:
        throw new RangeError(`shape.type must be box, circle or arc, received ${type}`);
    }
  }

  const convertHeight = (y) => convertPose({ position: [0, y, 0] }).y;

  return {
    addSurface({ shape, y = 0 }) {
      entries.surfaces.push({ shape: convertShape(shape), y: convertHeight(y) });
    },
    addObstacle({ shape, y = 0, height }) {
      entries.obstacles.push({
        shape: convertShape(shape),
        y: convertHeight(y),
        height: height * scale,
      });
    },
    addSpawnPoint(pose) {
      entries.spawnPoints.push(convertPose(pose));
    },
    /** The pose is at floor level, below the pelvis. */
    addSeat(pose = {}) {
      entries.seats.push(convertPose({ id: `seat-${entries.seats.length + 1}`, ...pose }));
    },
    setStage(pose) {
      entries.stage = convertPose(pose);
    },
    addScreen(screen) {
      entries.screens.push(convertQuad(screen));
    },
    addSign({ curveRadius, ...sign }) {
      entries.signs.push({
        id: sign.role,
        ...convertQuad(sign),
        ...(curveRadius && { curveRadius: curveRadius * scale }),
      });
    },
    addPortal({ radius, ...portal }) {
      entries.portals.push({ ...convertPose(portal), radius: radius * scale });
    },
    /** `position` is the bottom centre of a box of `size`; the region is its world-space bounds. */
    addRegion({ position = ORIGIN, size: [width, height, depth], ...region }) {
      const box = new Box3(
        new Vector3(-width / 2, 0, -depth / 2),
        new Vector3(width / 2, height, depth / 2),
      )
        .translate(createVector(position))
        .applyMatrix4(matrix);
      const size = box.getSize(new Vector3());
      const bounds = { x: box.min.x, y: box.min.y, z: box.min.z, w: size.x, h: size.y, d: size.z };
      entries.regions.push({
        ...region,
        outfitOverrideId: region.outfitOverrideId ?? null,
        bounds,
      });
    },
    addCharacter(character) {
      entries.characters.push(convertPose(character));
    },
  };
}

function roundNumber(_key, value) {
  return typeof value === 'number' ? Number(value.toFixed(DECIMAL_PLACES)) : value;
}

/** @returns {import('@rotunda/protocol/layout.js').Layout} */
export function assembleLayout({ layoutEntries, environment }, { bounds, ceilingHeight = null }) {
  const { sunDirection, sunColor, ambientColor, avatarTint, avatarRimColor, fog } = environment;
  const lighting = {
    sunDirection: sunDirection.toArray(),
    sunColor,
    ambientColor,
    avatarTint,
    avatarRimColor,
    fog,
  };
  const layout = { version: LAYOUT_VERSION, bounds, ceilingHeight, ...layoutEntries, lighting };
  return JSON.parse(JSON.stringify(layout, roundNumber));
}
