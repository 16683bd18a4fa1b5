import { fork } from 'node:child_process';
import { SECOND_MS } from '#protocol/limits.js';

const SFU_ENTRY_URL = new URL('./sfu/index.js', import.meta.url);

/** A process that takes longer to answer a request, or to exit, is killed. */
const RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * @typedef {object} PeerListener
 * @property {(isSpeaking: boolean) => void} onSpeakingChange
 * @property {(packets: object[]) => void} onPackets
 * @property {() => void} onClose Also called for every peer when the process exits.
 */

/** Forks an SFU on one UDP port. It is a child process because the native library can crash. */
export function startSfuProcess({ bindAddress, port, logger }) {
  const child = fork(SFU_ENTRY_URL, [JSON.stringify({ bindAddress, port })], {
    execArgv: [],
    serialization: 'advanced',
  });
  const peerListeners = new Map();
  const pendingRequests = new Map();
  const exit = Promise.withResolvers();
  let lastRequestId = 0;
  let lastPeerId = 0;
  let isRunning = true;

  const messageHandlers = {
    response({ requestId, result, error }) {
      if (error) pendingRequests.get(requestId)?.reject(error);
      else pendingRequests.get(requestId)?.resolve(result);
    },
    speaking: ({ peerId, isSpeaking }) => peerListeners.get(peerId)?.onSpeakingChange(isSpeaking),
    packets({ packets }) {
      for (const [peerId, peerPackets] of Map.groupBy(packets, (packet) => packet.peerId)) {
        peerListeners.get(peerId)?.onPackets(peerPackets);
      }
    },
    peerClosed({ peerId }) {
      peerListeners.get(peerId)?.onClose();
      peerListeners.delete(peerId);
    },
    error: ({ error }) => logger.error({ err: error, port }, 'SFU process reported an error'),
  };

  function handleExit(exitCode, signal) {
    if (isRunning) logger.warn({ exitCode, signal, port }, 'SFU process exited unexpectedly');
    isRunning = false;
    const error = new Error(`SFU process exited with exitCode ${exitCode} and signal ${signal}`);
    for (const { reject } of pendingRequests.values()) reject(error);
    for (const peerId of [...peerListeners.keys()]) messageHandlers.peerClosed({ peerId });
    exit.resolve();
  }

  child.on('message', (message) => messageHandlers[message.type](message));
  child.on('exit', handleExit);
  child.on('error', (error) => {
    logger.error({ err: error, port }, 'SFU process could not be started or signalled');
    if (child.pid === undefined) handleExit(null, null);
  });

  function sendCommand(command, parameters, requestId) {
    // A send fails only when the process is exiting, which `handleExit` handles.
    if (child.connected) child.send({ command, parameters, requestId }, () => {});
  }

  async function killOnTimeout(promise) {
    const timer = setTimeout(() => child.kill('SIGKILL'), RESPONSE_TIMEOUT_MS);
    try {
      return await promise;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Like `sendCommand`, and returns the command's result. */
  async function sendRequest(command, parameters) {
    if (!isRunning) throw new Error(`SFU process on port ${port} is not running`);
    const requestId = ++lastRequestId;
    const response = Promise.withResolvers();
    pendingRequests.set(requestId, response);
    sendCommand(command, parameters, requestId);
    return killOnTimeout(response.promise).finally(() => pendingRequests.delete(requestId));
  }

  return {
    pid: child.pid,
    port,
    isRunning: () => isRunning,
    getPeerCount: () => peerListeners.size,
    sendCommand,
    sendRequest,

    /**
     * @param {PeerListener} listener
     * @returns {number} The peer id to pass to the `createPeer` command.
     */
    registerPeer(listener) {
      peerListeners.set(++lastPeerId, listener);
      return lastPeerId;
    },

    stop() {
      isRunning = false;
      if (child.connected) child.disconnect();
      return killOnTimeout(exit.promise);
    },
  };
}
