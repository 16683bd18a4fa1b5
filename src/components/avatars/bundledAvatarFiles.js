import animation from '../../../assets/avatars/animation.glb';
import beard from '../../../assets/avatars/beard.glb';
import blazer from '../../../assets/avatars/blazer.glb';
import bob from '../../../assets/avatars/bob.glb';
import curls from '../../../assets/avatars/curls.glb';
import dress from '../../../assets/avatars/dress.glb';
import hijab from '../../../assets/avatars/hijab.glb';
import hoodie from '../../../assets/avatars/hoodie.glb';
import knit from '../../../assets/avatars/knit.glb';
import labCoat from '../../../assets/avatars/labCoat.glb';
import longWaves from '../../../assets/avatars/longWaves.glb';
import safetyVest from '../../../assets/avatars/safetyVest.glb';
import shirt from '../../../assets/avatars/shirt.glb';
import sidePart from '../../../assets/avatars/sidePart.glb';
import suit from '../../../assets/avatars/suit.glb';

/** The bundler's reference to each GLB, by asset name. */
export const BUNDLED_AVATAR_FILES = {
  animation,
  beard,
  blazer,
  bob,
  curls,
  dress,
  hijab,
  hoodie,
  knit,
  labCoat,
  longWaves,
  safetyVest,
  shirt,
  sidePart,
  suit,
};
