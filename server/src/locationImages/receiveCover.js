import { promisify } from 'node:util';
import { fileTypeFromBuffer } from 'file-type';
import multer from 'multer';
import { MEGABYTE } from '#protocol/content.js';
import { ApiError } from '../platform/errors.js';

const MAX_COVER_MEGABYTES = 5;

const parseForm = promisify(
  multer({ limits: { fileSize: MAX_COVER_MEGABYTES * MEGABYTE, files: 1, fields: 0 } }).single(
    'file',
  ),
);

function createInvalidFormError() {
  return new ApiError('invalid_request', 'The multipart field "file" must hold one JPEG.');
}

/** Returns the bytes of the JPEG in the request's multipart field `file`. */
export async function receiveCover(request, response) {
  try {
    await parseForm(request, response);
  } catch (error) {
    if (error.code !== 'LIMIT_FILE_SIZE') throw createInvalidFormError();
    throw new ApiError('file_too_large', `A cover can be at most ${MAX_COVER_MEGABYTES} MB.`);
  }
  const fileType = request.file && (await fileTypeFromBuffer(request.file.buffer));
  if (fileType?.mime !== 'image/jpeg') throw createInvalidFormError();
  return request.file.buffer;
}
