import { updateRoutes } from './sessionVoice.js';

/**
 * @typedef {object} VoicePacket
 * @property {number} participantIndex
 * @property {string} userId
 * @property {number} arrivalTimeMs Epoch milliseconds on `context.clock`.
 * @property {number} rtpTimestamp 48 kHz, 32 bits. Its origin changes when the sender reconnects.
 * @property {Buffer} payload One Opus packet, as the phone sent it.
 */

/**
 * Calls `listener` about every 100 ms for each participant who is unmuted and not at a table, with
 * that participant's packets in arrival order. The subscription outlasts SFU restarts.
 *
 * @param {(packets: VoicePacket[]) => void} listener
 * @returns {() => Promise<void>} Delivers the packets that the SFU still holds, then unsubscribes.
 */
export function subscribeToVoicePackets(liveSession, listener) {
  const { voice } = liveSession;
  voice.packetListeners.add(listener);
  updateRoutes(liveSession);

  return async function unsubscribe() {
    // The request fails only when the process has exited, which leaves nothing to deliver.
    await voice.sfuProcess?.sendRequest('flushPackets').catch(() => {});
    voice.packetListeners.delete(listener);
    updateRoutes(liveSession);
  };
}

export function deliverPackets({ clock, logger }, { liveSession, state }, sfuPackets) {
  const clockOffsetMs = clock.now().getTime() - Date.now();
  const packets = sfuPackets.map(({ arrivalTimeMs, rtpTimestamp, payload }) => ({
    participantIndex: state.participantIndex,
    userId: state.userId,
    arrivalTimeMs: arrivalTimeMs + clockOffsetMs,
    rtpTimestamp,
    payload,
  }));
  for (const listener of liveSession.voice.packetListeners) {
    try {
      listener(packets);
    } catch (error) {
      logger.error({ err: error, sessionId: liveSession.id }, 'Voice packet listener failed');
    }
  }
}
