import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { AvatarPortrait } from '../../avatars/AvatarPortrait.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { ExtensionPoint } from '../ExtensionPoint.js';
import { getAppearance } from '../state/appearance.js';
import { selectParticipantByUserId } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { describeParticipant } from './participantText.js';

/** The card of another participant, with the actions on them. It closes when they leave. */
export function ParticipantSheet({ userId, visible, onClose }) {
  const participant = useWorldSelector((state) => selectParticipantByUserId(state, userId));
  const hasLeft = participant === null;
  useEffect(() => {
    if (hasLeft) onClose();
  }, [hasLeft, onClose]);

  return (
    <Sheet
      visible={visible && !hasLeft}
      accessibilityLabel={participant?.displayName}
      onClose={onClose}
    >
      {participant && <ParticipantCard participant={participant} onClose={onClose} />}
    </Sheet>
  );
}

function ParticipantCard({ participant, onClose }) {
  const description = describeParticipant(participant);
  return (
    <>
      <View style={styles.header}>
        <AvatarPortrait avatar={getAppearance(participant)} size={sizes.portraitLarge} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {participant.displayName}
          </Text>
          <ExtensionPoint name="participantDetails" participant={participant} />
          {description !== '' && <Text variant="metadata">{description}</Text>}
        </View>
      </View>
      <ListGroup>
        <ExtensionPoint name="participantActions" participant={participant} onClose={onClose} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  texts: { flex: 1 },
});
