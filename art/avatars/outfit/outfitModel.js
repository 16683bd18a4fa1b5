import { addArms } from './arms.js';
import { sampleBody } from './body.js';
import { addDress, DRESS_TORSO } from './dress.js';
import { addBlazer, addLabCoat, addSuit } from './jackets.js';
import { addBareLegsAndShoes, addTrousersAndShoes } from './legs.js';
import { addHoodie, addKnit } from './pullovers.js';
import { addSafetyVest, addShirt } from './shirts.js';

const OUTFITS = {
  suit: { addGarments: addSuit },
  blazer: { addGarments: addBlazer },
  knit: { addGarments: addKnit },
  shirt: { addGarments: addShirt },
  dress: { addGarments: addDress, addLegs: addBareLegsAndShoes, torso: DRESS_TORSO },
  hoodie: { addGarments: addHoodie },
  labCoat: { addGarments: addLabCoat },
  safetyVest: { addGarments: addSafetyVest },
};

/** Returns the model of the clothed body of `outfitId`, without the head. */
export function createOutfitModel(outfitId, lod) {
  const { addGarments, addLegs = addTrousersAndShoes, torso } = OUTFITS[outfitId];
  return (x, y, z, addLayer) => {
    const sample = sampleBody(x, y, z, torso);
    addArms(sample, lod, addLayer);
    addLegs(sample, lod, addLayer);
    addGarments(sample, lod, addLayer);
  };
}
