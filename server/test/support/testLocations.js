import { randomUUID } from 'node:crypto';
import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { getSuccessBody } from './testSessions.js';

const FIELDS_BY_KIND = {
  spawn: {},
  prop: { propId: 'chair', scale: 1 },
  content: { scale: 1, elevation: 0 },
  text: { text: 'Welcome', scale: 1, elevation: 1 },
  portal: { name: 'More worlds', targetLocationId: null },
  outfitRegion: { name: 'Lab', width: 4, depth: 4, outfitOverrideId: 'labCoat' },
  tableRegion: { name: 'Table 1', width: 3, depth: 3 },
  character: {
    name: 'Ada',
    persona: 'A cheerful receptionist.',
    notes: 'Lunch is served at noon.',
    avatar: DEFAULT_AVATAR,
  },
};

/** The default position is open floor in the expo hall, in front of its spawn point. */
export function buildItem(kind, overrides) {
  return { id: randomUUID(), kind, x: 0, z: 16, yaw: 0, ...FIELDS_BY_KIND[kind], ...overrides };
}

export function requestSave(user, { id, revision, document }, changes) {
  return user
    .put(`/locations/${id}/draft`)
    .send({ revision, document: { ...document, ...changes } });
}

export function requestPublish(user, { id }, body) {
  return user.post(`/locations/${id}/publish`).send(body);
}

export function requestCoverUpload(user, { id }, bytes) {
  return user.put(`/locations/${id}/draft/cover`).attach('file', bytes, 'cover.jpg');
}

export async function getLocationDraft(user, { id }) {
  return getSuccessBody(await user.get(`/locations/${id}/draft`));
}

/** Saves the draft with `items` added, and returns the saved LocationDraft. */
export async function addItems(user, location, items) {
  const draft = await getLocationDraft(user, location);
  getSuccessBody(await requestSave(user, draft, { items: [...draft.document.items, ...items] }));
  return getLocationDraft(user, location);
}

export async function createLocationDraft(user, { items, ...attributes } = {}) {
  const body = { name: 'Kestrel HQ', templateId: 'expoHall', scope: 'public', ...attributes };
  const draft = getSuccessBody(await user.post('/locations').send(body));
  return items ? addItems(user, draft, items) : draft;
}

/** Returns the Location. `cover` is the bytes of a JPEG. */
export async function createPublishedLocation(user, { cover, ...attributes } = {}) {
  const draft = await createLocationDraft(user, attributes);
  if (cover) getSuccessBody(await requestCoverUpload(user, draft, cover));
  return getSuccessBody(await requestPublish(user, draft));
}
