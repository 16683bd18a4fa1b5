import { lruMemoize } from '@reduxjs/toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { liveWorld } from './liveWorld.js';

/** Defaults to the live session. A recording or a draft provides its own `createWorld()`. */
export const WorldContext = createContext(liveWorld);

export function useWorld() {
  return useContext(WorldContext);
}

/** Returns `selector(worldState)`, and renders again when the result changes. */
export function useWorldSelector(selector) {
  const { store } = useWorld();
  const memoizedSelector = useMemo(() => lruMemoize(selector), [selector]);
  return useSyncExternalStore(store.subscribe, () => memoizedSelector(store.getState()));
}

/** Calls `listener(payload)` after the world has applied each event named `eventName`. */
export function useWorldEvent(eventName, listener) {
  const world = useWorld();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => world.subscribeToEvent(eventName, handleEvent), [world, eventName]);
}

/** Calls `listener(deltaSeconds)` on each frame, after the poses and the camera. It needs no GL. */
export function useWorldFrame(listener) {
  const world = useWorld();
  const handleFrame = useEffectEvent(listener);
  useEffect(() => world.subscribeToFrames(handleFrame), [world]);
}

/** Calls `handler(target)` when a tap hits a target of `kind`. Taps pass through other kinds. */
export function useWorldTap(kind, handler, { isEnabled = true } = {}) {
  const world = useWorld();
  const handleTap = useEffectEvent(handler);
  useEffect(
    () => (isEnabled ? world.taps.addHandler(kind, handleTap) : undefined),
    [world, kind, isEnabled],
  );
}

/** Adds the targets that `listTargets(raycaster)` returns, each with a `kind` and a `distance`. */
export function useWorldTapTargets(listTargets) {
  const world = useWorld();
  const listCurrentTargets = useEffectEvent(listTargets);
  useEffect(() => world.taps.addTargetSource(listCurrentTargets), [world]);
}
