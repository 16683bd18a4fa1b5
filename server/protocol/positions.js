/**
 * The position codec. A position table holds one quantised pose for each participant index:
 * centimetres for x, y and z, and 1/256 turn for yaw. A frame is an ASCII string that holds the
 * difference between two tables. Deltas are between quantised values, so they accumulate no error.
 *
 * A frame is a sequence of runs, in participant index order. A run is a header digit, which holds a
 * record type and a record count, followed by that many records. A record is the four deltas of one
 * pose, each in the number of base-91 digits that its type gives. No digit needs escaping in JSON.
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

/** The digit counts for x, y, z and yaw. A pose uses the first type that fits its deltas. */
const RECORD_TYPES = [
  [0, 0, 0, 0],
  [1, 0, 1, 0],
  [1, 1, 1, 1],
  [2, 1, 2, 2],
  [3, 3, 3, 2],
];
const UNCHANGED_TYPE = 0;
const PLANAR_TYPE = 1;
const MAX_RUN_LENGTH = Math.floor(RADIX / RECORD_TYPES.length);

/** The largest magnitude for each digit count. A delta is stored with this value added. */
const MAX_DELTAS = [0, 1, 2, 3].map((digitCount) => (RADIX ** digitCount - 1) / 2);
const SINGLE_DIGIT_DELTA_BY_CHAR_CODE = Int8Array.from(
  VALUE_BY_CHAR_CODE,
  (value) => value - MAX_DELTAS[1],
);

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

function getDeltas(previousTable, table, offset) {
  const halfTurn = YAW_STEP_COUNT / 2;
  return [
    table[offset] - previousTable[offset],
    table[offset + 1] - previousTable[offset + 1],
    table[offset + 2] - previousTable[offset + 2],
    ((table[offset + 3] - previousTable[offset + 3] + halfTurn) & (YAW_STEP_COUNT - 1)) - halfTurn,
  ];
}

function findRecordType(deltas) {
  return RECORD_TYPES.findIndex((digitCounts) =>
    deltas.every((delta, axis) => Math.abs(delta) <= MAX_DELTAS[digitCounts[axis]]),
  );
}

function encodeDelta(delta, digitCount) {
  let digits = '';
  let value = delta + MAX_DELTAS[digitCount];
  while (digits.length < digitCount) {
    digits = DIGITS[value % RADIX] + digits;
    value = Math.floor(value / RADIX);
  }
  return digits;
}

/** Returns the frame that converts `previousTable` to `table`. It is empty when they are equal. */
export function encodePositions(previousTable, table) {
  const runs = [];
  let run = null;
  for (let offset = 0; offset < table.length; offset += POSITION_STRIDE) {
    const deltas = getDeltas(previousTable, table, offset);
    const type = findRecordType(deltas);
    if (run?.type !== type || run.length === MAX_RUN_LENGTH) {
      run = { type, length: 0, digits: '' };
      runs.push(run);
    }
    run.length += 1;
    for (let axis = 0; axis < POSITION_STRIDE; axis += 1) {
      run.digits += encodeDelta(deltas[axis], RECORD_TYPES[type][axis]);
    }
  }
  return runs
    .slice(0, runs.findLastIndex(({ type }) => type !== UNCHANGED_TYPE) + 1)
    .map(({ type, length, digits }) => DIGITS[type * MAX_RUN_LENGTH + length - 1] + digits)
    .join('');
}

/** Applies the record at `startIndex` of `frame`, and returns the index after it. */
function decodeRecord(frame, startIndex, digitCounts, table, offset) {
  let index = startIndex;
  for (let axis = 0; axis < POSITION_STRIDE; axis += 1) {
    const endIndex = index + digitCounts[axis];
    let value = 0;
    while (index < endIndex) value = value * RADIX + VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)];
    table[offset + axis] += value - MAX_DELTAS[digitCounts[axis]];
  }
  table[offset + 3] &= YAW_STEP_COUNT - 1;
  return index;
}

/** Applies `frame` to `table` in place. */
export function decodePositions(frame, table) {
  // Hermes has no JIT compiler, so the loops read local variables and decode common records inline.
  const deltaByCharCode = SINGLE_DIGIT_DELTA_BY_CHAR_CODE;
  const stride = POSITION_STRIDE;
  let offset = 0;
  let index = 0;
  while (index < frame.length) {
    const header = VALUE_BY_CHAR_CODE[frame.charCodeAt(index++)];
    const type = Math.floor(header / MAX_RUN_LENGTH);
    const endOffset = offset + ((header % MAX_RUN_LENGTH) + 1) * stride;

    if (type === UNCHANGED_TYPE) {
      offset = endOffset;
    } else if (type === PLANAR_TYPE) {
      for (; offset < endOffset; offset += stride, index += 2) {
        table[offset] += deltaByCharCode[frame.charCodeAt(index)];
        table[offset + 2] += deltaByCharCode[frame.charCodeAt(index + 1)];
      }
    } else {
      for (; offset < endOffset; offset += stride) {
        index = decodeRecord(frame, index, RECORD_TYPES[type], table, offset);
      }
    }
  }
}
