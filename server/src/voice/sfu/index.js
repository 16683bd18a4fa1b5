/** The entry point of an SFU child process. `../sfuProcess.js` is the other end of its IPC channel. */
import { cleanup } from 'node-datachannel';
import { createForwarder } from './forwarder.js';
import { createPeerTransport } from './peerTransport.js';

const TICK_MS = 100;

const { bindAddress, port } = JSON.parse(process.argv[2]);
const transports = new Map();
const capturedPackets = [];

function sendMessage(message) {
  // With a callback, a send that races the server's exit raises no 'error' event.
  process.send(message, () => {});
}

const forwarder = createForwarder({
  onSpeakingChange: (peerId, isSpeaking) => sendMessage({ type: 'speaking', peerId, isSpeaking }),
  onCapturedPacket: (peerId, { timestamp, payload }) =>
    capturedPackets.push({ peerId, arrivalTimeMs: Date.now(), rtpTimestamp: timestamp, payload }),
});

function flushPackets() {
  if (capturedPackets.length === 0) return;
  sendMessage({ type: 'packets', packets: capturedPackets.splice(0) });
}

/** `peerClosed` is the last message about a peer. */
function closePeer({ peerId }) {
  const transport = transports.get(peerId);
  if (!transport) return;
  transports.delete(peerId);
  forwarder.removePeer(peerId);
  transport.close();
  flushPackets();
  sendMessage({ type: 'peerClosed', peerId });
}

function createPeer({ peerId }) {
  const transport = createPeerTransport({
    peerId,
    bindAddress,
    port,
    onPacket: (buffer) => forwarder.receivePacket(peerId, buffer),
    onFailure: () => closePeer({ peerId }),
    onError: (error) => sendMessage({ type: 'error', error }),
  });
  transports.set(peerId, transport);
  forwarder.addPeer(peerId, transport);
  return transport.createOffer();
}

const COMMANDS = {
  createPeer,
  closePeer,
  flushPackets,
  acceptAnswer: ({ peerId, sdp }) => transports.get(peerId).acceptAnswer(sdp),
  applyRoutes: ({ routes }) => routes.forEach(forwarder.applyRoute),
  getResourceUsage: () => process.resourceUsage(),
};

async function runCommand({ requestId, command, parameters }) {
  try {
    const result = await COMMANDS[command](parameters);
    if (requestId) sendMessage({ type: 'response', requestId, result });
  } catch (error) {
    sendMessage({ type: requestId ? 'response' : 'error', requestId, error });
  }
}

const tickTimer = setInterval(() => {
  forwarder.expireSpeech();
  flushPackets();
}, TICK_MS);

process.on('message', runCommand);
// Ctrl+C signals the whole process group. The server then closes the IPC channel.
process.on('SIGINT', () => {});
process.on('disconnect', () => {
  for (const transport of transports.values()) transport.close();
  transports.clear();
  cleanup();
});
// The IPC channel alone keeps the process alive, so it also exits when the server crashes.
tickTimer.unref();
