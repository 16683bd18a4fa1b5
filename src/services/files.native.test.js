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
const EXTRACTED_TEXTURE_NAME = '0b9f6c1e-3d52-4a7b-8c41-5e2f7a9d6b30.jpeg';

let downloadSpy;

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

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

test('counts a texture extracted from a GLB towards MAX_CACHE_SIZE_BYTES', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_CACHE_SIZE_BYTES);
  const texture = createCacheFile(EXTRACTED_TEXTURE_NAME);

  await files.downloadFile(SCENE_URL);

  expect(texture.exists).toBe(false);
});

test('clearCache deletes a texture extracted from a GLB', async () => {
  const texture = createCacheFile(EXTRACTED_TEXTURE_NAME);

  await files.clearCache();

  expect(texture.exists).toBe(false);
});

test('clearCache keeps the copy of a bundled asset', async () => {
  const asset = createCacheFile('ExponentAsset-5d41402abc4b2a76b9719d911017c592.png');

  await files.clearCache();

  expect(asset.exists).toBe(true);
});
