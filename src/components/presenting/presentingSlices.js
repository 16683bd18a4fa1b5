import { OBJECT_SERVER_EVENTS } from '@rotunda/protocol/placedObjects.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { STREAM_SERVER_EVENTS } from '@rotunda/protocol/streams.js';

const VIEW_CHANGED_EVENT = 'local:presentingViewChanged';

function updatePlacedObjects(objects, { updated, removedIds }) {
  const objectsById = new Map([...objects, ...updated].map((object) => [object.id, object]));
  return [...objectsById.values()].filter(({ id }) => !removedIds.includes(id));
}

function updateStreams(streams, stream) {
  const streamsByScreen = new Map(
    [...streams, stream].map((entry) => [entry.screenObjectId, entry]),
  );
  return [...streamsByScreen.values()].filter(({ active }) => active);
}

export const placedObjectsSlice = {
  initialState: [],
  handlers: { [OBJECT_SERVER_EVENTS.changed]: updatePlacedObjects },
};

export const streamsSlice = {
  initialState: [],
  handlers: { [STREAM_SERVER_EVENTS.state]: updateStreams },
};

/**
 * What only this viewer has chosen. It survives a reconnect.
 *
 * @typedef {object} PresentingView
 * @property {string | null} openStreamId The stream that is open full screen.
 * @property {string[]} approvedHosts Untrusted hosts that the viewer has agreed to play from.
 * @property {boolean} isVideoMuted
 * @property {string | null} selectedObjectId
 * @property {object | null} draftTransform The selected object's pose and scale until the server has them.
 */
export const presentingViewSlice = {
  /** @type {PresentingView} */
  initialState: {
    openStreamId: null,
    approvedHosts: [],
    isVideoMuted: false,
    selectedObjectId: null,
    draftTransform: null,
  },
  handlers: {
    [VIEW_CHANGED_EVENT]: (view, changes) => ({ ...view, ...changes }),
    [SERVER_EVENTS.sessionSnapshot]: (view) => view,
  },
};

/** @param {Partial<PresentingView>} changes */
export function updatePresentingView(world, changes) {
  world.applyEvent(VIEW_CHANGED_EVENT, changes);
}

/** @param {string | null} selectedObjectId */
export function setSelectedObject(world, selectedObjectId) {
  updatePresentingView(world, { selectedObjectId, draftTransform: null });
}

/** @param {string | null} openStreamId */
export function setOpenStream(world, openStreamId) {
  updatePresentingView(world, { openStreamId });
}

/** Records that the viewer agrees to play videos from the host of `stream.url`. */
export function approveStreamHost(world, stream) {
  const { approvedHosts } = world.store.getState().presentingView;
  updatePresentingView(world, { approvedHosts: [...approvedHosts, new URL(stream.url).host] });
}
