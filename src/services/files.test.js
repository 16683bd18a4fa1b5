import { Directory, File, Paths } from 'expo-file-system';
import { MAX_CACHE_SIZE_BYTES, files } from './files.js';

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    randomUUID,
  };
});

const SCENE_URL = 'http://127.0.0.1/scene.glb';

let downloadSpy;

beforeEach(async () => {
  await files.clearCache();
  downloadSpy = jest.spyOn(File, 'downloadFileAsync');
});

afterEach(() => jest.restoreAllMocks());

test('downloads a URL only once', async () => {
  await files.downloadFile(SCENE_URL);
  await files.downloadFile(SCENE_URL);

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test('treats two URLs with one cacheKey as the same file', async () => {
  await files.downloadFile(`${SCENE_URL}?signature=1`, { cacheKey: 'content-1' });
  await files.downloadFile(`${SCENE_URL}?signature=2`, { cacheKey: 'content-1' });

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test('leaves no file after an interrupted download', async () => {
  downloadSpy.mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('The connection was reset');
  });

  await expect(files.downloadFile(SCENE_URL)).rejects.toThrow('The connection was reset');

  expect(new Directory(Paths.cache, 'downloads').list()).toEqual([]);
});

test('deletes the oldest file past MAX_CACHE_SIZE_BYTES', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_CACHE_SIZE_BYTES / 2);
  const localUris = [];
  for (const version of [1, 2, 3]) {
    localUris.push(await files.downloadFile(`${SCENE_URL}?version=${version}`));
  }

  expect(localUris.map((localUri) => new File(localUri).exists)).toEqual([false, true, true]);
});

test('clearCache deletes a downloaded file', async () => {
  const localUri = await files.downloadFile(SCENE_URL);

  await files.clearCache();

  expect(new File(localUri).exists).toBe(false);
});
