import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { LEG } from '../animation/skeleton.js';
import { blendIntersection, blendUnion, createEllipsoid } from '../meshing/distanceFunctions.js';
import { computeSmoothstep, createProfile, mixValues } from '../meshing/interpolation.js';
import { OUTFIT_LAYER } from './body.js';
import { DRESS_HEM_Y } from './dress.js';

const SHOE_MAX_Y = 0.22;

const getTrouserRadius = createProfile([
  [0.05, 0.047],
  [0.3, 0.056],
  [0.46, 0.06],
  [0.7, 0.077],
  [0.8, 0.073],
  [0.9, 0.06],
]);
const getBareLegRadius = createProfile([
  [0.05, 0.028],
  [0.14, 0.029],
  [0.33, 0.048],
  [0.45, 0.044],
  [0.6, 0.06],
  [0.9, 0.065],
]);

function createShoes({ scale, hasOpenInstep }) {
  const getToeDistance = createEllipsoid(
    [0, 0.022, 0.068 * scale],
    [0.052 * scale, 0.047 * scale, 0.1 * scale],
  );
  const getHeelDistance = createEllipsoid([0, 0.04, -0.004], [0.046 * scale, 0.075, 0.064 * scale]);
  const getToeOutlineDistance = createEllipsoid(
    [0, 0, 0.068 * scale],
    [0.055 * scale, 0.05, 0.104 * scale],
  );
  const getHeelOutlineDistance = createEllipsoid(
    [0, 0, -0.004],
    [0.048 * scale, 0.05, 0.066 * scale],
  );

  return ({ x, y, z }, lod, addLayer) => {
    if (y >= SHOE_MAX_Y) return;
    const footX = x - LEG.offsetX - z * 0.08;
    const upperDistance = blendUnion(
      getToeDistance(footX, y, z),
      getHeelDistance(footX, y, z),
      0.035,
    );
    const isInstep = hasOpenInstep && y > 0.058 - 0.1 * z;
    addLayer(
      OUTFIT_LAYER.shoes,
      blendIntersection(upperDistance, 0.002 - y, 0.006),
      isInstep ? PALETTE_INDEX.lowerLeg : PALETTE_INDEX.shoe,
    );
    if (lod === 2) return;

    const outlineDistance = blendUnion(
      getToeOutlineDistance(footX, 0, z),
      getHeelOutlineDistance(footX, 0, z),
      0.035,
    );
    const slabDistance = Math.abs(y - 0.01 * scale) - 0.011 * scale ** 2;
    addLayer(
      OUTFIT_LAYER.soles,
      blendIntersection(outlineDistance, slabDistance, 0.006),
      PALETTE_INDEX.sole,
    );
  };
}

const addClosedShoes = createShoes({ scale: 1, hasOpenInstep: false });
const addOpenShoes = createShoes({ scale: 0.84, hasOpenInstep: true });

/** The legs' distance is interpolated into the torso's, because a union leaves a ridge. */
export function addTrousersAndShoes(sample, lod, addLayer) {
  const { y, legAxisDistance, torsoDistance } = sample;
  const clothDistance = mixValues(
    legAxisDistance - getTrouserRadius(y),
    torsoDistance + 0.005,
    computeSmoothstep(0.69, 0.89, y),
  );
  const distance = blendIntersection(clothDistance, Math.max(0.082 - y, y - 0.96), 0.01);
  addLayer(OUTFIT_LAYER.legs, distance, PALETTE_INDEX.trousers);
  addClosedShoes(sample, lod, addLayer);
}

export function addBareLegsAndShoes(sample, lod, addLayer) {
  const { y, legAxisDistance } = sample;
  const distance = Math.max(legAxisDistance - getBareLegRadius(y), 0.06 - y, y - 0.6);
  // At full stride the thigh passes through the skirt, so it has the skirt's colour.
  const paletteIndex = y > DRESS_HEM_Y ? PALETTE_INDEX.outerGarment : PALETTE_INDEX.lowerLeg;
  addLayer(OUTFIT_LAYER.legs, distance, paletteIndex);
  addOpenShoes(sample, lod, addLayer);
}
