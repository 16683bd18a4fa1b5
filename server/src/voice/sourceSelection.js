import { hasSpeakerRights } from '#protocol/permissions.js';
import { getVoiceVolume } from '#protocol/voice.js';

/** In metres. A source keeps its track against one that is nearer by less than this. */
const DISTANCE_HYSTERESIS = 1;

function isBlocking(participant, otherParticipant) {
  return participant.voiceBlockedUserIds?.has(otherParticipant.state.userId) ?? false;
}

/** `Math.hypot` is several times slower, and this runs for every pair of participants. */
function getDistance({ pose }, { pose: otherPose }) {
  return Math.sqrt(
    (pose.x - otherPose.x) ** 2 + (pose.y - otherPose.y) ** 2 + (pose.z - otherPose.z) ** 2,
  );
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

function findHighestRankedPeers({ participant: listener, sources }, unmutedPeers) {
  const rankedCandidates = [];
  for (const peer of unmutedPeers) {
    const distance = getDistance(listener, peer.participant);
    if (!canHear(listener, peer.participant, distance)) continue;
    const candidate = {
      peer,
      isSpeaker: hasSpeakerRights(peer.participant.state.role),
      distance: sources.includes(peer) ? distance - DISTANCE_HYSTERESIS : distance,
    };
    if (rankedCandidates.length === sources.length) {
      if (compareCandidates(candidate, rankedCandidates.at(-1)) >= 0) continue;
      rankedCandidates.pop();
    }
    rankedCandidates.push(candidate);
    rankedCandidates.sort(compareCandidates);
  }
  return rankedCandidates.map(({ peer }) => peer);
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
  const selectedPeers = findHighestRankedPeers(listenerPeer, unmutedPeers);
  const addedPeers = selectedPeers.filter((peer) => !sources.includes(peer));
  return sources.map((peer) =>
    selectedPeers.includes(peer) ? peer : (addedPeers.shift() ?? null),
  );
}
