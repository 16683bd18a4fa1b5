import { OPUS_FRAME_MS, OPUS_FRAME_SAMPLES } from './rtpPackets.js';

/** A larger step is handled as a new source, so no sender can desynchronise a listener's SRTP index. */
const MAX_SEQUENCE_STEP = 100;

/** Returns the signed difference of two 16-bit sequence numbers. */
function getSequenceStep(fromSequenceNumber, toSequenceNumber) {
  return ((toSequenceNumber - fromSequenceNumber) << 16) >> 16;
}

/**
 * Maps the packets of successive sources to the one continuous RTP stream of a downstream track.
 * Within a source it preserves gaps and order, which the receiver's jitter buffer and FEC need.
 */
export function createHeaderRewriter() {
  let newest = { sequenceNumber: 0, timestamp: 0 };
  let newestTimeMs = 0;
  let offsets = null;
  let stepsSinceSwitch = 0;

  function applyOffsets(packet) {
    return {
      sequenceNumber: (packet.sequenceNumber + offsets.sequenceNumber) & 0xffff,
      timestamp: (packet.timestamp + offsets.timestamp) >>> 0,
      hasMarker: packet.hasMarker,
    };
  }

  function switchSource(packet, timeMs) {
    const frameCount = Math.max(1, Math.round((timeMs - newestTimeMs) / OPUS_FRAME_MS));
    offsets = {
      sequenceNumber: newest.sequenceNumber + 1 - packet.sequenceNumber,
      timestamp: newest.timestamp + frameCount * OPUS_FRAME_SAMPLES - packet.timestamp,
    };
    stepsSinceSwitch = 0;
    newest = { ...applyOffsets(packet), hasMarker: true };
    newestTimeMs = timeMs;
    return newest;
  }

  /** Returns the header to send, or null for a late packet that precedes the source switch. */
  function rewriteHeader(packet, timeMs) {
    if (offsets === null) return switchSource(packet, timeMs);
    const header = applyOffsets(packet);
    const step = getSequenceStep(newest.sequenceNumber, header.sequenceNumber);
    if (Math.abs(step) > MAX_SEQUENCE_STEP) return switchSource(packet, timeMs);
    if (step === 0 || stepsSinceSwitch + step <= 0) return null;
    if (step > 0) {
      stepsSinceSwitch += step;
      newest = header;
      newestTimeMs = timeMs;
    }
    return header;
  }

  function resetSource() {
    offsets = null;
  }

  return { rewriteHeader, resetSource };
}
