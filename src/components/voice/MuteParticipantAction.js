import { hasHostRights } from '@rotunda/protocol/permissions.js';
import { VOICE_CLIENT_EVENTS } from '@rotunda/protocol/voice.js';
import { ParticipantEventRow } from '../roles/ParticipantEventRow.js';
import { selectOwnRole } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

export function MuteParticipantAction({ participant, onClose }) {
  const role = useWorldSelector(selectOwnRole);
  if (!hasHostRights(role) || participant.muted) return null;
  return (
    <ParticipantEventRow
      icon="microphone-off"
      title="Mute for everyone"
      eventName={VOICE_CLIENT_EVENTS.muteParticipant}
      payload={{ userId: participant.userId }}
      successMessage={`${participant.displayName} is muted.`}
      onClose={onClose}
    />
  );
}
