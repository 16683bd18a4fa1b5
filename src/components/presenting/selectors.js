import { createSelector } from '@reduxjs/toolkit';
import { canLoadContent } from '@rotunda/protocol/permissions.js';
import { canTransformObject } from '@rotunda/protocol/placedObjects.js';
import { canControlPlayback, canStopStream, canTurnPages } from '@rotunda/protocol/streams.js';
import { selectOwnParticipant, selectParticipantByUserId } from '../world/state/selectors.js';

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

/** Null when the object was removed, or when the viewer may no longer move it. */
export function selectSelectedObject(state) {
  const object = selectPlacedObjects(state).find(({ id }) => id === selectSelectedObjectId(state));
  return object && selectCanTransform(state, object) ? object : null;
}

/** A session has at most one video. */
export function selectVideoStream(state) {
  return state.streams.find(({ type }) => type === 'video') ?? null;
}

/** Prefers the viewer's own slides, then the video. */
export function selectMainStream(state) {
  const userId = selectOwnParticipant(state)?.userId;
  const ownSlides = state.streams.find(
    ({ type, presenterId }) => type === 'slides' && presenterId === userId,
  );
  return ownSlides ?? selectVideoStream(state) ?? state.streams[0] ?? null;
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

/** A permission is false for a viewer who is not a participant, as in a recording. */
function createPermissionSelector(isAllowed) {
  return (state, record) => {
    const participant = selectOwnParticipant(state);
    return participant !== null && isAllowed(participant, state, record);
  };
}

export const selectCanLoadContent = createPermissionSelector(({ role }, { session }) =>
  canLoadContent(role, session),
);

export const selectCanTransform = createPermissionSelector((participant, { session }, object) =>
  canTransformObject(participant, session, object),
);

export const selectCanControlPlayback = createPermissionSelector(canControlPlayback);

export const selectCanStop = createPermissionSelector((participant, _state, stream) =>
  canStopStream(participant, stream),
);

export const selectCanTurnPages = createPermissionSelector((participant, state, stream) => {
  const isPresenterConnected = selectParticipantByUserId(state, stream.presenterId) !== null;
  return canTurnPages(participant, state.session, stream, isPresenterConnected);
});
