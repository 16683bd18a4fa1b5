/**
 * The position codec. A position table holds one quantised pose for each participant index:
 * centimetres for x, y and z, and 1/256 turn for yaw. A frame is an ASCII string with one record
 * for each pose that differs from the receiver's table:
 *
 *   planar    header, dx, dz
 *   full      header, dx, dz, dy, dyaw
 *   absolute  header, then x, y and z in three digits each and yaw in two
 *
 * A header holds the record type and the number of participant indexes skipped since the previous
 * record. The `SKIP_HEADER` digit skips `GAP_RANGE` more. Deltas are between quantised values, so
 * they accumulate no error. No digit needs escaping in JSON.
 */
import { MAX_PARTICIPANTS } from './limits.js';
import { FULL_TURN } from './shapes.js';

export const POSITION_STRIDE = 4;
export const UNITS_PER_METER = 100;
export const YAW_STEP_COUNT = 256;

const DIGITS =
  "!#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_`abcdefghijklmnopqrstuvwxyz{|}";
const RADIX = DIGITS.length;
const VALUE_BY_CHAR_CODE = Uint8Array.from({ length: 128 }, (_, charCode) =>
  DIGITS.indexOf(String.fromCharCode(charCode)),
);

const MAX_DELTA = (RADIX - 1) / 2;
const INT16_OFFSET = 32_768;
const GAP_RANGE = 30;
const PLANAR_HEADER = 0;
const FULL_HEADER = GAP_RANGE;
const ABSOLUTE_HEADER = 2 * GAP_RANGE;
const SKIP_HEADER = 3 * GAP_RANGE;

export function createPositionTable() {
  return new Int16Array(MAX_PARTICIPANTS * POSITION_STRIDE);
}

/** Quantises `pose` into `table`. Coordinates must be within ±327 m. */
export function writePose(table, participantIndex, { x, y, z, yaw }) {
  const offset = participantIndex * POSITION_STRIDE;
  table[offset] = Math.round(x * UNITS_PER_METER);
  table[offset + 1] = Math.round(y * UNITS_PER_METER);
  table[offset + 2] = Math.round(z * UNITS_PER_METER);
  table[offset + 3] = Math.round((yaw / FULL_TURN) * YAW_STEP_COUNT) & (YAW_STEP_COUNT - 1);
}

/** @returns {import('./layout.js').Pose} */
export function readPose(table, participantIndex) {
  const offset = participantIndex * POSITION_STRIDE;
  return {
    x: table[offset] / UNITS_PER_METER,
    y: table[offset + 1] / UNITS_PER_METER,
    z: table[offset + 2] / UNITS_PER_METER,
    yaw: (table[offset + 3] / YAW_STEP_COUNT) * FULL_TURN,
  };
}

function encodeTwoDigits(value) {
  return DIGITS[Math.floor(value / RADIX)] + DIGITS[value % RADIX];
}

function encodeCoordinate(coordinate) {
  const value = coordinate + INT16_OFFSET;
  return encodeTwoDigits(Math.floor(value / RADIX)) + DIGITS[value % RADIX];
}

function encodeHeader(recordHeader, gap) {
  return (
    DIGITS[SKIP_HEADER].repeat(Math.floor(gap / GAP_RANGE)) +
    DIGITS[recordHeader + (gap % GAP_RANGE)]
  );
}

function getYawDelta(fromYaw, toYaw) {
  const halfTurn = YAW_STEP_COUNT / 2;
  return ((toYaw - fromYaw + halfTurn) & (YAW_STEP_COUNT - 1)) - halfTurn;
}

/** Returns the shortest record for the pose at `offset`, or an empty string when it is unchanged. */
function encodeRecord(previousTable, table, offset, gap) {
  const deltaX = table[offset] - previousTable[offset];
  const deltaY = table[offset + 1] - previousTable[offset + 1];
  const deltaZ = table[offset + 2] - previousTable[offset + 2];
  const deltaYaw = getYawDelta(previousTable[offset + 3], table[offset + 3]);
  const largestDelta = Math.max(
    Math.abs(deltaX),
    Math.abs(deltaY),
    Math.abs(deltaZ),
    Math.abs(deltaYaw),
  );

  if (largestDelta === 0) return '';
  if (largestDelta > MAX_DELTA) {
    return (
      encodeHeader(ABSOLUTE_HEADER, gap) +
      encodeCoordinate(table[offset]) +
      encodeCoordinate(table[offset + 1]) +
      encodeCoordinate(table[offset + 2]) +
      encodeTwoDigits(table[offset + 3])
    );
  }
  const planarDigits = DIGITS[deltaX + MAX_DELTA] + DIGITS[deltaZ + MAX_DELTA];
  if (deltaY === 0 && deltaYaw === 0) return encodeHeader(PLANAR_HEADER, gap) + planarDigits;
  return (
    encodeHeader(FULL_HEADER, gap) +
    planarDigits +
    DIGITS[deltaY + MAX_DELTA] +
    DIGITS[deltaYaw + MAX_DELTA]
  );
}

/** Returns the frame that converts `previousTable` to `table`. It is empty when they are equal. */
export function encodePositions(previousTable, table) {
  let frame = '';
  let gap = 0;
  for (let offset = 0; offset < table.length; offset += POSITION_STRIDE) {
    const record = encodeRecord(previousTable, table, offset, gap);
    frame += record;
    gap = record === '' ? gap + 1 : 0;
  }
  return frame;
}

function decodeDigits(frame, startIndex, digitCount) {
  let value = 0;
  for (let index = startIndex; index < startIndex + digitCount; index += 1) {
    value = value * RADIX + VALUE_BY_CHAR_CODE[frame.charCodeAt(index)];
  }
  return value;
}

/** Applies `frame` to `table` in place. */
export function decodePositions(frame, table) {
  let offset = 0;
  let index = 0;
  while (index < frame.length) {
    const header = VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)];
    if (header === SKIP_HEADER) {
      offset += GAP_RANGE * POSITION_STRIDE;
      continue;
    }
    offset += (header % GAP_RANGE) * POSITION_STRIDE;
    if (header >= ABSOLUTE_HEADER) {
      table[offset] = decodeDigits(frame, index, 3) - INT16_OFFSET;
      table[offset + 1] = decodeDigits(frame, index + 3, 3) - INT16_OFFSET;
      table[offset + 2] = decodeDigits(frame, index + 6, 3) - INT16_OFFSET;
      table[offset + 3] = decodeDigits(frame, index + 9, 2);
      index += 11;
    } else {
      table[offset] += VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)] - MAX_DELTA;
      table[offset + 2] += VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)] - MAX_DELTA;
      if (header >= FULL_HEADER) {
        table[offset + 1] += VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)] - MAX_DELTA;
        const deltaYaw = VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)] - MAX_DELTA;
        table[offset + 3] = (table[offset + 3] + deltaYaw) & (YAW_STEP_COUNT - 1);
      }
    }
    offset += POSITION_STRIDE;
  }
}
