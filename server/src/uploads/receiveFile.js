import path from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { FILE_TOO_LARGE_MESSAGE, MAX_UPLOAD_BYTES } from '#protocol/content.js';
import { ApiError } from '../platform/errors.js';
import { createStorageEngine } from './storageEngine.js';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 8, fieldSize: 1024 };

/** Returns a lower bound from `Content-Length`, so that a refusal need not wait for the body. */
export function getMinimumFileSize(request) {
  return Math.max(0, Number(request.get('Content-Length') ?? 0) - MAX_MULTIPART_OVERHEAD_BYTES);
}

/** Streams the multipart field `file` into `directory` and returns the file's path. */
export async function receiveFile(request, response, directory) {
  const parseBody = multer({
    storage: createStorageEngine(path.join(directory, 'upload')),
    limits: MULTIPART_LIMITS,
  }).single('file');
  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('file_too_large', FILE_TOO_LARGE_MESSAGE);
    }
    const isFileSystemError = Boolean(error.syscall);
    if (isFileSystemError) throw error;
    throw new ApiError(
      'invalid_request',
      `The body must be a complete multipart form with one field named file (${error.message}).`,
    );
  }
  if (!request.file) {
    throw new ApiError('invalid_request', 'The multipart field named file is missing.');
  }
  return request.file.path;
}
