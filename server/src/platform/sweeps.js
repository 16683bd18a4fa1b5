import { Mutex } from 'async-mutex';

/**
 * A sweep applies the deadlines stored in rows. Every node runs every sweep, so each one must be
 * safe to run concurrently.
 */
export function createSweeps(logger) {
  const sweeps = [];
  const timers = [];

  function add(name, intervalMs, callback) {
    sweeps.push({ name, intervalMs, callback, mutex: new Mutex() });
  }

  async function runScheduledSweep({ name, callback, mutex }) {
    if (mutex.isLocked()) return;
    try {
      await mutex.runExclusive(callback);
    } catch (error) {
      logger.error({ err: error, sweep: name }, 'Sweep failed');
    }
  }

  /** Runs every sweep once, in registration order. */
  async function runAll() {
    for (const { callback, mutex } of sweeps) await mutex.runExclusive(callback);
  }

  function start() {
    for (const sweep of sweeps) {
      timers.push(setInterval(runScheduledSweep, sweep.intervalMs, sweep));
    }
  }

  async function stop() {
    for (const timer of timers) clearInterval(timer);
    await Promise.all(sweeps.map(({ mutex }) => mutex.waitForUnlock()));
  }

  return { add, runAll, start, stop };
}
