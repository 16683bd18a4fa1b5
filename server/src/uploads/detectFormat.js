import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../platform/errors.js';

const CONTENT_TYPE_BY_FORMAT = {
  glb: 'model',
  gltf: 'model',
  jpg: 'image',
  png: 'image',
  apng: 'image',
  webp: 'image',
  heic: 'image',
  mp4: 'video',
  m4v: 'video',
  mov: 'video',
  webm: 'video',
  pdf: 'slides',
};
const SUPPORTED_FORMATS_ADVICE =
  'Choose a GLB or glTF model, a JPEG, PNG, WebP or HEIC image, an MP4, MOV or WebM video, or slides as a PDF.';
const JSON_PREFIX_BYTES = 256;

/** A .gltf file is JSON, which has no signature. The converter checks the rest. */
async function startsWithJsonObject(filePath) {
  return /^\s*\{\s*"/.test(await text(createReadStream(filePath, { end: JSON_PREFIX_BYTES })));
}

/** Returns `{ format, type }` from the file's bytes, or throws `invalid_request`. */
export async function detectFormat(filePath) {
  const format = (await startsWithJsonObject(filePath))
    ? 'gltf'
    : (await fileTypeFromFile(filePath))?.ext;
  const type = CONTENT_TYPE_BY_FORMAT[format];
  if (type) return { format, type };

  const cause = format
    ? `${format.toUpperCase()} files aren't supported.`
    : "That type of file isn't supported.";
  throw new ApiError('invalid_request', `${cause} ${SUPPORTED_FORMATS_ADVICE}`);
}
