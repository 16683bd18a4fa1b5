import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  createRoundCone,
} from '../meshing/distanceFunctions.js';
import { FACES } from './faces.js';
import { createHijab } from './hijab.js';
import { createBobHair, createLongWavyHair } from './longHair.js';
import { createCurlyHair, createHairWithBeard, createSidePartHair } from './shortHair.js';
import { createSkull, HEAD_CENTER_Y, HEAD_LAYER } from './skull.js';

/** Each takes a level of detail and returns `({ x, y, z, skullDistance }, addLayer) => void`. */
const HAIR_FACTORIES = {
  sidePart: createSidePartHair,
  bob: createBobHair,
  curls: createCurlyHair,
  hijab: createHijab,
  longWaves: createLongWavyHair,
  beard: createHairWithBeard,
};

function createEar(lod) {
  const getOuterDistance = createEllipsoid(
    [0.134, -0.018, 0],
    [0.02, 0.03, lod < 2 ? 0.014 : 0.018],
  );
  const getCavityDistance = createEllipsoid([0.139, -0.018, 0.013], [0.01, 0.019, 0.01]);
  return (x, y, z) => {
    const shearedZ = z + (x - 0.13) * 0.5;
    const distance = getOuterDistance(x, y, shearedZ);
    return lod < 2
      ? blendIntersection(distance, -getCavityDistance(x, y, shearedZ), 0.007)
      : distance;
  };
}

/** Returns the distance function of the skull with the nose, ears and neck. */
function createSkin({ noseScale, neckRadius, hasEars }, lod) {
  const getNoseTipDistance = createEllipsoid(
    [0, -0.042, 0.136],
    [0.014 * noseScale, 0.0135, 0.016],
  );
  const getNostrilsDistance = createEllipsoid([0, -0.047, 0.128], [0.022 * noseScale, 0.01, 0.012]);
  const getNoseBridgeDistance = createRoundCone(
    [0, -0.005, 0.12],
    [0, -0.036, 0.134],
    0.008,
    0.009 * noseScale,
  );
  const getNeckDistance = createRoundCone(
    [0, -0.08, -0.012],
    [0, -0.2, -0.004],
    neckRadius,
    neckRadius + 0.0015,
  );
  const getEarDistance = createEar(lod);

  return ({ x, y, z, skullDistance }) => {
    const noseDistance = blendUnion(
      getNoseTipDistance(x, y, z),
      getNostrilsDistance(x, y, z),
      0.006,
    );
    let distance = blendUnion(skullDistance, noseDistance, 0.009);
    distance = blendUnion(distance, getNoseBridgeDistance(x, y, z), 0.012);
    if (hasEars) distance = blendUnion(distance, getEarDistance(Math.abs(x), y, z), 0.008);
    return blendUnion(distance, getNeckDistance(x, y, z), 0.015);
  };
}

/** Returns the model of the face, neck and hair of `bodyPreset`. */
export function createHeadModel(bodyPreset, lod) {
  const face = FACES[bodyPreset];
  const getSkullDistance = createSkull(face.jawScale);
  const getSkinDistance = createSkin(face, lod);
  const addHairLayers = HAIR_FACTORIES[bodyPreset](lod);

  return (x, modelY, z, addLayer) => {
    const y = modelY - HEAD_CENTER_Y;
    const sample = { x, y, z, skullDistance: getSkullDistance(x, y, z) };
    addLayer(HEAD_LAYER.skin, getSkinDistance(sample), PALETTE_INDEX.skin);
    addHairLayers(sample, addLayer);
  };
}
