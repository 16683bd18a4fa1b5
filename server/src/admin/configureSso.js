import { COMMAND_LINE_ACTOR } from '../auditLog/actors.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { notifyManagers } from '../organisations/notifications.js';
import { getTimeAfter } from '../platform/clock.js';
import { encryptSecret } from '../platform/crypto.js';
import { StartupError } from '../platform/startup.js';
import { discoverProvider } from '../sso/oidcClient.js';
import {
  deleteProvider,
  insertDomain,
  insertProvider,
  limitDomainTokenExpiry,
} from '../sso/queries.js';
import { CALLBACK_PATH, SSO_TOKEN_LIFETIME_MS } from '../sso/service.js';
import { getOrganisationByName } from './commands.js';

const actor = COMMAND_LINE_ACTOR;

/** Returns the issuer as the provider spells it. A wrong one would lock its domains out. */
async function verifyIssuer({ issuer, clientId, allowHttp }) {
  const protocol = URL.parse(issuer)?.protocol;
  if (protocol !== 'https:' && !(allowHttp && protocol === 'http:')) {
    throw new StartupError(`--issuer must be an https URL, received "${issuer}".`);
  }
  try {
    const configuration = await discoverProvider({ issuer, clientId });
    return configuration.serverMetadata().issuer;
  } catch (error) {
    throw new StartupError(
      `OpenID Connect discovery failed for --issuer ${issuer} (${error.cause?.code ?? error.message}).`,
    );
  }
}

function encryptClientSecret(config, clientSecret) {
  if (!clientSecret) return null;
  if (!config.signingSecret) {
    throw new StartupError(
      "Set SIGNING_SECRET to the nodes' value. It encrypts the client secret.",
    );
  }
  return encryptSecret(config, clientSecret);
}

async function enableSso({ clock, config, database }, organisation, options) {
  const { clientId, clientSecret, domains } = options;
  if (!options.issuer || !clientId || !domains) {
    throw new StartupError('--issuer, --client-id and --domains are required without --disable.');
  }
  const encryptedClientSecret = encryptClientSecret(config, clientSecret);
  const issuer = await verifyIssuer(options);
  const orgId = organisation.id;
  await database.runTransaction(async (transaction) => {
    await deleteProvider(transaction, orgId);
    await insertProvider(transaction, { orgId, issuer, clientId, encryptedClientSecret });
    for (const domain of domains) {
      if (!(await insertDomain(transaction, orgId, domain))) {
        throw new StartupError(`The domain ${domain} belongs to another organisation.`);
      }
    }
    await limitDomainTokenExpiry(transaction, domains, getTimeAfter(clock, SSO_TOKEN_LIFETIME_MS));
    await insertAuditEntry(transaction, {
      orgId,
      action: 'ssoEnabled',
      actor,
      details: { domains },
    });
  });
  return `Addresses at ${domains.join(', ')} sign in through ${issuer}. Its redirect URI must be PUBLIC_URL${CALLBACK_PATH}.`;
}

async function disableSso({ database }, organisation) {
  await database.runTransaction(async (transaction) => {
    await deleteProvider(transaction, organisation.id);
    await insertAuditEntry(transaction, { orgId: organisation.id, action: 'ssoDisabled', actor });
  });
  return `Members of ${organisation.name} sign in with email codes.`;
}

export async function configureSso(context, options) {
  const organisation = await getOrganisationByName(context.database, options.organisation);
  const result = options.disable
    ? await disableSso(context, organisation)
    : await enableSso(context, organisation, options);
  await notifyManagers(context, organisation.id);
  return result;
}
