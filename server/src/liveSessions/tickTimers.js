import { POSITION_TICK_MS } from '#protocol/limits.js';
import { runTick } from './positions.js';

/** Multiples of the golden ratio spread any number of sessions evenly over the tick interval. */
const PHASE_STEP_MS = (POSITION_TICK_MS * (Math.sqrt(5) - 1)) / 2;

/**
 * Gives each live session a timer with its own phase. One timer for all sessions would delay every
 * incoming event until the whole node had broadcast.
 */
export function registerTickTimers({ hooks, liveSessions, logger }) {
  let phaseMs = 0;

  function scheduleTick(liveSession, previousTickTime) {
    const now = performance.now();
    const skippedTickCount = Math.max(0, Math.floor((now - previousTickTime) / POSITION_TICK_MS));
    const tickTime = previousTickTime + (skippedTickCount + 1) * POSITION_TICK_MS;
    setTimeout(handleTimeout, Math.round(tickTime - now), liveSession, tickTime).unref();
  }

  function handleTimeout(liveSession, tickTime) {
    const isReleased = liveSessions.get(liveSession.id) !== liveSession;
    if (isReleased) return;
    try {
      runTick(liveSession);
    } catch (error) {
      logger.error({ err: error, sessionId: liveSession.id }, 'Tick failed');
    }
    scheduleTick(liveSession, tickTime);
  }

  hooks.add('liveSessionLoaded', ({ liveSession }) => {
    phaseMs = (phaseMs + PHASE_STEP_MS) % POSITION_TICK_MS;
    scheduleTick(liveSession, phaseMs);
  });
}
