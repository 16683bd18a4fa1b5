/** A transform on the floor of Central Plaza, in front of its spawn points. */
export const OBJECT_TRANSFORM = { x: 1, y: 0, z: 27, yaw: 0, scale: 1 };

/** Each of these returns the acknowledgement. They confirm a private item by default. */
export function placeContent(participant, item, payload) {
  return participant.request('object:place', {
    contentId: item.id,
    confirmed: true,
    ...OBJECT_TRANSFORM,
    ...payload,
  });
}

export function streamContent(participant, item, payload) {
  return participant.request('stream:set', {
    screenObjectId: 'main',
    contentId: item.id,
    confirmed: true,
    ...payload,
  });
}

export function streamUrl(participant, url) {
  return participant.request('stream:set', { screenObjectId: 'main', url, active: true });
}

export function stopStream(participant) {
  return participant.request('stream:set', { screenObjectId: 'main', active: false });
}

export function setPlayback(participant, changes) {
  return participant.request('stream:playback', { screenObjectId: 'main', ...changes });
}

export function setPage(participant, pageIndex) {
  return participant.request('stream:page', { screenObjectId: 'main', pageIndex });
}
