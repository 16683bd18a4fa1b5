import { ApiError } from '../platform/errors.js';

/** The sort key of the last row of a page: strings and numbers, in ORDER BY order. */
function decodeCursor(cursor, keyLength) {
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (sortKey.length === keyLength && sortKey.every((value) => typeof value !== 'object')) {
      return sortKey;
    }
  } catch {
    // Not a JSON array: refused below like any other malformed cursor.
  }
  throw new ApiError('invalid_request', 'cursor must be the nextCursor of a previous page.');
}

/**
 * Loads one page of a keyset-ordered list.
 *
 * @param {{ cursor?: string, limit: number }} query
 * @param {string[]} sortFields The row properties that the query orders by.
 * @param {(page: { after: unknown[], limit: number }) => Promise<object[]>} findRows
 *   `after` has one value for each sort field, all null on the first page.
 * @param {(row: object) => object} [formatRow]
 */
export async function loadPage({ cursor, limit }, sortFields, findRows, formatRow = (row) => row) {
  const after = cursor ? decodeCursor(cursor, sortFields.length) : sortFields.map(() => null);
  const rows = await findRows({ after, limit: limit + 1 });
  const pageRows = rows.slice(0, limit);
  const items = pageRows.map((row) => formatRow(row));
  if (rows.length <= limit) return { items, nextCursor: null };

  const sortKey = sortFields.map((field) => pageRows.at(-1)[field]);
  return { items, nextCursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url') };
}
