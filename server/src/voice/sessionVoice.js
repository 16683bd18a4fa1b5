import { isDeepStrictEqual } from 'node:util';
import { VOICE_SERVER_EVENTS } from '#protocol/voice.js';
import { broadcastEvent } from '../liveSessions/liveSession.js';
import { selectSources } from './sourceSelection.js';

/**
 * A participant's connection to the SFU.
 *
 * @typedef {object} VoicePeer
 * @property {number} peerId
 * @property {import('../liveSessions/liveSession.js').Participant} participant
 * @property {boolean} isSpeaking
 * @property {(VoicePeer | null)[]} sources By track index.
 * @property {import('./sfu/forwarder.js').PeerRoute | null} route What the SFU last received.
 *
 * The value of `liveSession.voice`.
 *
 * @typedef {object} SessionVoice
 * @property {object | null} sfuProcess Holds all of the session's peers.
 * @property {Map<object, VoicePeer>} peers By participant.
 * @property {Set<Function>} packetListeners
 * @property {number[]} speakingIndexes What the participants last received.
 * @property {boolean} areMicrophonesLocked
 * @property {boolean} hasOnsetInTick
 */

/** @returns {SessionVoice} */
export function createSessionVoice(areMicrophonesLocked) {
  return {
    sfuProcess: null,
    peers: new Map(),
    packetListeners: new Set(),
    speakingIndexes: [],
    areMicrophonesLocked,
    hasOnsetInTick: false,
  };
}

function getUnmutedPeers(voice) {
  return [...voice.peers.values()].filter(({ participant }) => !participant.state.muted);
}

function getParticipantIndexes(peers) {
  return peers.map((peer) => peer?.participant.state.participantIndex ?? null);
}

function assignSources(peer, sources) {
  if (sources.every((source, trackIndex) => source === peer.sources[trackIndex])) return;
  peer.sources = sources;
  const participantIndexes = getParticipantIndexes(sources);
  peer.participant.socket.emit(VOICE_SERVER_EVENTS.tracks, { participantIndexes });
}

function createRoute(voice, { peerId, participant: { state }, sources }) {
  return {
    peerId,
    isMuted: state.muted,
    isCaptured: voice.packetListeners.size > 0 && state.tableRegionId === null,
    sourcePeerIds: sources.map((source) => source?.peerId ?? null),
  };
}

/** Recomputes who hears whom, and sends the changes to the SFU and the affected listeners. */
export function updateRoutes({ voice }) {
  const unmutedPeers = getUnmutedPeers(voice);
  const routes = [];
  for (const peer of voice.peers.values()) {
    assignSources(peer, selectSources(peer, unmutedPeers));
    const route = createRoute(voice, peer);
    if (!isDeepStrictEqual(route, peer.route)) routes.push(route);
    peer.route = route;
  }
  if (routes.length > 0) voice.sfuProcess.sendCommand('applyRoutes', { routes });
}

export function broadcastSpeakingChanges(liveSession) {
  const { voice } = liveSession;
  const speakingPeers = getUnmutedPeers(voice).filter((peer) => peer.isSpeaking);
  const speakingIndexes = getParticipantIndexes(speakingPeers);
  if (isDeepStrictEqual(speakingIndexes, voice.speakingIndexes)) return;
  voice.speakingIndexes = speakingIndexes;
  broadcastEvent(liveSession, VOICE_SERVER_EVENTS.speaking, { speakingIndexes });
}

/** Only the first onset in a tick updates the routes at once, which bounds the cost of many talkers. */
export function handleSpeechOnset(liveSession) {
  if (liveSession.voice.hasOnsetInTick) return;
  liveSession.voice.hasOnsetInTick = true;
  updateRoutes(liveSession);
}

export function runVoiceTick(liveSession) {
  liveSession.voice.hasOnsetInTick = false;
  updateRoutes(liveSession);
  broadcastSpeakingChanges(liveSession);
}

/**
 * Replaces the users whom `participant` neither hears nor is heard by, with immediate effect. The
 * value lasts for one connection, so set it in the `participantJoined` hook and after each change.
 *
 * @param {Iterable<string>} userIds
 */
export function setVoiceBlocks(participant, userIds) {
  participant.voiceBlockedUserIds = new Set(userIds);
  updateRoutes(participant.liveSession);
}
