import { issueAccessToken } from '../../server/src/auth/accessTokens.js';
import { findUserByEmail } from '../../server/src/users/queries.js';
import {
  createApiClient,
  createOrganisation,
  createUser,
} from '../../server/test/support/testUsers.js';

function createAvatar(bodyPreset, skinTone, hairColor, outfitId, outfitColor) {
  return { bodyPreset, skinTone, hairColor, outfitId, outfitColor };
}

const ORGANISATIONS = [
  { name: 'Kestrel Labs', plan: 'enterprise' },
  { name: 'Harbour Arts', plan: 'plus' },
];

export const TEST_LOGINS = [
  {
    email: 'ana@kestrel.example',
    description: 'enterprise, admin of Kestrel Labs',
    displayName: 'Ana K',
    tier: 'enterprise',
    organisationName: 'Kestrel Labs',
    isOrgAdmin: true,
    avatar: createAvatar('longWaves', 'tone2', 'hair5', 'blazer', 'color1'),
  },
  {
    email: 'tom@kestrel.example',
    description: 'plus, member of Kestrel Labs',
    displayName: 'Tom B',
    tier: 'plus',
    organisationName: 'Kestrel Labs',
    avatar: createAvatar('sidePart', 'tone2', 'hair1', 'suit', 'color1'),
  },
  {
    email: 'joy@harbour.example',
    description: 'plus, admin of Harbour Arts',
    displayName: 'Joy O',
    tier: 'plus',
    organisationName: 'Harbour Arts',
    isOrgAdmin: true,
    avatar: createAvatar('curls', 'tone7', 'hair3', 'knit', 'color2'),
  },
  {
    email: 'sam@visitor.example',
    description: 'free, no organisation',
    displayName: 'Sam P',
    avatar: createAvatar('bob', 'tone4', 'hair2', 'hoodie', 'color1'),
  },
  {
    email: 'operator@rotunda.example',
    description: 'operator',
    displayName: 'Omar D',
    isOperator: true,
    avatar: createAvatar('beard', 'tone5', 'hair6', 'shirt', 'color1'),
  },
];

/** The accounts of the scripted visitors. The first one hosts a session. */
export const VISITORS = [
  {
    displayName: 'Mina R',
    tier: 'plus',
    organisationName: 'Kestrel Labs',
    avatar: createAvatar('hijab', 'tone4', 'hair1', 'blazer', 'color3'),
  },
  { displayName: 'Leo F', avatar: createAvatar('sidePart', 'tone3', 'hair7', 'hoodie', 'color3') },
  {
    displayName: 'Elena V',
    avatar: createAvatar('longWaves', 'tone1', 'hair5', 'dress', 'color2'),
  },
  { displayName: 'Kofi A', avatar: createAvatar('curls', 'tone8', 'hair4', 'knit', 'color1') },
  { displayName: 'Mei L', avatar: createAvatar('bob', 'tone2', 'hair2', 'hoodie', 'color1') },
  { displayName: 'Ravi S', avatar: createAvatar('beard', 'tone6', 'hair6', 'suit', 'color2') },
].map((visitor, index) => ({ ...visitor, email: `visitor${index + 1}@visitor.example` }));

export async function seedAccounts(server) {
  const orgIdsByName = new Map();
  for (const organisation of ORGANISATIONS) {
    orgIdsByName.set(organisation.name, (await createOrganisation(server, organisation)).id);
  }
  for (const account of [...TEST_LOGINS, ...VISITORS]) {
    await createUser(server, { ...account, orgId: orgIdsByName.get(account.organisationName) });
  }
}

/** Returns a seeded user with an API client's methods. */
export async function signInAs(server, email) {
  const user = await findUserByEmail(server.context.database, email);
  return {
    ...user,
    ...createApiClient(server.url, await issueAccessToken(server.context, user.id)),
  };
}
