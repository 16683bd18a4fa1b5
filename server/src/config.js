import { z } from 'zod';
import { toCamelCase } from './platform/camelCase.js';
import { StartupError } from './platform/startup.js';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
/** Socket.IO would read the path of a node's URL as a namespace. */
const originSchema = httpUrlSchema.refine(
  (url) => new URL(url).pathname === '/',
  'must have no path',
);
const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses, subnets or loopback',
);

/** Environment variables. The config object has the same names in camelCase. */
const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: originSchema,
  NODE_URL: originSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGNING_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_BUCKET: z.string().default('rotunda'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  VOICE_PORT: portSchema.default(40_000),
  VOICE_ANNOUNCED_ADDRESS: z.string().optional(),
  VOICE_PROCESS_COUNT: z.coerce.number().int().min(1).max(64).default(1),
  TURN_URLS: listSchema,
  TURN_SECRET: z.string().optional(),
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  STREAM_TRUSTED_HOSTS: listSchema,
  SSO_REDIRECT_URLS: listSchema,
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  VALIDATE_RESPONSES: z.stringbool().default(false),
});

function parseSettings(schema, environment) {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data, error } = schema.safeParse(settings);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      name in settings ? `${name} is invalid (${message})` : `${name} is not set`,
    );
    throw new StartupError(`${problems.join('; ')}. See "Settings" in server/README.md.`);
  }
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [toCamelCase(name), value]),
  );
}

/** The settings of a group work only together. */
const SETTING_GROUPS = [
  ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['AI_BASE_URL', 'AI_MODEL'],
  ['TURN_URLS', 'TURN_SECRET'],
];

function assertSettingsComplete(environment) {
  for (const names of SETTING_GROUPS) {
    const missingNames = names.filter((name) => !environment[name]);
    if (missingNames.length > 0 && missingNames.length < names.length) {
      throw new StartupError(
        `${missingNames[0]} is not set. Set all or none of ${names.join(', ')}.`,
      );
    }
  }
  if (!environment.STORAGE_DIRECTORY && !environment.S3_ENDPOINT) {
    throw new StartupError('Set STORAGE_DIRECTORY, or S3_ENDPOINT for an S3-compatible store.');
  }
}

export function loadConfig(environment) {
  const config = parseSettings(settingsSchema, environment);
  assertSettingsComplete(environment);
  return { ...config, nodeUrl: config.nodeUrl ?? config.publicUrl };
}

/** For the commands that need only the database. */
export function loadDatabaseUrl(environment) {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).databaseUrl;
}

/** For the operator CLI, which needs `SIGNING_SECRET` only to store a client secret. */
export function loadAdminConfig(environment) {
  const schema = settingsSchema
    .pick({ DATABASE_URL: true, SIGNING_SECRET: true })
    .partial({ SIGNING_SECRET: true });
  return parseSettings(schema, environment);
}
