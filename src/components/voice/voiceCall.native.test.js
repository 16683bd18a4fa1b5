import NetInfo from '@react-native-community/netinfo';
import { POSITION_TICK_MS } from '@rotunda/protocol/limits.js';
import { AppState } from 'react-native';
import { createUnreachableError } from '../../data/apiError.js';
import { emitEvent, requestEvent, subscribeToEvent } from '../../data/socketClient.js';
import { createTestVoiceEngine } from '../../testing/createTestVoice.js';
import { buildParticipant, buildPose, createTestWorld } from '../../testing/worldFixtures.js';
import { createEmitter } from '../world/simulation/emitter.js';
import { STALLED_SAMPLE_COUNT } from './stallDetector.js';
import { startVoiceCall } from './voiceCall.js';
import { RETRY_DELAYS_MS, STATISTICS_INTERVAL_MS } from './voiceConnection.js';
import { CONNECT_TIMEOUT_MS } from './voicePeer.js';

jest.mock('../../data/socketClient.js');

const STALL_DURATION_MS = (STALLED_SAMPLE_COUNT + 1) * STATISTICS_INTERVAL_MS;

let call;

beforeEach(() => {
  jest.useFakeTimers();
  emitEvent.mockClear();
  requestEvent.mockReset().mockResolvedValue({ sdp: 'offer', iceServers: [] });
});

afterEach(() => {
  call.stop();
  jest.useRealTimers();
});

/** Participant 1 stands 10.5 m away, and participant 2 is a speaker 25 m away. */
async function startCall() {
  const serverEvents = createEmitter();
  subscribeToEvent.mockImplementation(serverEvents.subscribe);
  const world = createTestWorld({
    poses: [{}, { z: 10.5 }, { z: 25 }],
    participants: ['participant', 'participant', 'speaker'].map((role, participantIndex) =>
      buildParticipant(participantIndex, { role, tableRegionId: null }),
    ),
  });
  const engine = createTestVoiceEngine();
  const state = {};
  call = startVoiceCall(world, engine, (changes) => Object.assign(state, changes));
  await jest.advanceTimersByTimeAsync(0);
  return { world, engine, state, receiveEvent: serverEvents.emit };
}

function changeAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

describe('volume', () => {
  test('is reduced for a participant at a distance, and full for a speaker', async () => {
    const { engine, receiveEvent } = await startCall();

    receiveEvent('voice:tracks', { participantIndexes: [1, null, 2, null] });

    expect(engine.connections[0].getVolumes()).toEqual([0.25, 0, 1, 0]);
  });

  test('rises as the user walks closer', async () => {
    const { world, engine, receiveEvent } = await startCall();
    receiveEvent('voice:tracks', { participantIndexes: [1, null, null, null] });

    world.movement.setPose(buildPose({ z: 9 }));
    await jest.advanceTimersByTimeAsync(POSITION_TICK_MS);

    expect(engine.connections[0].getVolumes()).toEqual([1, 0, 0, 0]);
  });
});

describe('microphone', () => {
  test('is not opened by joining', async () => {
    const { engine } = await startCall();

    expect(engine.openMicrophone).not.toHaveBeenCalled();
  });

  test.each([
    ['the app enters the background', () => changeAppState('background')],
    ['the app becomes inactive', () => changeAppState('inactive')],
    [
      'a call takes the audio focus',
      ({ engine }) => engine.subscribeToInterruptions.mock.lastCall[0](),
    ],
    ['capture stops producing packets', () => jest.advanceTimersByTimeAsync(STALL_DURATION_MS)],
    [
      'a host mutes the user',
      ({ receiveEvent }) => receiveEvent('voice:muted', { reason: 'host' }),
    ],
  ])('closes when %s, and stays closed', async (_description, interrupt) => {
    const fixture = await startCall();
    await call.microphone.unmute();

    await interrupt(fixture);
    changeAppState('active');

    expect(fixture.state.microphoneStatus).toBe('muted');
    expect(fixture.engine.captures[0].close).toHaveBeenCalled();
    expect(emitEvent).toHaveBeenLastCalledWith('mute', { muted: true });
  });

  test('closes when the app enters the background while it is opening', async () => {
    const { engine } = await startCall();

    const unmuting = call.microphone.unmute();
    changeAppState('background');
    await unmuting;

    expect(engine.captures[0].close).toHaveBeenCalled();
    expect(requestEvent).not.toHaveBeenCalledWith('mute', { muted: false });
  });

  test('closes when the unmute request fails', async () => {
    const { engine } = await startCall();
    requestEvent.mockRejectedValue(createUnreachableError());

    await expect(call.microphone.unmute()).rejects.toMatchObject({ code: 'unreachable' });

    expect(engine.captures[0].close).toHaveBeenCalled();
  });

  test('does not open after the call has stopped', async () => {
    const { engine } = await startCall();

    call.stop();
    await call.microphone.unmute();

    expect(engine.openMicrophone).not.toHaveBeenCalled();
  });
});

describe('connection', () => {
  test.each([
    ['the server reports it closed', ({ receiveEvent }) => receiveEvent('voice:closed', {})],
    ['ICE fails', ({ engine }) => engine.connections[0].setState('failed')],
    [
      'the network changes',
      () => {
        const [networkListener] = NetInfo.addEventListener.mock.lastCall;
        networkListener({ isConnected: true, type: 'wifi' });
        networkListener({ isConnected: true, type: 'cellular' });
      },
    ],
    [
      'no packet arrives from someone who is speaking',
      ({ world, receiveEvent }) => {
        receiveEvent('voice:tracks', { participantIndexes: [1, null, null, null] });
        world.applyEvent('voice:speaking', { speakingIndexes: [1] });
        return jest.advanceTimersByTimeAsync(STALL_DURATION_MS);
      },
    ],
  ])('is replaced when %s', async (_description, breakConnection) => {
    const fixture = await startCall();

    await breakConnection(fixture);
    await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]);

    const states = fixture.engine.connections.map(({ connectionState }) => connectionState);
    expect(states).toEqual(['closed', 'connected']);
  });

  test('is kept while the people on its tracks are silent', async () => {
    const { engine, receiveEvent } = await startCall();

    receiveEvent('voice:tracks', { participantIndexes: [1, null, null, null] });
    await jest.advanceTimersByTimeAsync(2 * CONNECT_TIMEOUT_MS);

    expect(engine.connections).toHaveLength(1);
  });

  test('carries the open microphone over to its replacement', async () => {
    const { engine, receiveEvent } = await startCall();
    await call.microphone.unmute();

    receiveEvent('voice:closed', {});
    await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]);

    expect(engine.connections[1].sender.track).toBe(engine.captures[0].track);
  });

  test('is retried after 1, 2 and 4 seconds while voice:start fails', async () => {
    requestEvent.mockRejectedValue(createUnreachableError());
    await startCall();

    await jest.advanceTimersByTimeAsync(7000);

    expect(requestEvent).toHaveBeenCalledTimes(4);
  });

  test('is not retried after the call has stopped', async () => {
    const { engine, receiveEvent } = await startCall();
    receiveEvent('voice:closed', {});

    call.stop();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    expect(engine.connections).toHaveLength(1);
  });
});
