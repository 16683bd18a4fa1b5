import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useIsAppInForeground } from '../../global/useIsAppInForeground.js';
import { useIsScreenFocused } from '../../global/useIsScreenFocused.js';
import { useWorld } from './worldContext.js';

/** Declares that the calling component covers the world, which is not drawn while it is mounted. */
export function useFullScreenView() {
  const { getValue, setValue } = useWorld().fullScreenViewCount;
  useLayoutEffect(() => {
    setValue(getValue() + 1);
    return () => setValue(getValue() - 1);
  }, [getValue, setValue]);
}

export function useIsWorldCovered() {
  const { getValue, subscribe } = useWorld().fullScreenViewCount;
  return useSyncExternalStore(subscribe, getValue) > 0;
}

/** False in the background, and behind another screen or a full-screen view. */
export function useIsWorldVisible() {
  const isInForeground = useIsAppInForeground();
  const isFocused = useIsScreenFocused();
  const isCovered = useIsWorldCovered();
  return isInForeground && isFocused && !isCovered;
}

/** True while WorldRenderer shows its error card instead of the scene. */
export function useHasGraphicsFailed() {
  const { getValue, subscribe } = useWorld().hasGraphicsFailed;
  return useSyncExternalStore(subscribe, getValue);
}
