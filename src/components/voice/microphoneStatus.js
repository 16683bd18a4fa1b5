import { colors } from '../../global/theme.js';

const UNMUTED_STATUS = { icon: 'microphone', label: 'Microphone on', color: colors.secondary };

/** The participant list has its own status for someone who is speaking. */
export function getMicrophoneStatus({ muted, participantIndex }, { speakingIndexes }) {
  return muted || speakingIndexes.includes(participantIndex) ? null : UNMUTED_STATUS;
}
