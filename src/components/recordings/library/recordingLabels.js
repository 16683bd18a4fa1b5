import { format } from 'date-fns/format';
import { formatDuration } from '../../../global/formatters.js';

export const RECORDING_STATES = {
  recording: { label: 'Recording', tone: 'live' },
  processing: { label: 'Processing', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export const UNAVAILABLE_MESSAGE = {
  icon: 'eye-off-outline',
  title: "This recording isn't available",
  message: "It may have been deleted, or it isn't shared with you.",
};

/** "9 Jan 2027 · 48:00" */
export function formatRecordingSummary({ startedAt, durationSec, state }) {
  return state === 'recording'
    ? `Started at ${format(startedAt, 'HH:mm')}`
    : `${format(startedAt, 'd MMM yyyy')} · ${formatDuration(durationSec)}`;
}
