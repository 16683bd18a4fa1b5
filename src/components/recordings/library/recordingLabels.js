import { secondsInMinute } from 'date-fns/constants';
import { formatDay, formatMinutes, formatTime } from '../../../global/formatters.js';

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

/** Beside a date, "18:01" would read as a time of day. */
function formatLength(durationSec) {
  return durationSec < secondsInMinute
    ? `${Math.max(1, durationSec)} sec`
    : formatMinutes(Math.round(durationSec / secondsInMinute));
}

/** "9 Jan 2027 · 48 min" */
export function formatRecordingSummary({ startedAt, durationSec, state }) {
  return state === 'recording'
    ? `Started at ${formatTime(startedAt)}`
    : `${formatDay(startedAt)} · ${formatLength(durationSec)}`;
}
