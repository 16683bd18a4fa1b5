import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import Provider from 'oidc-provider';
import { configureSso } from '../../src/admin/configureSso.js';
import { CALLBACK_PATH } from '../../src/sso/service.js';
import { LOOPBACK_ADDRESS } from './ports.js';

const CLIENT_ID = 'rotunda';
const LIFETIME_SECONDS = 600;
const MODEL_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

function renderLoginPage(email) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test identity provider</title>
<style>
  form { display: grid; gap: 16px; padding: 16px; font: 16px system-ui, sans-serif; }
  input, button { padding: 12px; font: inherit; }
</style>
<form method="post">
  <h1>Test identity provider</h1>
  <input name="email" aria-label="Work email" value="${escapeHtml(email)}">
  <label><input name="isVerified" type="checkbox" checked> The address is verified</label>
  <button>Allow</button>
  <button name="isDenied">Deny</button>
</form>
</html>`;
}

function createProvider(issuer, client) {
  const claimsBySubject = new Map();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [client],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(MODEL_NAMES.map((name) => [name, LIFETIME_SECONDS])),
    findAccount: (_context, subject) => ({
      accountId: subject,
      claims: () => claimsBySubject.get(subject),
    }),
    // Ignoring earlier grants shows the login page at every sign-in.
    loadExistingGrant: ({ oidc }) =>
      oidc.result?.consent && provider.Grant.find(oidc.result.consent.grantId),
  });

  async function createInteractionResult(form) {
    if (form.has('isDenied')) return { error: 'access_denied' };
    const email = form.get('email');
    const subject = form.get('subject') ?? email;
    claimsBySubject.set(subject, { sub: subject, email, email_verified: form.has('isVerified') });
    const grant = new provider.Grant({ accountId: subject, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    return { login: { accountId: subject }, consent: { grantId: await grant.save() } };
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (context.method === 'POST') {
      const result = await createInteractionResult(
        new URLSearchParams(await readText(context.req)),
      );
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      const { params } = await provider.interactionDetails(context.req, context.res);
      context.body = renderLoginPage(params.login_hint ?? '');
    }
  });
  return provider;
}

/**
 * Starts an OpenID provider that signs in any address without a password, and makes it the identity
 * provider of the organisation named `organisationName`.
 *
 * @param {import('../../src/createServer.js').Context} context
 * @param {{ organisationName: string, domains: string[], host?: string, port?: number }} options
 */
export async function startIdentityProvider(
  context,
  { organisationName, domains, host = LOOPBACK_ADDRESS, port = 0 },
) {
  const httpServer = http.createServer();
  await once(httpServer.listen(port, host), 'listening');
  const issuer = `http://${host}:${httpServer.address().port}`;
  const clientSecret = randomUUID();
  const provider = createProvider(issuer, {
    client_id: CLIENT_ID,
    client_secret: clientSecret,
    redirect_uris: [context.config.publicUrl + CALLBACK_PATH],
  });
  httpServer.on('request', provider.callback());

  await configureSso(context, {
    organisation: organisationName,
    issuer,
    clientId: CLIENT_ID,
    clientSecret,
    domains,
    allowHttp: true,
  });

  async function stop() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  return { issuer, stop };
}
