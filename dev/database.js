import { applyMigrations } from '../server/src/platform/migrations.js';
import { connectClient } from '../server/src/platform/database.js';
import { StartupError } from '../server/src/platform/startup.js';
import { withMaintenanceClient } from '../server/test/support/testDatabase.js';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function createMissingDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${client.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

async function hasTable(client, tableName) {
  const { rows } = await client.query('SELECT to_regclass($1) AS relation', [tableName]);
  return rows[0].relation !== null;
}

/** The `demo_seeds` table marks a database as one that the development server may change. */
async function markDevelopmentDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    if (await hasTable(client, 'demo_seeds')) return;
    if (
      (await hasTable(client, 'users')) &&
      (await client.query('SELECT FROM users LIMIT 1')).rowCount > 0
    ) {
      throw new StartupError(
        `The database ${getDatabaseName(databaseUrl)} has users that are not demo data. Set DATABASE_URL to another database.`,
      );
    }
    await client.query('CREATE TABLE demo_seeds (name text PRIMARY KEY)');
  } finally {
    await client.end();
  }
}

export async function prepareDatabase(databaseUrl) {
  await createMissingDatabase(databaseUrl);
  await markDevelopmentDatabase(databaseUrl);
  await applyMigrations(databaseUrl);
}
