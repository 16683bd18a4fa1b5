import { DOWNSTREAM_TRACK_COUNT } from '@rotunda/protocol/voice.js';

function createTestConnection() {
  const sender = {
    track: null,
    async replaceTrack(track) {
      sender.track = track;
    },
  };
  const downstreams = Array.from({ length: DOWNSTREAM_TRACK_COUNT }, () => ({
    receiver: { track: { volume: 1 } },
  }));
  let stateListener;

  const connection = {
    connectionState: 'new',
    sender,
    statistics: [],
    getVolumes: () => downstreams.map(({ receiver }) => receiver.track.volume),
    setState(connectionState) {
      connection.connectionState = connectionState;
      stateListener();
    },
    addEventListener(_eventName, listener) {
      stateListener = listener;
    },
    setRemoteDescription: async () => {},
    getTransceivers: () => [{ sender }, ...downstreams],
    createAnswer: async () => ({ type: 'answer', sdp: 'answer' }),
    setLocalDescription: async () => connection.setState('connected'),
    getStats: async () => new Map(connection.statistics.entries()),
    close: () => connection.setState('closed'),
  };
  return connection;
}

/** A voice engine whose connections succeed at once. It lists them in `connections`. */
export function createTestVoiceEngine() {
  const connections = [];
  const captures = [];
  return {
    connections,
    captures,
    createPeerConnection() {
      connections.push(createTestConnection());
      return connections.at(-1);
    },
    openMicrophone: jest.fn(async () => {
      captures.push({ track: { kind: 'audio' }, close: jest.fn() });
      return captures.at(-1);
    }),
    playTrack: (track) => ({
      setVolume: (volume) => Object.assign(track, { volume }),
      stop: () => {},
    }),
    startAudioSession: jest.fn(),
    stopAudioSession: jest.fn(),
    subscribeToInterruptions: jest.fn(() => () => {}),
  };
}

/** By default the permission never resolves, so voice changes no state in a test of another feature. */
export function createTestVoice(overrides) {
  return {
    isSupported: () => true,
    getMicrophonePermission: () => new Promise(() => {}),
    requestMicrophonePermission: jest.fn(),
    openSettings: jest.fn(),
    loadEngine: jest.fn(),
    ...overrides,
  };
}
