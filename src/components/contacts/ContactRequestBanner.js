import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { WorldCard, WorldCardLabel } from '../world/controls/WorldCard.js';
import { ParticipantSheet } from '../world/people/ParticipantSheet.js';
import { selectParticipantByUserId } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { useContactRequestsQuery } from './api.js';

/** Offers a request from someone in this session, until the user has looked at it. */
export function ContactRequestBanner() {
  const { data: requests } = useContactRequestsQuery();
  const [viewedUserIds, setViewedUserIds] = useState([]);
  const { openSheet } = useWorldSheet();
  const card = useWorldSelector((state) =>
    requests?.items.find(
      ({ contactState, userId }) =>
        contactState === 'received' &&
        !viewedUserIds.includes(userId) &&
        selectParticipantByUserId(state, userId),
    ),
  );
  useAnnouncement(card && `${card.displayName} wants to exchange contact details`);
  if (!card) return null;

  function viewRequest() {
    setViewedUserIds([...viewedUserIds, card.userId]);
    openSheet(ParticipantSheet, { userId: card.userId });
  }

  return (
    <WorldCard style={styles.card}>
      <WorldCardLabel
        icon="card-account-mail-outline"
        title={card.displayName}
        subtitle="Wants to exchange details"
      />
      <Button pill label="View" accessibilityLabel="View contact request" onPress={viewRequest} />
    </WorldCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});
