import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectClient } from '../../src/platform/database.js';
import { createTestDatabase } from '../support/testDatabase.js';

const database = await createTestDatabase();
const client = await connectClient(database.url);
after(async () => {
  await client.end();
  await database.drop();
});

test('indexes each foreign key that has ON DELETE CASCADE or SET NULL', async () => {
  const { rows: unindexedKeys } = await client.query(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND confdeltype IN ('c', 'n')
       AND NOT EXISTS (
         SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`,
  );

  assert.deepEqual(unindexedKeys, []);
});
