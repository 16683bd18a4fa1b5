import { summarizeActivities } from './summarizeActivities.js';

export const BATCH_INTERVAL_MS = 4000;

/**
 * Calls `listener(summaries)` at once for the first activity, and then at most once an interval
 * with all that followed. Returns the unsubscribe function.
 *
 * @param {import('./coreActivitySources.js').ActivitySource[]} sources
 */
export function subscribeToActivity(world, sources, listener) {
  const pendingActivities = [];
  let timer = null;

  function flushActivities() {
    timer = null;
    if (pendingActivities.length === 0) return;
    timer = setTimeout(flushActivities, BATCH_INTERVAL_MS);
    listener(summarizeActivities(pendingActivities.splice(0)));
  }

  const unsubscribeFunctions = sources.map(({ eventName, listActivities }) =>
    world.subscribeToTransition(eventName, (payload, previousState) => {
      const state = world.store.getState();
      pendingActivities.push(...listActivities({ payload, state, previousState }));
      if (timer === null) flushActivities();
    }),
  );

  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
