import { addPainting, addTilePattern } from '../../../furniture/artwork.js';
import {
  BLOSSOM_COLORS,
  DESERT_COLORS,
  DUSK_COLORS,
  GLACIER_COLORS,
  OCEAN_COLORS,
} from '../../../furniture/finishes.js';
import { addExhibitionBooth, addRollUpBanner } from '../../../furniture/venueFurniture.js';
import { Layer } from '../../builder/styles.js';
import { addBox } from '../../kit/primitives.js';
import { addText } from '../../kit/text.js';
import { SIDES } from '../../math/points.js';
import { addRug } from '../floors.js';

const BOOTH = { width: 5, depth: 3.4, height: 3.4 };
const PALETTES = [OCEAN_COLORS, DESERT_COLORS, GLACIER_COLORS, BLOSSOM_COLORS, DUSK_COLORS];

/** The east side's booths, which the west side mirrors. An island is also seen from behind. */
const BOOTH_POSES = [
  { x: 7.4, z: 6, yaw: -48, isIsland: true },
  { x: 7.4, z: -3.5, yaw: -48, isIsland: true },
  { x: 14.9, z: 16.25, yaw: -90 },
  { x: 14.9, z: 9.75, yaw: -90 },
  { x: 14.9, z: -9.75, yaw: -90 },
  { x: 14.9, z: -16.25, yaw: -90 },
];

function addBooth(booth, { label, colors, isIsland }) {
  addRug(booth, {
    position: [0, 0, 0.35],
    width: BOOTH.width + 0.8,
    depth: BOOTH.depth + 1.3,
    bands: [
      [0, colors[1]],
      [0.14, colors[3]],
    ],
  });
  addExhibitionBooth(booth, { ...BOOTH, colors });
  addBox(booth, {
    position: [-1.3, BOOTH.height, -0.75],
    size: [1.2, 0.75, 0.25],
    color: colors[1],
  });
  addText(booth, {
    text: label,
    fontSize: 0.58,
    position: [-1.3, BOOTH.height + 0.17, -0.56],
    color: '#ffffff',
  });
  addRollUpBanner(booth.createChild({ layer: Layer.PROP }), {
    position: [2, 0, 1],
    yaw: -18,
    colors,
  });
  if (isIsland) {
    const back = booth.createChild({
      position: [0, 0, -BOOTH.depth / 2],
      yaw: 180,
      layer: Layer.PROP,
    });
    addPainting(back, {
      position: [0, 1.7, 0],
      width: 4,
      height: 2,
      rowCount: 2,
      addPattern: addTilePattern,
      colors,
    });
  }
}

export function addBooths(builder) {
  for (const side of SIDES) {
    BOOTH_POSES.forEach(({ x, z, yaw, isIsland }, index) => {
      addBooth(builder.createChild({ position: [side * x, 0, z], yaw: side * yaw }), {
        label: `${side < 0 ? 'A' : 'B'}${index + 1}`,
        colors: PALETTES[(index + (side < 0 ? 0 : 3)) % PALETTES.length],
        isIsland,
      });
    });
  }
}
