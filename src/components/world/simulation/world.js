import { configureStore } from '@reduxjs/toolkit';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { createObservableValue } from '../../../data/observableValue.js';
import { LOCAL_EVENTS } from '../state/coreSlices.js';
import { selectOwnSeat } from '../state/selectors.js';
import { worldReducer } from '../state/worldReducer.js';
import { createAvatarGestures } from './avatarGestures.js';
import { FIRST_CHARACTER_INDEX, createAvatarPoses } from './avatarPoses.js';
import { createCameraRig } from './cameraRig.js';
import { createEmitter } from './emitter.js';
import { createMovement } from './movement.js';
import { createTapDispatcher } from './tapDispatcher.js';

const FRAME_EVENT = Symbol('frame');

/** A world is idle after this long without movement or a change of state. */
const IDLE_DELAY_SECONDS = 1;

function isSameView(previousState, state) {
  return (
    previousState.layout !== null &&
    previousState.location.id === state.location.id &&
    previousState.session?.id === state.session?.id &&
    (previousState.participantIndex === null) === (state.participantIndex === null)
  );
}

/**
 * Creates everything that the renderer draws: a Redux store with the world state, and the
 * per-frame values that stay outside it. Its only input is `applyEvent`, so a live session, a
 * recording and a draft drive it alike. It uses neither GL nor React.
 *
 * @param {{ getServerTimeMs?: () => number }} [options] A recording passes the server time of its
 *   playback position. The default is the server's current time.
 */
export function createWorld({ getServerTimeMs } = {}) {
  // The default middleware would scan the whole layout on each event in development builds.
  const store = configureStore({ reducer: worldReducer, middleware: () => [], devTools: false });
  const emitter = createEmitter();
  const poses = createAvatarPoses();
  const gestures = createAvatarGestures();
  const movement = createMovement();
  const cameraRig = createCameraRig();
  /** The time of animation and interpolation. A `rate` of 0 pauses both, but not the viewer. */
  const clock = {
    timeSeconds: 0,
    rate: 1,
    getServerTimeMs: getServerTimeMs ?? getLiveServerTimeMs,
  };
  let walkableArea = null;
  let idleSeconds = 0;

  function getLiveServerTimeMs() {
    return Date.now() + store.getState().connection.serverTimeOffsetMs;
  }

  function getWalkableArea() {
    return walkableArea;
  }

  function loadSnapshot(snapshot, previousState) {
    const state = store.getState();
    const { layout, participantIndex } = state;
    const hasAvatar = participantIndex !== null;
    if (layout !== previousState.layout) walkableArea = createWalkableArea(layout);
    movement.setEnvironment({ layout, walkableArea, hasAvatar });
    cameraRig.setEnvironment({ layout, walkableArea, hasAvatar });

    poses.reset(snapshot.positions ?? '');
    layout.characters.forEach((pose, index) => poses.setPose(FIRST_CHARACTER_INDEX + index, pose));
    if (hasAvatar) movement.setPose(poses.getPose(participantIndex));
    if (isSameView(previousState, state)) return;

    if (!hasAvatar) movement.setPose(layout.spawnPoints[0]);
    cameraRig.resetBehind(movement.pose);
  }

  function teleportViewer(pose) {
    movement.setPose(pose);
    cameraRig.turnTo(pose.yaw);
  }

  function moveToNewSeat(previousState) {
    const seat = selectOwnSeat(store.getState());
    if (seat !== null && seat !== selectOwnSeat(previousState)) teleportViewer(seat);
  }

  function applyEvent(eventName, payload) {
    const previousState = store.getState();
    if (eventName === SERVER_EVENTS.positions) poses.applyFrame(payload);
    else store.dispatch({ type: eventName, payload });

    if (eventName === SERVER_EVENTS.sessionSnapshot) loadSnapshot(payload, previousState);
    if (eventName === SERVER_EVENTS.participants) moveToNewSeat(previousState);
    if (eventName === SERVER_EVENTS.teleport) teleportViewer(payload);
    if (store.getState() !== previousState) idleSeconds = 0;
    emitter.emit(eventName, payload, previousState);
  }

  function update(deltaSeconds) {
    const { layout, participantIndex } = store.getState();
    if (layout === null) return;
    const scaledSeconds = deltaSeconds * clock.rate;
    clock.timeSeconds += scaledSeconds;
    const hasAvatarMoved = poses.update(scaledSeconds);
    const isGesturePlaying = gestures.update(scaledSeconds);

    const isWalking = movement.update(deltaSeconds, cameraRig.orbit.yaw);
    if (participantIndex !== null) poses.setPose(participantIndex, movement.pose, isWalking);
    const hasCameraMoved = cameraRig.update(movement.pose, deltaSeconds);
    const hasMotion = hasAvatarMoved || isGesturePlaying || isWalking || hasCameraMoved;
    idleSeconds = hasMotion ? 0 : idleSeconds + deltaSeconds;
    emitter.emit(FRAME_EVENT, deltaSeconds);
  }

  return {
    store,
    poses,
    gestures,
    movement,
    cameraRig,
    clock,
    taps: createTapDispatcher({ store, poses, cameraRig, getWalkableArea }),
    fullScreenViewCount: createObservableValue(0),
    hasGraphicsFailed: createObservableValue(false),
    /** The `{ x, y, width, height }` of each label that name tags avoid, from its bottom centre. */
    labelBounds: new Set(),
    isIdle: () => idleSeconds >= IDLE_DELAY_SECONDS,
    getWalkableArea,
    applyEvent,
    update,
    reset: () => applyEvent(LOCAL_EVENTS.reset),
    subscribeToEvent: (eventName, listener) =>
      emitter.subscribe(eventName, (payload) => listener(payload)),
    /** Like `subscribeToEvent`, but calls `listener(payload, previousState)`. */
    subscribeToTransition: emitter.subscribe,
    subscribeToFrames: (listener) => emitter.subscribe(FRAME_EVENT, listener),
  };
}
