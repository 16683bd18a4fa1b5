import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { hasPaidTier } from '@rotunda/protocol/permissions.js';
import { MAX_RECORDING_MS, RECORDING_CLIENT_EVENTS } from '@rotunda/protocol/recordings.js';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useConfirm } from '../../ui/useConfirm.js';
import { UpgradeSheet } from '../../upgrade/UpgradeSheet.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import { useSessionRequest } from '../../world/useSessionRequest.js';

export const MAX_RECORDING_MINUTES = MAX_RECORDING_MS / MINUTE_MS;

const START_QUESTION = {
  title: 'Record this session?',
  message: `Everyone here will be told. It captures movement, voices, chat and shared content for up to ${MAX_RECORDING_MINUTES} minutes, and stays private until the host shares it.`,
  confirmLabel: 'Start recording',
};

const STOP_QUESTION = {
  title: 'Stop recording?',
  message: 'Everything so far is saved. The session carries on.',
  confirmLabel: 'Stop and save',
  cancelLabel: 'Keep recording',
};

export function useRecordingControls() {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const sendRequest = useSessionRequest();
  const { openSheet } = useWorldSheet();

  async function startRecording({ isNextPart = false } = {}) {
    if (!hasPaidTier(user)) {
      openSheet(UpgradeSheet, { featureName: 'Recording' });
    } else if (isNextPart || (await confirm(START_QUESTION))) {
      await sendRequest(RECORDING_CLIENT_EVENTS.start, {});
    }
  }

  async function stopRecording() {
    if (await confirm(STOP_QUESTION)) await sendRequest(RECORDING_CLIENT_EVENTS.stop, {});
  }

  return { startRecording, stopRecording };
}
