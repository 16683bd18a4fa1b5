import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { StyleSheet, View } from 'react-native';
import { formatDaysLeft } from '../../global/formatters.js';
import { colors, spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { IconTile } from '../ui/IconTile.js';
import { Text } from '../ui/Text.js';
import { useAction } from '../ui/useAction.js';
import {
  MEMBERSHIP_RESOURCES,
  acceptInvitation,
  declineInvitation,
  useReceivedInvitationsQuery,
} from './api.js';

/** A card for each invitation to the user. Most users have none, so it has no loading state. */
export function ReceivedInvitations() {
  const invitations = useReceivedInvitationsQuery().data?.items ?? [];
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

function InvitationCard({ invitation: { id, organisation, tier, expiresAt } }) {
  const { runAction, isPending } = useAction(MEMBERSHIP_RESOURCES);

  function confirmAcceptance() {
    runAction({
      question: {
        title: `Join ${organisation.name}?`,
        message: `Your tier will be ${TIER_LABELS[tier]}. Its admins will see your email address and can change your tier.`,
        confirmLabel: 'Join',
      },
      sendRequest: () => acceptInvitation(id),
      successMessage: `Welcome to ${organisation.name}.`,
    });
  }

  function confirmRefusal() {
    runAction({
      question: {
        title: 'Decline this invitation?',
        message: `To join ${organisation.name} later, you'll need a new one.`,
        confirmLabel: 'Decline invitation',
        destructive: true,
      },
      sendRequest: () => declineInvitation(id),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="domain" tone="brand" />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{organisation.name} has invited you</Text>
          <Text variant="metadata">
            {TIER_LABELS[tier]} tier · {formatDaysLeft(expiresAt)}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          pill
          variant="outline"
          label="Decline"
          disabled={isPending}
          onPress={confirmRefusal}
          style={styles.fill}
        />
        <Button
          pill
          label="Accept"
          disabled={isPending}
          onPress={confirmAcceptance}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.action },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  fill: { flex: 1 },
});
