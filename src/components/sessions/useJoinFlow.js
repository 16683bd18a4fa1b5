import { useState } from 'react';
import { useConfirmWalkIn } from '../events/useConfirmWalkIn.js';
import { useToast } from '../ui/useToast.js';
import { useJoinSession } from '../world/useJoinSession.js';
import { getSessionJoinPath } from './api.js';
import { PasswordSheet } from './PasswordSheet.js';
import { SessionFullSheet } from './SessionFullSheet.js';

const SHEET_ERROR_CODES = ['wrong_password', 'session_full'];

/**
 * `startJoin(session)` enters a session, or shows why it cannot in `sheets`, which the caller
 * renders. The first request has no password, so the server decides who needs one.
 *
 * @param {{ inviteToken?: string, replace?: boolean }} [options] `replace` is that of `useJoinSession`.
 */
export function useJoinFlow({ inviteToken, replace } = {}) {
  const { joinSession, joiningPath } = useJoinSession();
  const { showError } = useToast();
  const confirmWalkIn = useConfirmWalkIn();
  const [refusedSession, setRefusedSession] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  const isJoining = (session) => joiningPath === getSessionJoinPath(session.id);
  const closeSheet = () => setErrorCode(null);

  async function requestJoin(session, password) {
    await joinSession(getSessionJoinPath(session.id), { password, inviteToken }, { replace });
    closeSheet();
  }

  async function joinOrShowRefusal(session) {
    try {
      await requestJoin(session);
    } catch (error) {
      setRefusedSession(session);
      setErrorCode(error.code);
      if (!SHEET_ERROR_CODES.includes(error.code)) showError(error);
    }
  }

  async function startJoin(session) {
    if (session.kind !== 'event' || (await confirmWalkIn(session))) {
      await joinOrShowRefusal(session);
    }
  }

  const sheets = refusedSession && (
    <>
      <PasswordSheet
        visible={errorCode === 'wrong_password'}
        session={refusedSession}
        onJoin={(password) => requestJoin(refusedSession, password)}
        onClose={closeSheet}
      />
      <SessionFullSheet
        visible={errorCode === 'session_full'}
        session={refusedSession}
        isRetrying={isJoining(refusedSession)}
        onRetry={() => joinOrShowRefusal(refusedSession)}
        onClose={closeSheet}
      />
    </>
  );
  return { startJoin, isJoining, sheets };
}
