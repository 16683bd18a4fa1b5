import { randomUUID } from 'node:crypto';
import { configureSso } from '../../src/admin/configureSso.js';
import { startIdentityProvider } from '../support/identityProvider.js';

const DEFAULT_DOMAIN = 'kestrel.example';

export function createEmail() {
  return `${randomUUID()}@${DEFAULT_DOMAIN}`;
}

/** Creates an organisation with a running identity provider, which the caller stops. */
export async function createSsoOrganisation(server, domain = DEFAULT_DOMAIN) {
  const organisation = await server.createOrganisation();
  const provider = await startIdentityProvider(server.context, {
    organisationName: organisation.name,
    domains: [domain],
  });
  return { ...organisation, provider };
}

/** Gives `domain` to a new organisation that shares `provider`, and returns the organisation. */
export async function claimDomain(server, provider, domain, options) {
  const organisation = await server.createOrganisation();
  await configureSso(server.context, {
    organisation: organisation.name,
    issuer: provider.issuer,
    clientId: 'other',
    domains: [domain],
    allowHttp: true,
    ...options,
  });
  return organisation;
}
