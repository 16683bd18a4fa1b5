import { FFMPEG_ENOSPC_EXIT_CODE } from './ffmpeg.js';

/** A problem with the uploaded file. The uploader reads `message`, and a retry cannot succeed. */
export class ConversionError extends Error {}

/** @param {string} noun What the user calls the file, for example "video". */
export function createDamagedFileError(noun, cause) {
  return new ConversionError(
    `This ${noun} is damaged or incomplete. Export it again and upload the new file.`,
    { cause },
  );
}

/** Runs `decode`, and reports a decoder's own error as a damaged file. */
export async function runDecoder(noun, decode) {
  try {
    return await decode();
  } catch (error) {
    const isSystemError = Boolean(error.syscall) || error.code === FFMPEG_ENOSPC_EXIT_CODE;
    throw error instanceof ConversionError || isSystemError
      ? error
      : createDamagedFileError(noun, error);
  }
}
