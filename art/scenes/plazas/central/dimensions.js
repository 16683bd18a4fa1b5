export const FOUNTAIN_RADIUS = 3.2;
export const POOL_INNER_RADIUS = 11;
export const POOL_OUTER_RADIUS = 17.5;
export const CAUSEWAY_WIDTH = 4.2;
export const PLAZA_RADIUS = 34.5;

/** The round terrace that adjoins the plaza behind the spawn points. */
export const TERRACE = { z: 39, radius: 9.5 };
