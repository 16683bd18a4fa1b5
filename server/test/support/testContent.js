import supertest from 'supertest';
import { waitUntil } from './waitUntil.js';

export async function createDraft(user, attributes) {
  const response = await user
    .post('/content')
    .send({ title: 'Stage plan', type: 'image', ...attributes })
    .expect(201);
  return response.body;
}

/** @param {Buffer} bytes */
export function sendFile(user, draft, bytes, fileName = 'upload') {
  return user.put(`/uploads/${draft.storageKey}`).attach('file', bytes, fileName);
}

export function waitForConversion(user, { id }) {
  return waitUntil(async () => {
    const { body: item } = await user.get(`/content/${id}`).expect(200);
    return item.state !== 'processing' && item;
  });
}

/** Uploads `bytes` through the API and returns the ready or failed ContentItem. */
export async function uploadContent(user, bytes, attributes) {
  const draft = await createDraft(user, attributes);
  await sendFile(user, draft, bytes).expect(200);
  return waitForConversion(user, draft);
}

/** Requests a signed URL without a bearer token. The response's `body` is a Buffer. */
export function requestFile(url) {
  const { origin, pathname, search } = new URL(url);
  return supertest(origin)
    .get(pathname + search)
    .responseType('blob');
}
