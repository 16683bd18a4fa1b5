import { POSITION_STRIDE, createPositionTable, encodePositions } from '#protocol/positions.js';

/**
 * Returns `encodeFrame(table, participantIndexes)`, which gives the frame from its previous call's
 * poses to those of `participantIndexes` in `table`. Every other pose is encoded as zero, because a
 * session's table keeps the last pose of each participant who left.
 */
export function createPositionEncoder() {
  let previousTable = createPositionTable();

  return function encodeFrame(table, participantIndexes) {
    const maskedTable = createPositionTable();
    for (const participantIndex of participantIndexes) {
      const offset = participantIndex * POSITION_STRIDE;
      maskedTable.set(table.subarray(offset, offset + POSITION_STRIDE), offset);
    }
    const frame = encodePositions(previousTable, maskedTable);
    previousTable = maskedTable;
    return frame;
  };
}
