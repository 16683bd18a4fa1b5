/** SVG shapes of the portrait's head in a 100 by 100 box. See `PaletteShapes` for the format. */

function getEllipsePath(centerX, centerY, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns two ellipses, `offsetX` to each side of the centre line. */
function getEllipsePairPath(offsetX, centerY, radiusX, radiusY) {
  return [50 - offsetX, 50 + offsetX]
    .map((centerX) => getEllipsePath(centerX, centerY, radiusX, radiusY))
    .join('');
}

export const NECK_SHAPES = [
  { path: 'M43 60H57V74C57 82 43 82 43 74Z', fill: 'skin' },
  { path: 'M43 62H57V69C53 74 46 73 43 70Z', fill: 'lip', opacity: 0.4 },
];

export const FACE_SHAPES = [
  { path: 'M29 42C29 26 38 19 50 19S71 26 71 42C71 59 62 69 50 69S29 59 29 42Z', fill: 'skin' },
  { path: getEllipsePairPath(13.2, 54, 4.2, 2.8), fill: 'blush', opacity: 0.65 },
];

export const FEATURE_SHAPES = [
  { path: getEllipsePairPath(8.6, 46, 4, 3.3), fill: 'white' },
  { path: getEllipsePairPath(8.3, 45.9, 2.9), fill: 'iris' },
  { path: getEllipsePairPath(8.3, 45.8, 1.9), fill: 'black' },
  { path: getEllipsePath(40.7, 44.8, 0.9) + getEllipsePath(57.3, 44.8, 0.9), fill: 'white' },
  {
    path: 'M37.3 45.6C38.4 41.8 44.4 41.8 45.4 45.4M62.7 45.6C61.6 41.8 55.6 41.8 54.6 45.4',
    stroke: 'black',
    strokeWidth: 1,
  },
  {
    path: 'M37.2 39.4Q41 37.2 45.2 38.6M62.8 39.4Q59 37.2 54.8 38.6',
    stroke: 'brow',
    strokeWidth: 1.7,
  },
  { path: 'M47.8 52.6Q50 54.4 52.2 52.6', stroke: 'lip', strokeWidth: 1.3 },
  { path: 'M43.4 57.6Q50 59.4 56.6 57.6C55.4 65 44.6 65 43.4 57.6Z', fill: 'mouth' },
  { path: 'M44.6 58.4Q50 59.8 55.4 58.4C54.6 61.8 45.4 61.8 44.6 58.4Z', fill: 'white' },
];

const EAR_SHAPES = [
  { path: getEllipsePairPath(21.6, 47.5, 3.8, 5), fill: 'skin' },
  { path: getEllipsePairPath(22, 47.5, 1.7, 2.7), fill: 'blush' },
];
const LASH_SHAPE = {
  path: 'M38.4 44L35.8 43.2M61.6 44L64.2 43.2',
  stroke: 'black',
  strokeWidth: 1.1,
};
const HAIR_HIGHLIGHT = { stroke: 'white', strokeWidth: 1.5, opacity: 0.2 };

// Offset from the centre line, y and radius of each pair of curls.
const CURL_PAIRS = [
  [21.5, 37, 4.6],
  [22, 29, 6],
  [19, 21, 6.5],
  [12.5, 15.5, 6.5],
  [4.5, 13, 6.5],
  [16, 29.5, 4.6],
  [9.5, 26.5, 5.4],
  [0, 26, 5.6],
  [6, 20, 8],
];

/** Per body preset: the shapes behind the outfit, behind the face and in front of the face. */
export const PRESET_SHAPES = {
  sidePart: {
    behindFace: EAR_SHAPES,
    overFace: [
      {
        path: 'M29.5 46C24 36 24 22 33 16C40 8 60 8 66 18C76 20 75 36 70.5 46C68 42 68 35 64 28C56 34 43 30 35 32C31.5 35 32 42 29.5 46Z',
        fill: 'hair',
      },
      { path: 'M35 21C42 14 54 14 61 19M36 26.5C44 22 52 26 60 23.5', ...HAIR_HIGHLIGHT },
    ],
  },
  bob: {
    behindOutfit: [
      {
        path: 'M50 12C30 12 23 26 22 46C21 60 23 72 34 72H66C77 72 79 60 78 46C77 26 70 12 50 12Z',
        fill: 'hair',
      },
      { path: 'M33 55H67L65 72H35Z', fill: 'black', opacity: 0.3 },
    ],
    overFace: [
      {
        path: 'M30 56C20 30 33 15 50 15S80 30 70 56C70 44 66 33 58 26C52 33 41 35 33 39C30.5 44 30 50 30 56Z',
        fill: 'hair',
      },
      { path: 'M30 32C34 23 42 18 52 18M65 22C69 26 72 32 73 38', ...HAIR_HIGHLIGHT },
      LASH_SHAPE,
    ],
  },
  curls: {
    behindFace: EAR_SHAPES,
    overFace: [
      { path: 'M28 34H34L30.5 46L28.5 43ZM72 34H66L69.5 46L71.5 43Z', fill: 'hair' },
      { path: CURL_PAIRS.map((curl) => getEllipsePairPath(...curl)).join(''), fill: 'hair' },
      {
        path: 'M28 23q1-4 5-4M41 13q3-3 6-1M39 24q2-3 5-2M52 19q3-2 5 0M62 15q3 0 4 3M63 25q3-1 5 2',
        ...HAIR_HIGHLIGHT,
        strokeWidth: 1.2,
      },
    ],
  },
  hijab: {
    behindFace: [
      {
        path: 'M50 12C32 12 24 26 24 44C24 57 29 66 33 72C30 75 28 77 27 80C34 97 66 97 73 80C72 77 70 75 67 72C71 66 76 57 76 44C76 26 68 12 50 12Z',
        fill: 'scarf',
      },
      {
        path: 'M34 72C44 80 61 76 69 63M34 81C45 88 60 84 67 75',
        stroke: 'black',
        strokeWidth: 1.5,
        opacity: 0.16,
      },
    ],
    overFace: [
      { path: 'M29 42C28 14 72 14 71 42C65 26 35 26 29 42Z', fill: 'underscarf' },
      {
        path: 'M29.5 52C21 30 32 15 50 15S79 30 70.5 52C70 35 62 25 50 24.5C38 25 30 35 29.5 52Z',
        fill: 'scarf',
      },
      { path: 'M30 29C34 21 41 17 49 17', ...HAIR_HIGHLIGHT },
      LASH_SHAPE,
    ],
  },
  longWaves: {
    behindOutfit: [
      {
        path: 'M50 12C31 12 24 24 23 40C22 50 18 54 20 63C22 70 16 76 24 86H76C84 76 78 70 80 63C82 54 78 50 77 40C76 24 69 12 50 12Z',
        fill: 'hair',
      },
      { path: 'M33 55H67L65 80H35Z', fill: 'black', opacity: 0.3 },
    ],
    overFace: [
      {
        path: 'M43 26C35 31 30 40 30.5 51C31 60 37 64 35 72C34 78 38 82 32 89C22 86 24 76 24 70C22 58 24 46 26 36C28 22 38 15 50 15S72 22 74 36C76 46 78 58 76 70C76 76 78 86 68 89C62 82 66 78 65 72C63 64 70 58 69 44C65 34 51 35 43 26Z',
        fill: 'hair',
      },
      {
        path: 'M48 20C58 20 68 27 71 36M37 21C31 26 28 33 27 40M26 58C29 64 30 68 28 75M74 58C71 64 70 68 72 75',
        ...HAIR_HIGHLIGHT,
      },
      LASH_SHAPE,
    ],
  },
  beard: {
    behindFace: EAR_SHAPES,
    overFace: [
      {
        path: 'M29 47C24 34 26 22 34 18C37 12 44 12 47 13C52 9 60 12 62 15C74 18 76 34 71 47C68 42 68 34 65 29C56 26 44 26 35 29C32 34 32 42 29 47Z',
        fill: 'hair',
      },
      {
        path: 'M29 45C31 52 34 57 39 57C43 53.5 47 55 50 55.5C53 55 57 53.5 61 57C66 57 69 52 71 45C73 63 63 74 50 74S27 63 29 45Z',
        fill: 'hair',
      },
      { path: 'M42 57.4Q50 58.4 58 57.4C58 67.5 42 67.5 42 57.4Z', fill: 'skin' },
      { path: 'M38 24Q39 19 43 17M48 23Q49 18 54 15.5M58 24Q59 21 62 19.5', ...HAIR_HIGHLIGHT },
      {
        path: `${getEllipsePairPath(9.2, 46.4, 7, 5.8)}M47.8 45.4Q50 44 52.2 45.4M33.8 45L29 44M66.2 45L71 44`,
        stroke: 'black',
        strokeWidth: 1.3,
      },
    ],
  },
};
