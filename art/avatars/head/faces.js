const DEFAULT_FACE = {
  jawScale: 1,
  noseScale: 1,
  browScale: 1,
  eyeScale: 1,
  eyeTilt: 0.0008,
  hasLashes: false,
  hasEars: true,
  hasGlasses: false,
  lipScale: 0.4,
  mouthCenterY: -0.084,
  mouthHalfWidth: 0.04,
  neckRadius: 0.05,
};
const LONG_HAIR_FACE = {
  ...DEFAULT_FACE,
  eyeTilt: 0.0022,
  hasLashes: true,
  hasEars: false,
  lipScale: 1,
  neckRadius: 0.0455,
};

/** Facial proportions by body preset. */
export const FACES = {
  sidePart: { ...DEFAULT_FACE, jawScale: 1.03, browScale: 1.2 },
  bob: { ...LONG_HAIR_FACE, jawScale: 0.95, noseScale: 0.8, browScale: 0.8, eyeScale: 0.94 },
  curls: { ...DEFAULT_FACE, noseScale: 1.2, browScale: 1.1, lipScale: 0.8 },
  hijab: { ...LONG_HAIR_FACE, jawScale: 0.97, noseScale: 0.9, browScale: 0.95 },
  longWaves: { ...LONG_HAIR_FACE, jawScale: 0.98, noseScale: 0.85, browScale: 0.8 },
  beard: {
    ...DEFAULT_FACE,
    jawScale: 1.06,
    noseScale: 1.15,
    browScale: 1.3,
    eyeScale: 0.92,
    hasGlasses: true,
    mouthCenterY: -0.09,
    mouthHalfWidth: 0.036,
  },
};
