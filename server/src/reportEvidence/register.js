import { DAY_MS, MINUTE_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../platform/clock.js';
import { deleteExpiredEvidence, insertAiReply, upsertVisit } from './queries.js';

const EVIDENCE_RETENTION_MS = DAY_MS;

/** Records the reportable facts that no other feature stores. */
export function registerReportEvidence({ clock, database, hooks, sweeps }) {
  function createVisit({ liveSession, state }) {
    return {
      sessionId: liveSession.id,
      userId: state.userId,
      expiresAt: getTimeAfter(clock, EVIDENCE_RETENTION_MS),
    };
  }

  hooks.add('participantJoined', ({ participant }) =>
    upsertVisit(database, createVisit(participant)),
  );
  hooks.add('aiReplySending', ({ participant, ...reply }) =>
    insertAiReply(database, { ...createVisit(participant), ...reply }),
  );
  sweeps.add('reportEvidence', MINUTE_MS, () => deleteExpiredEvidence(database, clock.now()));
}
