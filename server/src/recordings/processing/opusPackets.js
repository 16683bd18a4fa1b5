import { OPUS_FRAME_MS, OPUS_FRAME_SAMPLES } from '../../voice/sfu/rtpPackets.js';

const SAMPLES_PER_MS = OPUS_FRAME_SAMPLES / OPUS_FRAME_MS;

/** A larger difference between RTP time and arrival time means that the sender's clock restarted. */
export const MAX_RTP_DRIFT_MS = 300;

/** RFC 6716, section 3.1: the frame duration of each configuration number. */
const FRAME_MS_BY_CONFIGURATION = [
  ...Array(3).fill([10, 20, 40, 60]),
  ...Array(2).fill([10, 20]),
  ...Array(4).fill([2.5, 5, 10, 20]),
].flat();
const FRAME_COUNT_MASK = 0x3f;
const MAX_PACKET_MS = 120;

/** Returns 0 when `payload` does not start with a valid Opus table of contents. */
export function getPacketDurationMs(payload) {
  if (payload.length === 0) return 0;
  const frameCount = [1, 2, 2, payload[1] & FRAME_COUNT_MASK][payload[0] & 0b11];
  const durationMs = frameCount * FRAME_MS_BY_CONFIGURATION[payload[0] >> 3];
  return durationMs <= MAX_PACKET_MS ? durationMs : 0;
}

/**
 * Returns `getOffsetMs(arrivalMs, rtpTimestamp)` for one sender's packets in arrival order. RTP time
 * has no network jitter, and arrival time anchors it to the recording's timeline.
 */
export function createPacketClock() {
  let anchor = null;

  return function getOffsetMs(arrivalMs, rtpTimestamp) {
    if (anchor) {
      // `| 0` gives the signed difference of two 32-bit timestamps, which can wrap.
      const sampleCount = (rtpTimestamp - anchor.rtpTimestamp) | 0;
      const offsetMs = anchor.arrivalMs + sampleCount / SAMPLES_PER_MS;
      if (Math.abs(offsetMs - arrivalMs) <= MAX_RTP_DRIFT_MS) return offsetMs;
    }
    anchor = { arrivalMs, rtpTimestamp };
    return arrivalMs;
  };
}
