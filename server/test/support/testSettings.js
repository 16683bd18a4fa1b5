import { LOOPBACK_ADDRESS, findFreePort } from './ports.js';

/** With the `S3_` variables set, test servers use that store instead of their directory. */
const S3_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('S3_')),
);

/** Returns the environment variables of a server on a free loopback port. */
export async function createTestSettings({ databaseUrl, storageDirectory }) {
  const port = await findFreePort();
  return {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_ADDRESS,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}:${port}`,
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${await findFreePort()}`,
    MAIL_FROM: 'Rotunda <rotunda@example.com>',
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    STORAGE_DIRECTORY: storageDirectory,
    VOICE_PORT: String(await findFreePort()),
    VOICE_ANNOUNCED_ADDRESS: LOOPBACK_ADDRESS,
    CORS_ORIGINS: '*',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    VALIDATE_RESPONSES: 'true',
    ...S3_SETTINGS,
  };
}
