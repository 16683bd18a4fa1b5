import { open } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';

/**
 * Frees a written chunk at once. The garbage collector lets about 64 MB of them accumulate first.
 * A chunk that is part of a larger buffer shares it with data that can still be in use.
 */
function freeChunk(chunk) {
  if (chunk.byteLength === chunk.buffer.byteLength) chunk.buffer.transfer(0);
}

async function writeStreamToFile(stream, filePath) {
  const fileHandle = await open(filePath, 'w');
  const write = callbackify(async (chunk, _encoding) => {
    await fileHandle.appendFile(chunk);
    freeChunk(chunk);
  });
  try {
    await pipeline(stream, new Writable({ write }));
  } finally {
    await fileHandle.close();
  }
}

/** Returns a multer storage engine that writes one file to `filePath`. The caller deletes it. */
export function createStorageEngine(filePath) {
  return {
    _handleFile: callbackify(async (_request, file) => {
      await writeStreamToFile(file.stream, filePath);
      return { path: filePath };
    }),
    _removeFile: (_request, _file, callback) => callback(null),
  };
}
