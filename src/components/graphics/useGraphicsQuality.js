import { useSyncExternalStore } from 'react';
import { createObservableValue } from '../../data/observableValue.js';
import { usePreference } from '../../data/preferences.js';
import { createFrameTimeMonitor } from './frameTimeMonitor.js';
import { QUALITY_LEVELS } from './qualityLevels.js';

/** It stays low until the app restarts, because stepping up again would make it alternate. */
const automaticLevel = createObservableValue('high');

export const reportFrameTime = createFrameTimeMonitor(() => automaticLevel.setValue('low'));

/** Returns the entry of `QUALITY_LEVELS` that the user or the reported frame times selected. */
export function useGraphicsQuality() {
  const preference = usePreference('graphics');
  const measuredLevel = useSyncExternalStore(automaticLevel.subscribe, automaticLevel.getValue);
  return QUALITY_LEVELS[preference] ?? QUALITY_LEVELS[measuredLevel];
}
