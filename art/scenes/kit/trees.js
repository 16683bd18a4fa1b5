import { Vector3 } from 'three';
import { Layer, Shading } from '../builder/styles.js';
import { mixColors, multiplyColor } from '../math/colors.js';
import { sampleValueNoise } from '../math/noise.js';
import { createVector, getPolarPoint } from '../math/points.js';
import { clampValue, createRange } from '../math/scalars.js';
import { addLeaf, createFoliageCore } from './foliage.js';
import { createGrid, weldVertices } from './geometry.js';
import { FOLIAGE_PALETTES } from './palette.js';
import { addRod } from './primitives.js';

/** A tree is modelled at this height and then scaled. */
const MODEL_HEIGHT = 7;
const CROWN_CENTER = [0, 4.7, 0];
const CROWN_FLATTENING = 0.8;
const BARK_COLOR = '#7b6354';

function createCrownSpheres(random) {
  const outerSpheres = createRange(6).map((index) => {
    const y = index % 2 === 1 ? random.getNumber(3.8, 4.2) : random.getNumber(4.6, 5.1);
    const point = getPolarPoint(
      random.getNumber(1.3, 1.8),
      index * 60 + random.getNumber(0, 25),
      y,
    );
    return { center: createVector(point), radius: random.getNumber(0.9, 1.2) };
  });
  return [{ center: new Vector3(0, 5.7, 0), radius: 1.3 }, ...outerSpheres];
}

function getCrownNormal(sphere, point) {
  const crownDirection = point.clone().sub(createVector(CROWN_CENTER)).normalize();
  return point.clone().sub(sphere.center).normalize().add(crownDirection).normalize();
}

function getCrownColor(palette, point, weightOffset = 0) {
  return mixColors(...palette, clampValue((point.y - 3) / 3.7) * 0.85 + weightOffset);
}

function addCrownCore(tree, sphere, palette) {
  const geometry = createFoliageCore(sphere.radius * 0.8)
    .rotateY(tree.random.getNumber(0, 3))
    .rotateX(tree.random.getNumber(0, 3))
    .scale(1, CROWN_FLATTENING, 1)
    .translate(...sphere.center);
  tree.addGeometry(geometry, {
    color: ({ position }) => multiplyColor(getCrownColor(palette, position), 0.8),
    shading: Shading.TREE_CORE,
    getNormal: (position) => getCrownNormal(sphere, position),
  });
}

/** Distributes leaves over the outside of `spheres`. Every second leaf has no reflection. */
function addCrownLeaves(tree, { spheres, palette, leafCount }) {
  const { random } = tree;
  const leafBuilders = [tree, tree.createChild({ layer: Layer.PROP })];
  let leafIndex = 0;
  while (leafIndex < leafCount) {
    const sphere = spheres[leafIndex % spheres.length];
    const direction = random.getDirection();
    const center = new Vector3(direction.x, direction.y * CROWN_FLATTENING, direction.z)
      .multiplyScalar(sphere.radius * random.getNumber(0.82, 1.17))
      .add(sphere.center);
    const isHidden = spheres.some(
      (other) => other !== sphere && center.distanceTo(other.center) < other.radius * 0.75,
    );
    if (isHidden) continue;
    addLeaf(leafBuilders[leafIndex % 2], {
      center,
      normal: getCrownNormal(sphere, center),
      faceDirection: direction,
      halfLength: (4.5 / Math.sqrt(leafCount)) * random.getNumber(0.75, 1.25),
      color: getCrownColor(palette, center, random.getNumber(-0.1, 0.25)),
    });
    leafIndex++;
  }
}

/** Adds a broadleaf tree of `190 + 2 * leafCount` triangles, and its trunk as an obstacle. */
export function addTree(
  builder,
  { position, height, palette = FOLIAGE_PALETTES.green, leafCount = 330 },
) {
  const yaw = builder.random.getNumber(0, 360);
  const tree = builder.createChild({ position, yaw, scale: height / MODEL_HEIGHT });
  const spheres = createCrownSpheres(builder.random);
  addRod(tree, {
    end: [0.08, 2.4, 0],
    radius: 0.17,
    endRadius: 0.11,
    sideCount: 6,
    segmentCount: 2,
    color: BARK_COLOR,
  });
  spheres.forEach((sphere, index) => {
    addCrownCore(tree, sphere, palette);
    if (index % 2 === 1) return;
    const end = sphere.center.toArray();
    addRod(tree, {
      start: [0.08, 2.2, 0],
      end,
      radius: 0.085,
      endRadius: 0.035,
      sideCount: 3,
      color: BARK_COLOR,
    });
  });
  addCrownLeaves(tree, { spheres, palette, leafCount });
  tree.layout.addObstacle({ shape: { type: 'circle', radius: 0.18 }, height: MODEL_HEIGHT });
}

/** Adds a narrow tapered tree of 84 triangles, and its obstacle. */
export function addCypress(
  builder,
  { position, height, palette = FOLIAGE_PALETTES.deep, leafCount = 0 },
) {
  const { random } = builder;
  const tree = builder.createChild({ position, yaw: random.getNumber(0, 360) });
  const getRadius = (fraction) =>
    (height / 8) * Math.max(0, Math.sin(Math.PI * (fraction * 0.96 + 0.04) ** 0.62)) ** 0.85;
  const geometry = createGrid(7, 6, ({ columnFraction, rowFraction, column, row }) => {
    const radius =
      getRadius(rowFraction) * (0.88 + 0.25 * sampleValueNoise((column % 7) + height, row));
    return getPolarPoint(radius, row * 25 - columnFraction * 360, rowFraction * height);
  });
  tree.addGeometry(weldVertices(geometry), {
    color: (vertex) =>
      mixColors(...palette, (vertex.position.y / height) * 0.8 + random.getNumber(-0.1, 0.1)),
    shading: Shading.FOLIAGE_CORE,
  });
  const leaves = tree.createChild({ layer: Layer.PROP });
  for (let leafIndex = 0; leafIndex < leafCount; leafIndex++) {
    const fraction = random.getNumber(0.05, 0.92);
    const bearing = random.getNumber(0, 360);
    addLeaf(leaves, {
      center: createVector(getPolarPoint(getRadius(fraction), bearing, fraction * height)),
      normal: createVector(getPolarPoint(1, bearing, 0.2)),
      halfLength: 0.2,
      color: mixColors(...palette, fraction * 0.8 + random.getNumber(0, 0.2)),
    });
  }
  tree.layout.addObstacle({ shape: { type: 'circle', radius: height / 9 }, height });
}

/** Adds a trunkless tree for outside the walkable area. Its leaves face the builder's origin. */
export function addDistantTree(builder, { position, radius, palette, leafCount = 64 }) {
  const { random } = builder;
  const tree = builder.createChild({ position, layer: Layer.PROP });
  const crownCenter = new Vector3(0, radius * 0.75, 0);
  const topColor = mixColors(...palette, random.getNumber(0.4, 1));
  const getColor = (point) =>
    mixColors(multiplyColor(palette[0], 0.8), topColor, point.y / radius / 1.7);
  tree.addGeometry(
    createFoliageCore(radius * 0.94)
      .rotateY(random.getNumber(0, 6))
      .translate(...crownCenter),
    {
      color: (vertex) => getColor(vertex.position),
      shading: Shading.FOLIAGE_CORE,
    },
  );

  const inwardDirection = createVector(position).setY(0).negate().normalize();
  for (let leafIndex = 0; leafIndex < leafCount; leafIndex++) {
    const normal = random.getDirection();
    normal.y = Math.abs(normal.y + 0.3) - 0.3;
    if (normal.dot(inwardDirection) < -0.25) normal.reflect(inwardDirection);
    normal.normalize();
    const center = crownCenter.clone().addScaledVector(normal, radius * random.getNumber(0.82, 1));
    const color = multiplyColor(getColor(center), random.getNumber(0.85, 1.35));
    addLeaf(tree, { center, normal, halfLength: (radius * 1.45) / Math.sqrt(leafCount), color });
  }
}

/** Adds `treeCount` distant trees between two radii and two bearings. */
export function addTreeLine(
  builder,
  { treeCount, minRadius, maxRadius, startBearing = 0, endBearing = 360, palettes, leafCount },
) {
  const { random } = builder;
  for (const index of createRange(treeCount)) {
    const bearing =
      startBearing +
      ((endBearing - startBearing) * (index + random.getNumber(0.25, 0.75))) / treeCount;
    addDistantTree(builder, {
      position: getPolarPoint(random.getNumber(minRadius, maxRadius), bearing),
      radius: random.getNumber(3.2, 4.8),
      palette: random.pickItem(palettes),
      leafCount,
    });
  }
}
