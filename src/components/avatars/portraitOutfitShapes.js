/**
 * SVG shapes of each outfit from the neck (y = 70) to the hips (y = 146). The portrait shows the
 * part above y = 100. See `PaletteShapes` for the format.
 */

const LONG_SLEEVE_PATH =
  'M42 73C34 76 24 77 21 87L13 130L24 132L30 104V142H70V104L76 132L87 130L79 87C76 77 66 76 58 73Z';
const SHORT_SLEEVE_PATH =
  'M42 73C34 76 24 77 21 87L16 114L28 116L31 104V140H69V104L72 116L84 114L79 87C76 77 66 76 58 73Z';
const DRESS_PATH =
  'M42 73C34 76 26 77 23 87L19 106L30 108L33 100L37 116L26 146H74L63 116L67 100L70 108L81 106L77 87C74 77 66 76 58 73Z';
const COLLAR_PATH = 'M42.5 71L50 80L43.5 85L39 75ZM57.5 71L50 80L56.5 85L61 75Z';
const LAPEL_PATH = 'M40 73L50 112L35 91L38 87L34 84ZM60 73L50 112L65 91L62 87L66 84Z';
const SEAM = { stroke: 'black', strokeWidth: 0.9, opacity: 0.18 };

const COLLAR_SHAPES = [
  { path: COLLAR_PATH, fill: 'innerGarment' },
  { path: COLLAR_PATH, ...SEAM },
];
const CLOSED_JACKET_SHAPES = [
  { path: LONG_SLEEVE_PATH, fill: 'outerGarment' },
  { path: 'M40 73H60L50 112Z', fill: 'innerGarment' },
  { path: LAPEL_PATH, fill: 'trim' },
  { path: `${LAPEL_PATH}M50 112V142M34 126H43M57 126H66`, ...SEAM },
];

/** Per outfit: the shapes behind the neck and in front of it. */
export const OUTFIT_SHAPES = {
  suit: {
    behindNeck: CLOSED_JACKET_SHAPES,
    overNeck: [
      { path: 'M50 79L53 83L51.6 86L53 100L50 111L47 100L48.4 86L47 83Z', fill: 'accent' },
      ...COLLAR_SHAPES,
    ],
  },
  blazer: {
    behindNeck: [
      { path: LONG_SLEEVE_PATH, fill: 'outerGarment' },
      { path: 'M40 73H60L56 112L58 142H42L44 112Z', fill: 'innerGarment' },
      { path: 'M40 73L44 112L33 91L36 87L33 84ZM60 73L56 112L67 91L64 87L67 84Z', fill: 'trim' },
      { path: 'M44 112L33 91L36 87L33 84M56 112L67 91L64 87L67 84', ...SEAM },
    ],
  },
  knit: {
    behindNeck: [
      { path: LONG_SLEEVE_PATH, fill: 'outerGarment' },
      { path: 'M30 135H70V142H30ZM36 75C37 94 63 94 64 75Z', fill: 'trim' },
    ],
    overNeck: COLLAR_SHAPES,
  },
  shirt: {
    behindNeck: [
      { path: SHORT_SLEEVE_PATH, fill: 'outerGarment' },
      { path: `${SHORT_SLEEVE_PATH}M50 80V140`, ...SEAM },
      { path: 'M41 80L50 108L59 80', stroke: 'accent', strokeWidth: 2 },
      { path: 'M44 107H56V122H44Z', fill: 'white' },
      { path: 'M44 107H56V111H44Z', fill: 'accent' },
    ],
    overNeck: COLLAR_SHAPES,
  },
  dress: {
    behindNeck: [
      { path: DRESS_PATH, fill: 'outerGarment' },
      { path: 'M43 72L37 75C38 91 62 91 63 75L57 72Z', fill: 'skin' },
      { path: 'M36.5 113H63.5V118H36.5Z', fill: 'accent' },
    ],
    overNeck: [{ path: 'M42 74C44 83 56 83 58 74M50 81V83', stroke: 'gold', strokeWidth: 1.3 }],
  },
  hoodie: {
    behindNeck: [
      { path: LONG_SLEEVE_PATH, fill: 'outerGarment' },
      { path: 'M50 66C26 64 26 84 50 88C74 84 74 64 50 66Z', fill: 'trim' },
      { path: 'M32 77Q37 86 50 88Q63 86 68 77M41 117H59L64 132H36ZM30 137H70', ...SEAM },
      { path: 'M45 86V102M55 86V102', stroke: 'innerGarment', strokeWidth: 1.5 },
    ],
  },
  labCoat: {
    behindNeck: [...CLOSED_JACKET_SHAPES, { path: LONG_SLEEVE_PATH, ...SEAM }],
  },
  safetyVest: {
    behindNeck: [
      { path: LONG_SLEEVE_PATH, fill: 'innerGarment' },
      { path: 'M39 74L50 102L61 74L72 78L70 142H30L28 78Z', fill: 'outerGarment' },
      {
        path: 'M35 78L37 118M65 78L63 118M32 119H68M32 131H68',
        stroke: 'silver',
        strokeWidth: 3.5,
      },
    ],
    overNeck: COLLAR_SHAPES,
  },
};
