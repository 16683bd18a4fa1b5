import { hasSpeakerRights } from '#protocol/permissions.js';
import { getVoiceVolume } from '#protocol/voice.js';

/** In metres. A source keeps its track against one that is nearer by less than this. */
const DISTANCE_HYSTERESIS = 1;

function isBlocking(participant, otherParticipant) {
  return participant.voiceBlockedUserIds?.has(otherParticipant.state.userId) ?? false;
}

function getDistance({ pose }, { pose: otherPose }) {
  return Math.hypot(pose.x - otherPose.x, pose.y - otherPose.y, pose.z - otherPose.z);
}

function canHear(listener, source, distance) {
  return (
    listener !== source &&
    getVoiceVolume(source.state, listener.state, distance) > 0 &&
    !isBlocking(listener, source) &&
    !isBlocking(source, listener)
  );
}

function compareCandidates(first, second) {
  return (
    second.peer.isSpeaking - first.peer.isSpeaking ||
    second.isSpeaker - first.isSpeaker ||
    first.distance - second.distance
  );
}

function rankAudiblePeers({ participant: listener, sources }, unmutedPeers) {
  const candidates = [];
  for (const peer of unmutedPeers) {
    const distance = getDistance(listener, peer.participant);
    if (!canHear(listener, peer.participant, distance)) continue;
    candidates.push({
      peer,
      isSpeaker: hasSpeakerRights(peer.participant.state.role),
      distance: sources.includes(peer) ? distance - DISTANCE_HYSTERESIS : distance,
    });
  }
  return candidates.sort(compareCandidates).map(({ peer }) => peer);
}

/**
 * Returns the peer, or null, for each downstream track of `listenerPeer`: talking speakers, then the
 * nearest people talking. Silent unmuted peers get the remaining tracks, so that their first
 * syllable is not cut. A peer that stays selected keeps its track index.
 *
 * @param {import('./sessionVoice.js').VoicePeer} listenerPeer
 * @param {import('./sessionVoice.js').VoicePeer[]} unmutedPeers
 */
export function selectSources(listenerPeer, unmutedPeers) {
  const { sources } = listenerPeer;
  const selectedPeers = rankAudiblePeers(listenerPeer, unmutedPeers).slice(0, sources.length);
  const addedPeers = selectedPeers.filter((peer) => !sources.includes(peer));
  return sources.map((peer) =>
    selectedPeers.includes(peer) ? peer : (addedPeers.shift() ?? null),
  );
}
