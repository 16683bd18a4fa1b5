import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import {
  addOrganisationMember,
  createOrganisation,
  setFlag,
  setTier,
} from '../../src/admin/commands.js';
import { configureSso } from '../../src/admin/configureSso.js';
import { runCommand } from '../../src/admin/runCommand.js';
import { findUserByEmail } from '../../src/users/queries.js';
import { startIdentityProvider } from '../support/identityProvider.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { waitUntil } from '../support/waitUntil.js';

const CLI_PATH = path.resolve(import.meta.dirname, '../../src/admin/index.js');

const server = await setUpTestServer();
const { config, database, sweeps } = server.context;
// A sweep also reloads the users of sockets, and would hide a lost notification.
await sweeps.stop();

function runCli(...commandArguments) {
  const options = { env: { ...process.env, DATABASE_URL: config.databaseUrl } };
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI_PATH, ...commandArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function runInProcess(command, options) {
  return runCommand(config, command, options);
}

function waitForResourceChange(connection, resource) {
  return connection.waitForEvent('resources:changed', ({ resources }) =>
    resources.includes(resource),
  );
}

test("create-organisation makes an admin on the plan's tier", async () => {
  await runCli(
    'create-organisation',
    '--name',
    'Kestrel Labs',
    '--plan',
    'Plus',
    '--admin-email',
    ' Ana@Example.com',
  );

  assert.partialDeepStrictEqual(await findUserByEmail(database, 'ana@example.com'), {
    tier: 'plus',
    isOrgAdmin: true,
    organisation: { name: 'Kestrel Labs', plan: 'plus' },
  });
});

test('create-organisation refuses a name that is in use', async () => {
  const { name } = await server.createOrganisation();
  const options = { name: name.toUpperCase(), plan: 'plus', adminEmail: 'ben@example.com' };

  await assert.rejects(runInProcess(createOrganisation, options), /already named/);
});

test('add-member adds a user on the given tier', async () => {
  const { organisation, orgId } = await createStaffedOrganisation(server);
  const user = await server.createUser();

  await runCli(
    'add-member',
    '--organisation',
    organisation.name,
    '--email',
    user.email,
    '--tier',
    'plus',
  );

  assert.partialDeepStrictEqual((await user.get('/me')).body, {
    orgId,
    tier: 'plus',
    isOrgAdmin: false,
  });
});

test('add-member appoints the admin of an organisation that has none', async () => {
  const { id: orgId, name } = await server.createOrganisation();
  const member = await server.createUser({ orgId });

  await runInProcess(addOrganisationMember, {
    organisation: name,
    email: member.email,
    tier: 'plus',
  });

  assert.equal((await member.get('/me')).body.isOrgAdmin, true);
});

test("add-member refuses another organisation's member", async () => {
  const { name } = await server.createOrganisation();
  const { member } = await createStaffedOrganisation(server);
  const options = { organisation: name, email: member.email, tier: 'plus' };

  await assert.rejects(runInProcess(addOrganisationMember, options), /is a member of/);
});

test("set-tier reaches the user's open socket", async () => {
  const user = await server.createUser();
  const connection = await user.connect();

  await runCli('set-tier', '--email', user.email, '--tier', 'enterprise');

  await waitForResourceChange(connection, 'me');
  assert.equal((await user.get('/me')).body.tier, 'enterprise');
});

test("set-tier runs the nodes' userChanged hook", async () => {
  const user = await server.createUser();
  const { socket } = await user.connect();
  const { data } = server.context.io.sockets.sockets.get(socket.id);

  await runInProcess(setTier, { email: user.email, tier: 'plus' });

  await waitUntil(() => data.user.tier === 'plus');
});

test('set-tier says so when the address had no account', async () => {
  const result = await runInProcess(setTier, { email: 'new@example.com', tier: 'plus' });

  assert.equal(result, 'new@example.com (a new account) is on the plus tier.');
});

test('set-tier prints one line and exits with 1 for a tier above the plan', async () => {
  const { member } = await createStaffedOrganisation(server, { name: 'Alder', plan: 'plus' });

  const result = await runCli('set-tier', '--email', member.email, '--tier', 'enterprise');

  assert.deepEqual(result, {
    exitCode: 1,
    stdout: '',
    stderr: "Alder is on the Plus plan, which doesn't include Enterprise.\n",
  });
});

test('set-flag reaches open sockets', async () => {
  const user = await server.createUser();
  const connection = await user.connect();

  await runCli('set-flag', 'apartment', 'on');

  await waitForResourceChange(connection, 'flags');
  assert.equal((await user.get('/flags')).body.apartment, true);
});

test('set-flag lists the flags for an unknown name', async () => {
  await assert.rejects(
    runInProcess(setFlag, { name: 'flat', isEnabled: true }),
    /one of apartment/,
  );
});

test('grant-operator makes an operator', async () => {
  const user = await server.createUser();

  await runCli('grant-operator', '--email', user.email);

  assert.equal((await user.get('/me')).body.isOperator, true);
});

test('configure-sso stores each domain of a typed list', async (testContext) => {
  const { name } = await server.createOrganisation();
  const provider = await startIdentityProvider(server.context, {
    organisationName: name,
    domains: ['old.example'],
  });
  testContext.after(provider.stop);
  const providerArguments = ['--issuer', provider.issuer, '--client-id', 'rotunda', '--allow-http'];

  await runCli(
    'configure-sso',
    '--organisation',
    name,
    ...providerArguments,
    '--domains',
    '@A.example,',
    'b.example',
  );

  const rows = await database.query('SELECT domain FROM sso_domains ORDER BY domain');
  assert.deepEqual(rows, [{ domain: 'a.example' }, { domain: 'b.example' }]);
});

test('configure-sso refuses an http issuer without --allow-http', async () => {
  const { name } = await server.createOrganisation();
  const options = {
    organisation: name,
    issuer: server.url,
    clientId: 'rotunda',
    domains: ['c.example'],
  };

  await assert.rejects(runInProcess(configureSso, options), /must be an https URL/);
});

test('configure-sso refuses an issuer that is not an OpenID provider', async () => {
  const { name } = await server.createOrganisation();
  const options = {
    organisation: name,
    issuer: server.url,
    clientId: 'rotunda',
    domains: ['c.example'],
    allowHttp: true,
  };

  await assert.rejects(runInProcess(configureSso, options), /discovery failed/);
});

test('configure-sso refuses a client secret without SIGNING_SECRET', async () => {
  const { name } = await server.createOrganisation();
  const options = {
    organisation: name,
    issuer: server.url,
    clientId: 'rotunda',
    clientSecret: 'teal42',
    domains: ['c.example'],
  };

  await assert.rejects(
    runCommand({ databaseUrl: config.databaseUrl }, configureSso, options),
    /Set SIGNING_SECRET/,
  );
});
