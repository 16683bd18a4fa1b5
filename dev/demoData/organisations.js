import { createOrganisation, createUser } from '../../server/test/support/testUsers.js';
import { signInAs } from './accounts.js';

export const SSO_ORGANISATION = {
  name: 'Alder College',
  plan: 'enterprise',
  domain: 'alder.example',
  adminEmail: 'lee@alder.example',
};

/** Adds the organisation that has single sign-on, and requests for the admin of Kestrel Labs. */
export async function seedOrganisations(server) {
  const { id: ssoOrgId } = await createOrganisation(server, SSO_ORGANISATION);
  await createUser(server, {
    email: SSO_ORGANISATION.adminEmail,
    displayName: 'Lee W',
    tier: SSO_ORGANISATION.plan,
    orgId: ssoOrgId,
    isOrgAdmin: true,
  });

  const admin = await signInAs(server, 'ana@kestrel.example');
  const newMember = await createUser(server, {
    email: 'priya@kestrel.example',
    displayName: 'Priya N',
    orgId: admin.orgId,
    avatar: { bodyPreset: 'longWaves', skinTone: 'tone5', outfitId: 'knit' },
  });
  const leavingMember = await createUser(server, {
    email: 'marco@kestrel.example',
    displayName: 'Marco T',
    orgId: admin.orgId,
    avatar: { bodyPreset: 'beard', skinTone: 'tone3', outfitId: 'shirt' },
  });
  await newMember.post('/upgrade-requests').expect(201);
  await leavingMember.post('/deletion-requests').expect(201);
  await admin
    .post('/organisation/invitations')
    .send({ emails: 'sam@visitor.example', tier: 'plus' })
    .expect(201);
}
