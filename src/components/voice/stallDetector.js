export const STALLED_SAMPLE_COUNT = 3;

/**
 * Returns a function that takes samples of a packet count, and tells when it has stopped rising.
 * Pass undefined while no packets are expected.
 */
export function createStallDetector() {
  let previousPacketCount;
  let unchangedSampleCount = 0;

  return function isStalled(packetCount) {
    const isUnchanged = packetCount !== undefined && packetCount === previousPacketCount;
    unchangedSampleCount = isUnchanged ? unchangedSampleCount + 1 : 0;
    previousPacketCount = packetCount;
    return unchangedSampleCount >= STALLED_SAMPLE_COUNT;
  };
}
