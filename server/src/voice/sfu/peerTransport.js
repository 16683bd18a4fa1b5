import { Audio, PeerConnection, RtcpReceivingSession } from 'node-datachannel';
import { SECOND_MS } from '#protocol/limits.js';
import { DOWNSTREAM_TRACK_COUNT } from '#protocol/voice.js';
import { AUDIO_LEVEL_EXTENSION_ID, OPUS_PAYLOAD_TYPE, writeHeader } from './rtpPackets.js';

const OPUS_PROFILE = 'minptime=10;useinbandfec=1;usedtx=1;maxaveragebitrate=32000';
const AUDIO_LEVEL_URI = 'urn:ietf:params:rtp-hdrext:ssrc-audio-level';
const FIRST_DOWNSTREAM_SSRC = 1000;
const FINAL_STATES = new Set(['disconnected', 'failed', 'closed']);

/** The library accepts many answers that can never connect. */
const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

function ignoreEvent() {}

function addUpstreamTrack(connection) {
  const audio = new Audio('upstream', 'RecvOnly');
  audio.addOpusCodec(OPUS_PAYLOAD_TYPE, OPUS_PROFILE);
  audio.parseSdpLine(`a=extmap:${AUDIO_LEVEL_EXTENSION_ID} ${AUDIO_LEVEL_URI}`);
  const track = connection.addTrack(audio);
  track.setMediaHandler(new RtcpReceivingSession());
  return track;
}

function addDownstreamTrack(connection, trackIndex) {
  const trackName = `downstream${trackIndex}`;
  const audio = new Audio(trackName, 'SendOnly');
  audio.addOpusCodec(OPUS_PAYLOAD_TYPE, OPUS_PROFILE);
  audio.addSSRC(FIRST_DOWNSTREAM_SSRC + trackIndex, 'sfu', trackName, trackName);
  const track = connection.addTrack(audio);
  // Without a listener, the library queues the receiver's RTCP reports.
  track.onMessage(ignoreEvent);
  return track;
}

/**
 * One participant's WebRTC connection, on the process's shared UDP port.
 *
 * @param {object} options
 * @param {(buffer: Buffer) => void} options.onPacket Must return quickly: the native queue is unbounded.
 * @param {() => void} options.onFailure The connection timed out, failed or was closed by the peer.
 * @param {(error: Error) => void} options.onError
 */
export function createPeerTransport({ peerId, bindAddress, port, onPacket, onFailure, onError }) {
  const connection = new PeerConnection(String(peerId), {
    iceServers: [],
    bindAddress,
    enableIceUdpMux: true,
    portRangeBegin: port,
    portRangeEnd: port,
    disableAutoNegotiation: true,
  });
  const upstreamTrack = addUpstreamTrack(connection);
  const downstreamTracks = Array.from({ length: DOWNSTREAM_TRACK_COUNT }, (_, trackIndex) =>
    addDownstreamTrack(connection, trackIndex),
  );
  const tracks = [upstreamTrack, ...downstreamTracks];
  const connectTimer = setTimeout(onFailure, CONNECT_TIMEOUT_MS);
  const offer = Promise.withResolvers();
  let isConnected = false;

  /** The library discards an exception that one of its callbacks throws. */
  function reportErrors(callback) {
    return (value) => {
      try {
        callback(value);
      } catch (error) {
        onError(error);
      }
    };
  }

  function handleConnectionState(state) {
    isConnected = state === 'connected';
    if (isConnected) clearTimeout(connectTimer);
    if (FINAL_STATES.has(state)) onFailure();
  }

  function handleGatheringState(state) {
    if (state === 'complete') offer.resolve(connection.localDescription().sdp);
  }

  // A track without an `onClosed` callback crashes the library's cleanup.
  for (const track of tracks) track.onClosed(ignoreEvent);
  upstreamTrack.onMessage(reportErrors(onPacket));
  connection.onStateChange(reportErrors(handleConnectionState));
  connection.onGatheringStateChange(reportErrors(handleGatheringState));

  /** Resolves to the SDP with its candidates, or to null when the transport is closed first. */
  function createOffer() {
    connection.setLocalDescription('offer');
    return offer.promise;
  }

  function acceptAnswer(sdp) {
    connection.setRemoteDescription(sdp, 'answer');
  }

  function sendPacket(trackIndex, header, buffer) {
    if (!isConnected) return;
    writeHeader(buffer, header, FIRST_DOWNSTREAM_SSRC + trackIndex);
    try {
      downstreamTracks[trackIndex].sendMessageBinary(buffer);
    } catch {
      // The native track closes before its state callback runs. The packet is dropped.
    }
  }

  function close() {
    isConnected = false;
    clearTimeout(connectTimer);
    offer.resolve(null);
    // The process cannot exit unless each track is closed before its connection.
    for (const track of tracks) track.close();
    connection.close();
  }

  return { createOffer, acceptAnswer, sendPacket, close };
}
