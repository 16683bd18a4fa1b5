import { SECOND_MS } from '#protocol/limits.js';

export const MAX_QUEUED_PACKETS = 10;

/** A phone sends 50 packets of about 80 bytes a second. Each packet is copied to up to 99 listeners. */
export const MAX_PACKETS_PER_SECOND = 100;
export const MAX_PAYLOAD_BYTES = 500;

/** Holds one sender's packets until they are forwarded. It drops the oldest when it is full. */
export function createPacketQueue() {
  const packets = [];
  let windowEndMs = 0;
  let windowPacketCount = 0;

  function addPacket(packet, timeMs) {
    if (timeMs >= windowEndMs) {
      windowEndMs = timeMs + SECOND_MS;
      windowPacketCount = 0;
    }
    windowPacketCount += 1;
    if (windowPacketCount > MAX_PACKETS_PER_SECOND) return;
    if (packet.payload.length > MAX_PAYLOAD_BYTES) return;
    if (packets.length === MAX_QUEUED_PACKETS) packets.shift();
    packets.push(packet);
  }

  return { addPacket, takePackets: () => packets.splice(0) };
}
