export const FOUNTAIN_RADIUS = 3.2;
export const POOL_INNER_RADIUS = 11;
export const POOL_OUTER_RADIUS = 17.5;
export const CAUSEWAY_WIDTH = 4.2;
export const PLAZA_RADIUS = 34.5;

/** The round terrace that adjoins the plaza behind the spawn points. */
export const TERRACE = { z: 39, radius: 9.5 };

export const PAVING_ALPHA = 0.86;
export const LIGHT_STONE = '#fbf5ea';
export const DARK_STONE = '#dccdc0';
export const INLAY_BLUE = '#39407e';
export const BRASS = '#d6a45c';
export const SIGN_TEXT_COLOR = '#1b1670';
