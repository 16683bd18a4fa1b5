import { CircleGeometry, OctahedronGeometry } from 'three';
import { DECAL_STYLE, EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { getArchPoints } from '../../kit/architecture.js';
import { addSolidBox } from '../../kit/blocks.js';
import { addCafeTable } from '../../kit/cafeTable.js';
import { addGlowSprite, addNeonTube } from '../../kit/glow.js';
import { VIOLET } from '../../kit/palette.js';
import { addRectangle, addRod, addTube } from '../../kit/primitives.js';
import { addText } from '../../kit/text.js';
import { addTreeLine } from '../../kit/trees.js';
import { mixColors } from '../../math/colors.js';
import { SIDES, createVector } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { AMBER, CYAN, METAL_COLOR, PINK } from './palette.js';
import { addPalmTree } from './palmTree.js';

const PICTURE_WALLS = [
  { position: [-19, 0, 17], yaw: 92, label: 'GALLERY', color: CYAN },
  { position: [19, 0, 17], yaw: -92, label: 'STUDIO', color: AMBER },
  { position: [-20, 0, -10], yaw: 38, label: 'LOUNGE', color: AMBER },
  { position: [23, 0, -1], yaw: -62, label: 'SHOWCASE', color: CYAN },
];
const PICTURES = [
  { x: -2, colors: [PINK, AMBER], cornerCount: 16 },
  { x: 0, colors: [VIOLET, PINK], cornerCount: 3 },
  { x: 2, colors: [CYAN, VIOLET], cornerCount: 4 },
];

/** These positions are on the +X half of the plaza. The other half mirrors them. */
const PALM_POSITIONS = [
  [18, -21],
  [26, -15],
  [22, 7],
  [23, 22],
  [11.5, 30.5],
  [30, -5],
  [30, 12],
];
const TABLE_POSITIONS = [
  [15.5, 3.5],
  [16, 10],
];
const FESTOON_ANCHORS = [
  [14.5, 7, -11],
  [13, 5.5, 1],
  [13, 5.5, 12],
  [13, 5.5, 24],
];

function addPictureWall(builder, { position, yaw, label, color }) {
  const wall = builder.createChild({ position, yaw });
  addSolidBox(wall, { position: [0, 0, -0.5], size: [7, 4.2, 1], cellSize: 2.4, color: '#5a4ca0' });
  const outline = getArchPoints({
    width: 6.6,
    height: 4,
    cornerRadius: 0.6,
    cornerSegmentCount: 3,
  });
  addNeonTube(wall, {
    points: outline.map(([x, y]) => [x, y, 0.14]),
    color,
    radius: 0.04,
    halfWidth: 0.5,
  });
  addText(wall, {
    text: label,
    fontSize: 0.6,
    position: [0, 3.1, 0.06],
    letterSpacing: 0.2,
    color: mixColors(color, '#ffffff', 0.6),
  });
  for (const { x, colors, cornerCount } of PICTURES) {
    const getColor = (vertex) => mixColors(...colors, vertex.position.y / 2 - 0.3);
    addRectangle(wall, {
      position: [x, 1.6, 0.15],
      width: 1.5,
      height: 2,
      color: getColor,
      ...EMISSIVE_STYLE,
    });
    wall.addGeometry(new CircleGeometry(0.45, cornerCount).translate(x, 1.7, 0.18), {
      color: '#fff0f4',
      ...DECAL_STYLE,
    });
  }
  wall.addPointLight({ position: [0, 2, 2], color, intensity: 7 });
}

/** Adds a sagging string of bulbs from `start` to a pole at `end`. */
function addFestoon(builder, start, end) {
  function getPoint(fraction) {
    const { x, y, z } = createVector(start).lerp(createVector(end), fraction);
    return [x, y - 4.5 * fraction * (1 - fraction), z];
  }

  const [x, height, z] = end;
  addRod(builder, { start: [x, 0, z], end, radius: 0.06, color: METAL_COLOR });
  builder.layout.addObstacle({ shape: { type: 'circle', x, z, radius: 0.06 }, height });
  addTube(builder, {
    getPoint,
    segmentCount: 6,
    radius: 0.014,
    sideCount: 3,
    color: '#201848',
    ...EMISSIVE_STYLE,
  });
  for (const fraction of createSteps(0.06, 0.94, 9)) {
    const bulb = builder.createChild({ position: getPoint(fraction), yaw: -Math.sign(x) * 55 });
    bulb.addGeometry(new OctahedronGeometry(0.08).translate(0, -0.1, 0), {
      color: '#fff0c0',
      ...EMISSIVE_STYLE,
    });
    addGlowSprite(bulb, {
      position: [0, -0.1, 0],
      radius: 0.45,
      color: AMBER,
      alpha: 0.8,
      planeCount: 1,
      segmentCount: 10,
    });
  }
  builder.addPointLight({ position: getPoint(0.5), color: AMBER, intensity: 14, range: 9 });
}

export function addPromenade(builder) {
  const props = builder.createChild({ layer: Layer.PROP });
  for (const wall of PICTURE_WALLS) addPictureWall(builder, wall);
  for (const side of SIDES) {
    for (const [x, z] of PALM_POSITIONS) {
      addPalmTree(builder, {
        position: [side * x, 0, z],
        height: builder.random.getNumber(9, 11.5),
      });
    }
    for (const [x, z] of TABLE_POSITIONS) {
      addCafeTable(props, { position: [side * x, 0, z], chairColor: '#f0c8f0' });
    }
    const anchors = FESTOON_ANCHORS.map(([x, y, z]) => [side * x, y, z]);
    for (const index of createRange(anchors.length - 1)) {
      addFestoon(props, anchors[index], anchors[index + 1]);
    }
  }
  addTreeLine(builder, {
    treeCount: 34,
    minRadius: 50,
    maxRadius: 58,
    palettes: [['#2c3c70', '#5a5ca8']],
    leafCount: 150,
  });
}
