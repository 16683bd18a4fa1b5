import { MINUTE_MS } from '#protocol/limits.js';
import { DOWNSTREAM_TRACK_COUNT, VOICE_SERVER_EVENTS } from '#protocol/voice.js';
import { getParticipant } from '../liveSessions/sessionEvents.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { createIceServers } from './iceServers.js';
import { deliverPackets } from './packetCapture.js';
import { announceAddress, removeCandidates } from './sdp.js';
import { broadcastSpeakingChanges, handleSpeechOnset, updateRoutes } from './sessionVoice.js';

export const VOICE_START_RATE_LIMIT = {
  limit: 20,
  windowMs: MINUTE_MS,
  message: 'Voice is reconnecting too often. Wait a minute.',
};

function createUnavailableError() {
  return new ApiError('unavailable', "Voice isn't available right now.");
}

/** Closes the participant's connection to the SFU, if there is one. */
export function stopVoice(participant) {
  const { liveSession } = participant;
  const { peers, sfuProcess } = liveSession.voice;
  const peer = peers.get(participant);
  if (!peer) return;
  peers.delete(participant);
  sfuProcess.sendCommand('closePeer', { peerId: peer.peerId });
  updateRoutes(liveSession);
  broadcastSpeakingChanges(liveSession);
}

/** Ignores a peer that was already closed or replaced. */
function handlePeerFailure(peer) {
  const { participant } = peer;
  if (participant.liveSession.voice.peers.get(participant) !== peer) return;
  stopVoice(participant);
  participant.socket.emit(VOICE_SERVER_EVENTS.closed, {});
}

function addPeer(context, participant) {
  const { liveSession } = participant;
  const peer = {
    participant,
    isSpeaking: false,
    sources: Array(DOWNSTREAM_TRACK_COUNT).fill(null),
    route: null,
    peerId: liveSession.voice.sfuProcess.registerPeer({
      onSpeakingChange(isSpeaking) {
        peer.isSpeaking = isSpeaking;
        if (isSpeaking) handleSpeechOnset(liveSession);
      },
      onPackets: (packets) => deliverPackets(context, participant, packets),
      onClose: () => handlePeerFailure(peer),
    }),
  };
  liveSession.voice.peers.set(participant, peer);
  return peer;
}

async function createOffer({ config, logger }, sfuProcess, peer) {
  const { port } = sfuProcess;
  let sdp = null;
  try {
    sdp = await sfuProcess.sendRequest('createPeer', { peerId: peer.peerId });
  } catch (error) {
    logger.warn({ err: error, port }, 'Creating a voice offer failed. Check HOST and VOICE_PORT.');
    handlePeerFailure(peer);
  }
  if (sdp === null) throw createUnavailableError();
  const address = config.voiceAnnouncedAddress;
  return address ? announceAddress(sdp, address, port) : sdp;
}

/** Handles `voice:start`. A participant's new connection replaces the previous one. */
export async function startVoice(context, sfuPool, socket) {
  const { userId } = getParticipant(socket).state;
  await consumeRateLimit(context, { key: `voiceStart:${userId}`, ...VOICE_START_RATE_LIMIT });

  // Read again, because the user can leave during the query.
  const participant = getParticipant(socket);
  const { voice } = participant.liveSession;
  stopVoice(participant);
  if (voice.peers.size === 0) voice.sfuProcess = sfuPool.acquireProcess();
  const sdp = await createOffer(context, voice.sfuProcess, addPeer(context, participant));
  return { sdp, iceServers: createIceServers(context, userId) };
}

/** Handles `voice:answer`. */
export async function acceptAnswer({ logger }, participant, sdp) {
  const { peers, sfuProcess } = participant.liveSession.voice;
  const peer = peers.get(participant);
  if (!peer) throw new ApiError('conflict', 'Start voice first.');
  try {
    await sfuProcess.sendRequest('acceptAnswer', {
      peerId: peer.peerId,
      sdp: removeCandidates(sdp),
    });
  } catch (error) {
    logger.debug({ err: error }, 'The SFU rejected a voice answer');
    handlePeerFailure(peer);
    if (!sfuProcess.isRunning()) throw createUnavailableError();
    throw new ApiError('invalid_request', 'payload.sdp: not an answer to the current offer');
  }
}
