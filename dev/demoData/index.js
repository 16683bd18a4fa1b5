import { seedAccounts } from './accounts.js';
import { seedContacts } from './contacts.js';
import { seedContent } from './content.js';
import { refreshEvents } from './events.js';
import { seedLocations } from './locations.js';
import { seedOrganisations } from './organisations.js';

/** Each function takes `{ context, url }` and runs once for a database, in this order. */
const SEED_FUNCTIONS = [
  // Later seeds sign in as these accounts.
  seedAccounts,
  seedContacts,
  seedContent,
  seedOrganisations,
  seedLocations,
];

export async function seedDemoData(server) {
  const { database } = server.context;
  for (const seedFunction of SEED_FUNCTIONS) {
    const { name } = seedFunction;
    if (await database.queryOne('SELECT name FROM demo_seeds WHERE name = $1', [name])) continue;
    await seedFunction(server);
    await database.query('INSERT INTO demo_seeds (name) VALUES ($1)', [name]);
  }
  await refreshEvents(server);
}
