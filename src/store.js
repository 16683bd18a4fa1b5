import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';

/** Returns every slice to its initial state. */
export const resetStore = createAction('store/reset');

const reduceSlices = combineSlices({});

export function createStore(preloadedState) {
  return configureStore({
    reducer: (state, action) => reduceSlices(resetStore.match(action) ? undefined : state, action),
    preloadedState,
  });
}
