import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { loadConfig } from '../server/src/config.js';
import { createServer } from '../server/src/createServer.js';
import { runEntryPoint, waitForStopSignal } from '../server/src/platform/startup.js';
import { LOOPBACK_ADDRESS } from '../server/test/support/ports.js';
import { prepareDatabase } from './database.js';
import { TEST_LOGINS } from './demoData/accounts.js';
import { seedDemoData } from './demoData/index.js';
import { SSO_ORGANISATION } from './demoData/organisations.js';
import { startDemoIdentityProvider } from './demoIdentityProvider.js';
import { createScriptedReplyProvider } from './scriptedReplyProvider.js';
import { startScriptedVisitors } from './scriptedVisitors.js';
import { getDevelopmentSettings, getLocalUrl } from './settings.js';
import { terminalMailer } from './terminalMailer.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const isPreview = process.argv.includes('--preview');
const extraExpoArguments = process.argv.slice(2).filter((argument) => argument !== '--preview');

function startExpo(config) {
  const expoArguments = [
    ...(config.host === LOOPBACK_ADDRESS ? ['--localhost'] : []),
    ...extraExpoArguments,
    // The project directory must be the last argument.
    ...(isPreview ? ['--web', 'dev/preview'] : []),
  ];
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...expoArguments], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: config.publicUrl, ...process.env },
  });
}

function printSummary(config) {
  console.log(`\nThe Rotunda server is at ${config.publicUrl}.`);
  console.log('Sign in with any address, or with one of these. The code prints here.');
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(28)}${description}`);
  }
  const { adminEmail, domain, name } = SSO_ORGANISATION;
  console.log(
    `Addresses at ${domain} use single sign-on. The admin of ${name} is ${adminEmail}.\n`,
  );
}

await runEntryPoint(async () => {
  const config = loadConfig(getDevelopmentSettings({ isPreview }));
  await prepareDatabase(config.databaseUrl);

  const replyProvider = createScriptedReplyProvider(config);
  const server = createServer({ config, mailer: terminalMailer, replyProvider });
  await server.start();
  const localServer = { context: server.context, url: getLocalUrl(config) };
  await seedDemoData(localServer);
  await startDemoIdentityProvider(server.context, { isPreview });
  await startScriptedVisitors(localServer).catch((error) => {
    console.warn(`The scripted visitors could not join: ${error.message}`);
  });
  printSummary(config);

  const expo = startExpo(config);
  await Promise.race([once(expo, 'exit'), waitForStopSignal()]);
  expo.kill();
  await server.stop();
  process.exit(expo.exitCode ?? 0);
});
