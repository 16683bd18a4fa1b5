import { systemClock } from '../platform/clock.js';
import { connectClient, createDatabase } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { createHooks } from '../platform/hooks.js';
import { createLogger } from '../platform/logger.js';
import { StartupError } from '../platform/startup.js';
import { createChangeNotifier } from '../realtime/changeNotifier.js';
import { createClusterEmitter } from './clusterEmitter.js';

/** The SQLSTATE codes of an undefined table, column and function. */
const MISSING_SCHEMA_CODES = ['42P01', '42703', '42883'];

function convertError(error) {
  if (error instanceof ApiError) return new StartupError(error.message);
  if (MISSING_SCHEMA_CODES.includes(error.code)) {
    return new StartupError('The database schema is out of date. Run `npm run migrate`.');
  }
  return error;
}

/**
 * Runs `command(context, options)` with the part of a context that needs only the database, then
 * sends its notifications to the running nodes. Returns the command's result.
 */
export async function runCommand(config, command, options) {
  const { databaseUrl } = config;
  await (await connectClient(databaseUrl)).end();
  const logger = createLogger({ logLevel: 'error' });
  const database = createDatabase({ databaseUrl, databasePoolSize: 1 }, logger);
  const emitter = createClusterEmitter(database);
  const changes = createChangeNotifier(emitter);
  const hooks = createHooks(emitter, logger);
  try {
    const result = await command({ changes, clock: systemClock, config, database, hooks }, options);
    changes.flush();
    await emitter.publishMessages();
    return result;
  } catch (error) {
    throw convertError(error);
  } finally {
    await database.close();
  }
}
