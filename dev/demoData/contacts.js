import { insertConsent } from '../../server/src/contacts/queries.js';
import { getSuccessBody } from '../../server/test/support/testSessions.js';
import { VISITORS, signInAs } from './accounts.js';

const VISITOR_JOB_TITLES = ['Design director', 'Product manager', 'Lecturer', 'Event producer'];

async function saveCard(server, email, fields) {
  const user = await signInAs(server, email);
  getSuccessBody(await user.put('/me/card').send(fields));
  return user;
}

/** Gives the accounts cards. Ana has one contact and one request. */
export async function seedContacts(server) {
  const { database } = server.context;
  const ana = await saveCard(server, 'ana@kestrel.example', { jobTitle: 'Learning lead' });
  const joy = await saveCard(server, 'joy@harbour.example', {
    jobTitle: 'Programme director',
    phone: '+44 20 7946 0123',
    website: 'harbour.example',
  });
  const sam = await saveCard(server, 'sam@visitor.example', {
    jobTitle: 'Lab technician',
    company: 'Alder College',
  });
  for (const [index, { email }] of VISITORS.entries()) {
    await saveCard(server, email, {
      jobTitle: VISITOR_JOB_TITLES[index % VISITOR_JOB_TITLES.length],
    });
  }

  await insertConsent(database, ana.id, joy.id);
  await insertConsent(database, joy.id, ana.id);
  await insertConsent(database, sam.id, ana.id);
}
