import { hasSpeakerRights } from '@rotunda/protocol/permissions.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../ui/Badge.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { selectOwnParticipant } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';

const NOTICES = {
  locked: { icon: 'lock-outline', tone: 'world', label: 'Microphones are locked' },
  table: { icon: 'table-furniture', tone: 'world', label: 'Only this table can hear you' },
  mutedSpeaker: {
    icon: 'bullhorn-outline',
    tone: 'world',
    label: 'Everyone can hear you when you unmute',
  },
  speaker: { icon: 'bullhorn', tone: 'success', label: 'Everyone can hear you' },
};

function selectNotice(state) {
  const participant = selectOwnParticipant(state);
  if (!participant) return null;
  const isSpeaker = hasSpeakerRights(participant.role);
  if (state.areMicrophonesLocked && !isSpeaker) return NOTICES.locked;
  if (participant.tableRegionId) return NOTICES.table;
  if (!isSpeaker) return null;
  return participant.muted ? NOTICES.mutedSpeaker : NOTICES.speaker;
}

/** Says who hears the user, whenever that is not just the people nearby. */
export function AudienceNotice() {
  const notice = useWorldSelector(selectNotice);
  useAnnouncement(notice?.label);
  return notice && <Badge pill {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', pointerEvents: 'none' },
});
