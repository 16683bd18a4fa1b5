import pg from 'pg';
import { toCamelCase } from './camelCase.js';
import { StartupError } from './startup.js';

const CONNECTION_TIMEOUT_MS = 10_000;

// Counts and byte sizes stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * The first argument of every function in a queries.js file: the pool or a transaction.
 * Column names in the returned rows are camelCase.
 *
 * @typedef {object} Queryable
 * @property {(text: string, values?: unknown[]) => Promise<object[]>} query
 * @property {(text: string, values?: unknown[]) => Promise<object | null>} queryOne
 */

/** @returns {Queryable} */
function createQueryable(client) {
  async function query(text, values) {
    const { fields, rows } = await client.query({ text, values, rowMode: 'array' });
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])));
  }

  async function queryOne(text, values) {
    const [row] = await query(text, values);
    return row ?? null;
  }

  return { query, queryOne };
}

export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', logConnectionError));

  /** Runs `callback(transaction)`. Inside it, query only through `transaction`. */
  async function runTransaction(callback) {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await callback(createQueryable(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return { ...createQueryable(pool), runTransaction, close: () => pool.end() };
}

/** Opens one connection, or throws a `StartupError` that names the address. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}

/** Returns an ILIKE pattern that matches any text containing `search`, or null without a search. */
export function createSearchPattern(search = '') {
  const words = search.trim().replace(/\s+/g, ' ');
  return words === '' ? null : `%${words.replace(/[\\%_]/g, '\\$&')}%`;
}
