import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { Audio, PeerConnection } from 'node-datachannel';
import {
  AUDIO_LEVEL_EXTENSION_ID,
  OPUS_FRAME_MS,
  OPUS_FRAME_SAMPLES,
  OPUS_PAYLOAD_TYPE,
  createPacketBuffer,
  parseOpusPacket,
  writeHeader,
} from '../../src/voice/sfu/rtpPackets.js';
import { LOOPBACK_ADDRESS } from './ports.js';
import { waitUntil } from './waitUntil.js';

const UPSTREAM_SSRC = 42;
const SPEECH_AUDIO_LEVEL = 20;
const EXTENSION_FLAG = 0x10;

/** Builds an RTP packet with the audio level header extension, as a phone sends it. */
export function buildRtpPacket({ payload, audioLevel = SPEECH_AUDIO_LEVEL, ...header }) {
  const extension = Buffer.from([
    0xbe,
    0xde,
    0,
    1,
    AUDIO_LEVEL_EXTENSION_ID << 4,
    audioLevel,
    0,
    0,
  ]);
  const buffer = createPacketBuffer(Buffer.concat([extension, Buffer.from(payload)]));
  writeHeader(buffer, header, UPSTREAM_SSRC);
  buffer[0] |= EXTENSION_FLAG;
  return buffer;
}

function addUpstreamTrack(connection) {
  const audio = new Audio('upstream', 'SendOnly');
  audio.addOpusCodec(OPUS_PAYLOAD_TYPE);
  audio.addSSRC(UPSTREAM_SSRC, 'peer');
  const track = connection.addTrack(audio);
  track.onClosed(() => {});
  return track;
}

async function negotiateConnection(participant, connection) {
  const offer = await participant.request('voice:start');
  assert.ok(offer.sdp, `voice:start failed: ${JSON.stringify(offer)}`);
  connection.setRemoteDescription(offer.sdp, 'offer');
  connection.setLocalDescription('answer');
  const { sdp } = connection.localDescription();
  assert.deepEqual(await participant.request('voice:answer', { sdp }), {});
}

/**
 * Connects a joined test participant to the SFU over real ICE, DTLS and SRTP. The SFU never decodes
 * audio, so a payload can be real Opus or any bytes that identify the packet. The participant stays
 * muted until it sends `mute`. The peer closes with the participant's socket.
 *
 * @param {{ onPacket?: (packet: object) => void }} [options] Replaces collecting `receivedPackets`.
 */
export async function connectVoicePeer(participant, { onPacket } = {}) {
  const connection = new PeerConnection(participant.user.id, {
    iceServers: [],
    bindAddress: LOOPBACK_ADDRESS,
    disableAutoNegotiation: true,
  });
  const upstreamTrack = addUpstreamTrack(connection);
  const downstreamTracks = [];
  const receivedPackets = [];
  const handlePacket = onPacket ?? ((packet) => receivedPackets.push(packet));
  let frameIndex = randomInt(2 ** 15);
  let talkTimer;

  // Without this callback and each track's `onClosed`, the library keeps the process alive.
  connection.onStateChange(() => {});
  connection.onTrack((track) => {
    const trackIndex = Number(track.mid().at(-1));
    downstreamTracks.push(track);
    track.onClosed(() => {});
    track.onMessage((buffer) => {
      const packet = parseOpusPacket(buffer);
      if (packet) handlePacket({ ...packet, trackIndex });
    });
  });

  /** Sends one 20 ms frame. */
  function sendFrame(payload, { audioLevel } = {}) {
    frameIndex += 1;
    const sequenceNumber = frameIndex & 0xffff;
    const timestamp = (frameIndex * OPUS_FRAME_SAMPLES) >>> 0;
    try {
      upstreamTrack.sendMessageBinary(
        buildRtpPacket({ payload, audioLevel, sequenceNumber, timestamp }),
      );
    } catch (error) {
      if (upstreamTrack.isOpen()) throw error;
    }
  }

  function stopTalking() {
    clearInterval(talkTimer);
  }

  /** Sends `payload` every 20 ms. */
  function startTalking(payload, options) {
    stopTalking();
    talkTimer = setInterval(() => sendFrame(payload, options), OPUS_FRAME_MS);
  }

  function close() {
    stopTalking();
    for (const track of [upstreamTrack, ...downstreamTracks]) track.close();
    connection.close();
  }

  participant.socket.once('disconnect', close);
  await negotiateConnection(participant, connection);
  await waitUntil(() => upstreamTrack.isOpen());

  return {
    receivedPackets,
    sendFrame,
    startTalking,
    close,
  };
}
