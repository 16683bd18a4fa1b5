import os from 'node:os';
import path from 'node:path';
import { LOOPBACK_ADDRESS } from '../server/test/support/ports.js';
import { getDatabaseUrl } from '../server/test/support/testDatabase.js';

const ALL_INTERFACES = '0.0.0.0';

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the server's settings. Any environment variable overrides its default. */
export function getDevelopmentSettings({ isPreview }) {
  const { HOST = isPreview ? LOOPBACK_ADDRESS : ALL_INTERFACES, PORT = '3000' } = process.env;
  const reachableAddress = HOST === ALL_INTERFACES ? (findLanAddress() ?? LOOPBACK_ADDRESS) : HOST;
  return {
    HOST,
    PORT,
    PUBLIC_URL: `http://${reachableAddress}:${PORT}`,
    // The terminal mailer replaces SMTP.
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}`,
    MAIL_FROM: 'Rotunda <rotunda@example.com>',
    SIGNING_SECRET: 'development-signing-secret-not-for-production',
    STORAGE_DIRECTORY: path.join(import.meta.dirname, 'storage'),
    VOICE_ANNOUNCED_ADDRESS: reachableAddress,
    // Where single sign-on returns to in Expo Go and in the preview, on Expo's default port.
    SSO_REDIRECT_URLS: `exp://${reachableAddress}:8081/--/sso http://localhost:8081/sso`,
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    VALIDATE_RESPONSES: 'true',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  };
}

/** Returns the URL at which this process reaches its own server. */
export function getLocalUrl({ host, port }) {
  return `http://${host === ALL_INTERFACES ? LOOPBACK_ADDRESS : host}:${port}`;
}
