/**
 * The cubic cells of a scene that hold overhead geometry, such as roofs and tree crowns.
 *
 * @typedef {object} OccupancyGrid
 * @property {number} x The minimum corner, with `z`. The lowest cells start at y = 0.
 * @property {number} z
 * @property {number} cellSize
 * @property {number[][]} masks By row (z) and column (x). Bit N is set when the Nth cell from the
 *   bottom is occupied.
 */

/** The number of bits in a mask. */
export const GRID_LEVEL_COUNT = 30;

/** Returns the indices of the cell that contains a point. They can be outside the grid. */
export function getCellIndices(grid, x, y, z) {
  return {
    row: Math.floor((z - grid.z) / grid.cellSize),
    column: Math.floor((x - grid.x) / grid.cellSize),
    level: Math.floor(y / grid.cellSize),
  };
}

/** @param {OccupancyGrid} grid */
export function isPointOccupied(grid, x, y, z) {
  const { row, column, level } = getCellIndices(grid, x, y, z);
  const mask = grid.masks[row]?.[column] ?? 0;
  return level >= 0 && level < GRID_LEVEL_COUNT && (mask & (1 << level)) !== 0;
}
