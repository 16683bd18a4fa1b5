import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../global/theme.js';
import { AvatarPortrait } from '../../avatars/AvatarPortrait.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { getAppearance } from '../state/appearance.js';
import { useWorldSheet } from '../WorldSheetProvider.js';
import { ParticipantSheet } from './ParticipantSheet.js';
import { describeParticipant } from './participantText.js';

const SPEAKING_STATUS = {
  icon: 'waveform',
  label: 'Speaking',
  color: colors.success,
  isSubtitle: true,
};
const SPEAKING_RING_WIDTH = 2;

export function ParticipantRow({
  participant,
  statuses,
  note,
  isOwn,
  isSpeaking,
  isReadOnly,
  isFirst,
  isLast,
}) {
  const { openSheet } = useWorldSheet();
  const allStatuses = isSpeaking ? [SPEAKING_STATUS, ...statuses] : statuses;
  const subtitleStatus = allStatuses.find(({ isSubtitle }) => isSubtitle);
  const title = isOwn ? `${participant.displayName} (you)` : participant.displayName;
  const description = describeParticipant(participant, note);
  const hasActions = !isOwn && !isReadOnly;

  return (
    <ListRow
      accessible
      aria-label={[title, description, ...allStatuses.map(({ label }) => label)]
        .filter(Boolean)
        .join(', ')}
      title={title}
      subtitle={subtitleStatus ? null : description}
      leading={
        <View style={[styles.portrait, isSpeaking && styles.speakingPortrait]}>
          <AvatarPortrait avatar={getAppearance(participant)} size={sizes.portrait} />
        </View>
      }
      accessory={
        <>
          {allStatuses.map(({ icon, color }) => (
            <Icon key={icon} name={icon} color={color} />
          ))}
          {hasActions && <Icon name="dots-vertical" color={colors.body} />}
        </>
      }
      chevron={false}
      onPress={
        hasActions ? () => openSheet(ParticipantSheet, { userId: participant.userId }) : undefined
      }
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {subtitleStatus && (
        <Text variant="metadata" color={subtitleStatus.color}>
          {subtitleStatus.label}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  portrait: {
    margin: -2 * SPEAKING_RING_WIDTH,
    padding: SPEAKING_RING_WIDTH,
    borderWidth: SPEAKING_RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  speakingPortrait: { borderColor: colors.success },
});
