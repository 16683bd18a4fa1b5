import { loadDatabaseUrl } from './config.js';
import { applyMigrations } from './platform/migrations.js';
import { runEntryPoint } from './platform/startup.js';

await runEntryPoint(async () => {
  const names = await applyMigrations(loadDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
});
