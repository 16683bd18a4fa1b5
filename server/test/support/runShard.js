import { globSync } from 'node:fs';
import { describe, test } from 'node:test';

const TEST_DIRECTORY_URL = new URL('..', import.meta.url);

/** The number of files in test/shards/. */
const SHARD_COUNT = 3;

/**
 * Runs every third test file in this process, one after another. A process for each file would
 * spend most of its time loading the server and compiling the OpenAPI schemas.
 */
export async function runShard(shardIndex) {
  const filePaths = globSync('**/*.test.js', { cwd: TEST_DIRECTORY_URL })
    .sort()
    .filter((_filePath, fileIndex) => fileIndex % SHARD_COUNT === shardIndex);

  for (const filePath of filePaths) {
    // The suite scopes the file's hooks. The enclosing test ends when that suite has run.
    await test(filePath, () =>
      describe('tests', () => import(new URL(filePath, TEST_DIRECTORY_URL))),
    );
  }
}
