import { POSITION_TICK_MS, SECOND_MS } from '@rotunda/protocol/limits.js';
import { DOWNSTREAM_TRACK_COUNT, VOICE_SERVER_EVENTS } from '@rotunda/protocol/voice.js';
import { subscribeToEvent } from '../../data/socketClient.js';
import { selectSpeakingIndexes } from '../world/state/selectors.js';
import { subscribeToNetworkChanges } from './networkChanges.js';
import { createStallDetector } from './stallDetector.js';
import { getTrackVolumes } from './trackVolumes.js';
import { openVoicePeer } from './voicePeer.js';

/** The last delay repeats. */
export const RETRY_DELAYS_MS = [1, 2, 4, 8, 15].map((seconds) => seconds * SECOND_MS);
export const STATISTICS_INTERVAL_MS = SECOND_MS;

const NO_PARTICIPANT_INDEXES = Array(DOWNSTREAM_TRACK_COUNT).fill(null);

/**
 * Keeps a peer connection to the SFU, and replaces it whenever it fails.
 *
 * @param {object} callbacks
 * @param {(status: 'connected' | 'unavailable') => void} callbacks.onStatusChange
 * @param {() => void} callbacks.onCaptureStop The system has taken the microphone, as for a call.
 */
export function startVoiceConnection(world, engine, { onStatusChange, onCaptureStop }) {
  const isDownstreamStalled = createStallDetector();
  const isUpstreamStalled = createStallDetector();
  let peer = null;
  let isConnected = false;
  let participantIndexes = NO_PARTICIPANT_INDEXES;
  let microphoneTrack = null;
  let failureCount = 0;
  let retryTimer = null;

  function closePeer() {
    clearTimeout(retryTimer);
    peer?.close();
    peer = null;
    isConnected = false;
    participantIndexes = NO_PARTICIPANT_INDEXES;
  }

  function replacePeer() {
    closePeer();
    peer = openVoicePeer(engine, { onConnect: handleConnect, onFailure: scheduleRetry });
  }

  function scheduleRetry() {
    closePeer();
    const delayMs = RETRY_DELAYS_MS[failureCount] ?? RETRY_DELAYS_MS.at(-1);
    failureCount += 1;
    retryTimer = setTimeout(replacePeer, delayMs);
    onStatusChange('unavailable');
  }

  function handleConnect() {
    isConnected = true;
    failureCount = 0;
    updateVolumes();
    setMicrophoneTrack(microphoneTrack);
    onStatusChange('connected');
  }

  function setMicrophoneTrack(track) {
    microphoneTrack = track;
    if (isConnected) peer.setMicrophoneTrack(track);
  }

  function updateVolumes() {
    if (isConnected) peer.setVolumes(getTrackVolumes(world, participantIndexes));
  }

  function handleTracks(tracks) {
    participantIndexes = tracks.participantIndexes;
    updateVolumes();
  }

  /** After a NAT rebinding, downstream audio stops while the connection still looks healthy. */
  async function detectStalls() {
    const sampledPeer = peer;
    const speakingIndexes = selectSpeakingIndexes(world.store.getState());
    const isReceiving =
      isConnected && participantIndexes.some((index) => speakingIndexes.includes(index));
    const isSending = isConnected && microphoneTrack !== null;
    const counts = isReceiving || isSending ? await peer.getPacketCounts() : null;
    if (peer !== sampledPeer) return;
    if (isUpstreamStalled(isSending ? counts?.sentCount : undefined)) onCaptureStop();
    if (isDownstreamStalled(isReceiving ? counts?.receivedCount : undefined)) scheduleRetry();
  }

  const volumeTimer = setInterval(updateVolumes, POSITION_TICK_MS);
  const statisticsTimer = setInterval(detectStalls, STATISTICS_INTERVAL_MS);
  const unsubscribeFromTracks = subscribeToEvent(VOICE_SERVER_EVENTS.tracks, handleTracks);
  const unsubscribeFromNetwork = subscribeToNetworkChanges(replacePeer);
  replacePeer();

  function stop() {
    clearInterval(volumeTimer);
    clearInterval(statisticsTimer);
    unsubscribeFromTracks();
    unsubscribeFromNetwork();
    closePeer();
  }

  return { setMicrophoneTrack, stop };
}
