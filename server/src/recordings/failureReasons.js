import { FFMPEG_ENOSPC_EXIT_CODE } from '../conversion/ffmpeg.js';

/** The codes of a full file system, and the error name of a full MinIO server. */
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', FFMPEG_ENOSPC_EXIT_CODE, 'XMinioStorageFull'];

export const FAILURE_REASONS = {
  storageFull:
    'The server ran out of storage space. Ask whoever runs it to free some, then try again.',
  serverError: 'Something went wrong on our side while saving this recording. Try again.',
  empty: 'This recording stopped before any of it was saved.',
};

export function isStorageFullError(error) {
  if (!error) return false;
  return STORAGE_FULL_CODES.includes(error.code ?? error.name) || isStorageFullError(error.cause);
}

export function getFailureReason(error) {
  return isStorageFullError(error) ? FAILURE_REASONS.storageFull : FAILURE_REASONS.serverError;
}
