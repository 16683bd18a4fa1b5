import { createSelector } from '@reduxjs/toolkit';

export const selectStreams = (state) => state.streams;
export const selectApprovedHosts = (state) => state.presentingView.approvedHosts;
export const selectIsVideoMuted = (state) => state.presentingView.isVideoMuted;

const selectSelectedObjectId = (state) => state.presentingView.selectedObjectId;
const selectDraftTransform = (state) => state.presentingView.draftTransform;

/** The placed objects, with the viewer's unacknowledged change to the selected one. */
export const selectPlacedObjects = createSelector(
  [(state) => state.placedObjects, selectSelectedObjectId, selectDraftTransform],
  (objects, selectedObjectId, draftTransform) =>
    objects.map((object) =>
      object.id === selectedObjectId ? { ...object, ...draftTransform } : object,
    ),
);

export function selectSelectedObject(state) {
  return selectPlacedObjects(state).find(({ id }) => id === selectSelectedObjectId(state)) ?? null;
}

/** A session has at most one video. */
export function selectVideoStream(state) {
  return state.streams.find(({ type }) => type === 'video') ?? null;
}

export function selectOpenStream(state) {
  return state.streams.find(({ id }) => id === state.presentingView.openStreamId) ?? null;
}

export function findScreen(layout, stream) {
  return layout.screens.find(({ id }) => id === stream.screenObjectId) ?? null;
}

export function findStream(streams, screen) {
  return streams.find(({ screenObjectId }) => screenObjectId === screen.id) ?? null;
}
