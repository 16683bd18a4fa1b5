import { gunzipSync } from 'node:zlib';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** Ignores case. A bytea column prints as hexadecimal, so that encoding of a term matches too. */
function listMatchingTerms(text, terms) {
  const lowerCaseText = text.toLowerCase();
  return terms.filter((term) =>
    [term.toLowerCase(), Buffer.from(term).toString('hex')].some((form) =>
      lowerCaseText.includes(form),
    ),
  );
}

async function readTables(database) {
  const tables = await database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const records = [];
  for (const { name } of tables) {
    const rows = await database.query(`SELECT stored_row::text AS text FROM ${name} stored_row`);
    records.push(...rows.map(({ text }) => ({ source: name, text })));
  }
  return records;
}

async function* listStorageKeys(storage) {
  let paginationToken;
  do {
    const page = await storage.listAll('/', { recursive: true, paginationToken });
    for (const { key } of page.objects) yield key;
    ({ paginationToken } = page);
  } while (paginationToken);
}

/** A file's text includes its storage key. */
function readFiles(storage) {
  return Array.fromAsync(listStorageKeys(storage), async (source) => {
    const bytes = Buffer.from(await storage.getBytes(source));
    const isCompressed = bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
    return { source, text: `${source} ${bytes} ${isCompressed ? gunzipSync(bytes) : ''}` };
  });
}

/**
 * Searches every table of every schema, and every stored file.
 *
 * @returns {Promise<{ source: string, term: string }[]>} `source` is a table name or a storage key.
 */
export async function searchStoredData({ database, storage }, terms) {
  const records = [...(await readTables(database)), ...(await readFiles(storage))];
  return records.flatMap(({ source, text }) =>
    listMatchingTerms(text, terms).map((term) => ({ source, term })),
  );
}

/** Returns the tables that have a foreign key to `users`, or a column for an email address. */
export async function listPersonalTables(database) {
  const rows = await database.query(
    `SELECT 'public.' || conrelid::regclass AS name FROM pg_constraint WHERE confrelid = 'users'::regclass
     UNION
     SELECT 'public.' || tablename FROM information_schema.columns
       JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
     WHERE table_schema = 'public' AND column_name LIKE '%email%'`,
  );
  return rows.map(({ name }) => name);
}
