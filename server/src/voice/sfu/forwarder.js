import { DOWNSTREAM_TRACK_COUNT } from '#protocol/voice.js';
import { createHeaderRewriter } from './headerRewriter.js';
import { createPacketQueue } from './packetQueue.js';
import { createPacketBuffer, parseOpusPacket } from './rtpPackets.js';

/** A packet louder than -50 dBov counts as speech. */
const SPEECH_AUDIO_LEVEL = 50;
const SPEECH_HOLD_MS = 600;

/**
 * What the server decides for one peer.
 *
 * @typedef {object} PeerRoute
 * @property {number} peerId
 * @property {boolean} isMuted
 * @property {boolean} isCaptured Whether the peer's packets are also sent to the server.
 * @property {(number | null)[]} sourcePeerIds The peer that each downstream track carries.
 */

/**
 * Copies each unmuted peer's packets to the downstream tracks that carry that peer.
 *
 * @param {object} callbacks
 * @param {(peerId: number, isSpeaking: boolean) => void} callbacks.onSpeakingChange
 * @param {(peerId: number, packet: object) => void} callbacks.onCapturedPacket
 */
export function createForwarder({ onSpeakingChange, onCapturedPacket }) {
  const peers = new Map();
  const pendingPeers = new Set();
  const speechEndTimes = new Map();

  function addPeer(peerId, transport) {
    const tracks = Array.from({ length: DOWNSTREAM_TRACK_COUNT }, (_, trackIndex) => ({
      transport,
      trackIndex,
      source: null,
      rewriter: createHeaderRewriter(),
    }));
    peers.set(peerId, {
      peerId,
      tracks,
      isMuted: true,
      isCaptured: false,
      queue: createPacketQueue(),
      subscribedTracks: new Set(),
    });
  }

  function setTrackSource(track, source) {
    if (track.source === source) return;
    track.source?.subscribedTracks.delete(track);
    source?.subscribedTracks.add(track);
    track.source = source;
    track.rewriter.resetSource();
  }

  function removePeer(peerId) {
    const peer = peers.get(peerId);
    for (const track of [...peer.tracks, ...peer.subscribedTracks]) setTrackSource(track, null);
    pendingPeers.delete(peer);
    speechEndTimes.delete(peerId);
    peers.delete(peerId);
  }

  /** @param {PeerRoute} route */
  function applyRoute({ peerId, isMuted, isCaptured, sourcePeerIds }) {
    const peer = peers.get(peerId);
    if (!peer) return;
    Object.assign(peer, { isMuted, isCaptured });
    for (const track of peer.tracks) {
      setTrackSource(track, peers.get(sourcePeerIds[track.trackIndex]) ?? null);
    }
  }

  function detectSpeech(peerId, packet, timeMs) {
    if (packet.audioLevel >= SPEECH_AUDIO_LEVEL) return;
    if (!speechEndTimes.has(peerId)) onSpeakingChange(peerId, true);
    speechEndTimes.set(peerId, timeMs + SPEECH_HOLD_MS);
  }

  function expireSpeech() {
    for (const [peerId, endTimeMs] of speechEndTimes) {
      if (endTimeMs > performance.now()) continue;
      speechEndTimes.delete(peerId);
      onSpeakingChange(peerId, false);
    }
  }

  function forwardPacket(peer, packet) {
    const timeMs = performance.now();
    detectSpeech(peer.peerId, packet, timeMs);
    if (peer.isCaptured) onCapturedPacket(peer.peerId, packet);

    const buffer = createPacketBuffer(packet.payload);
    for (const { transport, trackIndex, rewriter } of peer.subscribedTracks) {
      const header = rewriter.rewriteHeader(packet, timeMs);
      if (header) transport.sendPacket(trackIndex, header, buffer);
    }
  }

  function drainQueues() {
    for (const peer of pendingPeers) {
      const packets = peer.queue.takePackets();
      if (peer.isMuted) continue;
      for (const packet of packets) forwardPacket(peer, packet);
    }
    pendingPeers.clear();
  }

  /** Only enqueues, so that an overloaded process drops packets and its event loop still runs. */
  function receivePacket(peerId, buffer) {
    const peer = peers.get(peerId);
    if (!peer || peer.isMuted) return;
    const packet = parseOpusPacket(buffer);
    if (!packet) return;
    peer.queue.addPacket(packet, performance.now());
    if (pendingPeers.size === 0) setImmediate(drainQueues);
    pendingPeers.add(peer);
  }

  return { addPeer, removePeer, applyRoute, receivePacket, expireSpeech };
}
