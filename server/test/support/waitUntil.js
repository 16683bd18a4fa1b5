import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = TIMEOUT_MS } = {}) {
  const deadline = performance.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw new Error(`getValue returned no truthy value within ${timeoutMs} ms: ${getValue}`);
}
