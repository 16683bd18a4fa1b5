import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { useCardQuery } from './api.js';

/** A card's job title and organisation. A check marks a real membership. */
export function CardOccupation({ card: { jobTitle, organisationName, isOrganisationVerified } }) {
  return (
    <>
      {jobTitle !== '' && <Text>{jobTitle}</Text>}
      {organisationName !== '' && (
        <View
          accessible
          aria-label={
            isOrganisationVerified ? `Verified member of ${organisationName}` : organisationName
          }
          style={styles.organisation}
        >
          <Text variant="caption" style={styles.name}>
            {organisationName}
          </Text>
          {isOrganisationVerified && (
            <Icon name="check-decagram" size={sizes.iconSmall} color={colors.action} />
          )}
        </View>
      )}
    </>
  );
}

/** For World view's participant sheet. ContactAction reports a failed load. */
export function ParticipantOccupation({ participant }) {
  const { data: card } = useCardQuery(participant.userId);
  return card ? <CardOccupation card={card} /> : null;
}

const styles = StyleSheet.create({
  organisation: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  name: { flexShrink: 1 },
});
