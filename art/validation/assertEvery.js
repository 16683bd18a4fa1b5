import assert from 'node:assert/strict';

/** Asserts that `predicate` holds for all `items`, and reports those for which it does not. */
export function assertEvery(items, predicate) {
  assert.deepEqual(
    items.filter((item) => !predicate(item)),
    [],
  );
}
