export const ROOM = Object.freeze({ width: 22, depth: 32, height: 13.5 });
export const PANEL_COLOR = '#5450a8';
export const STAGE_HEIGHT = 0.8;
export const PROSCENIUM = Object.freeze({ width: 15, height: 9.8, z: -13.5 });

/** Rows are arcs around this point on the room's axis. */
export const ROW_CENTER_Z = -21;
export const FIRST_ROW_RADIUS = 14.5;
export const ROW_SPACING = 1.6;
export const ROW_RISE = 0.25;

/** Seats on each side of the central aisle, from the front row to the back. */
export const ROW_SEAT_COUNTS = Object.freeze([6, 7, 7, 7, 7, 8, 8]);

/** The foyer continues the floor of the last row. */
export const FOYER_HEIGHT = (ROW_SEAT_COUNTS.length - 1) * ROW_RISE;
