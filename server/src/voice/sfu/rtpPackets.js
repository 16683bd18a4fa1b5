export const OPUS_PAYLOAD_TYPE = 111;
export const AUDIO_LEVEL_EXTENSION_ID = 1;
export const OPUS_FRAME_MS = 20;
export const OPUS_FRAME_SAMPLES = 960;

/** Audio levels are in -dBov (RFC 6464): 0 is the loudest. */
export const SILENT_AUDIO_LEVEL = 127;

const HEADER_BYTES = 12;
const WORD_BYTES = 4;
const VERSION_MASK = 0xc0;
const VERSION_2 = 0x80;
const PADDING_FLAG = 0x20;
const EXTENSION_FLAG = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const MARKER_FLAG = 0x80;
const PAYLOAD_TYPE_MASK = 0x7f;
const AUDIO_LEVEL_MASK = 0x7f;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

/** Reads the one-byte header extension elements of RFC 8285. */
function readAudioLevel(elements) {
  let offset = 0;
  while (offset + 1 < elements.length) {
    const extensionId = elements[offset] >> 4;
    if (extensionId === AUDIO_LEVEL_EXTENSION_ID) return elements[offset + 1] & AUDIO_LEVEL_MASK;
    const isPadding = extensionId === 0;
    offset += isPadding ? 1 : 2 + (elements[offset] & 0x0f);
  }
  return SILENT_AUDIO_LEVEL;
}

/**
 * @typedef {object} OpusPacket
 * @property {number} sequenceNumber
 * @property {number} timestamp
 * @property {boolean} hasMarker
 * @property {number} audioLevel
 * @property {Buffer} payload
 *
 * @param {Buffer} buffer
 * @returns {OpusPacket | null} Null unless `buffer` is a well-formed RTP packet with an Opus payload.
 */
export function parseOpusPacket(buffer) {
  if (buffer.length <= HEADER_BYTES || (buffer[0] & VERSION_MASK) !== VERSION_2) return null;
  if ((buffer[1] & PAYLOAD_TYPE_MASK) !== OPUS_PAYLOAD_TYPE) return null;

  let payloadStart = HEADER_BYTES + (buffer[0] & CSRC_COUNT_MASK) * WORD_BYTES;
  let audioLevel = SILENT_AUDIO_LEVEL;
  if (buffer[0] & EXTENSION_FLAG) {
    const elementsStart = payloadStart + WORD_BYTES;
    if (elementsStart > buffer.length) return null;
    const profile = buffer.readUInt16BE(payloadStart);
    payloadStart = elementsStart + buffer.readUInt16BE(payloadStart + 2) * WORD_BYTES;
    if (profile === ONE_BYTE_EXTENSION_PROFILE) {
      audioLevel = readAudioLevel(buffer.subarray(elementsStart, payloadStart));
    }
  }

  const payloadEnd = buffer.length - (buffer[0] & PADDING_FLAG ? buffer.at(-1) : 0);
  if (payloadStart >= payloadEnd) return null;
  return {
    sequenceNumber: buffer.readUInt16BE(2),
    timestamp: buffer.readUInt32BE(4),
    hasMarker: (buffer[1] & MARKER_FLAG) !== 0,
    audioLevel,
    payload: buffer.subarray(payloadStart, payloadEnd),
  };
}

/** Returns `payload` after an empty header, which `writeHeader` fills for each listener. */
export function createPacketBuffer(payload) {
  return Buffer.concat([Buffer.alloc(HEADER_BYTES), payload]);
}

export function writeHeader(buffer, { sequenceNumber, timestamp, hasMarker }, ssrc) {
  buffer[0] = VERSION_2;
  buffer[1] = OPUS_PAYLOAD_TYPE | (hasMarker ? MARKER_FLAG : 0);
  buffer.writeUInt16BE(sequenceNumber, 2);
  buffer.writeUInt32BE(timestamp, 4);
  buffer.writeUInt32BE(ssrc, 8);
}
