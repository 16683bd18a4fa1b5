import { getAvailableTiers } from '@rotunda/protocol/organisations.js';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../data/currentUser.js';
import { getAccountName } from '../../global/formatters.js';
import { sizes, spacing } from '../../global/theme.js';
import { TierPicker } from '../administration/TierPicker.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { MemberSuspensionButton } from '../suspensions/MemberSuspensionButton.js';
import { Button } from '../ui/Button.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Sheet } from '../ui/Sheet.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { Text } from '../ui/Text.js';
import { useMemberActions } from './useMemberActions.js';

/** Shows while there is a `member`. Each change is saved at once. */
export function MemberSheet({ member, onClose }) {
  return (
    <Sheet visible={Boolean(member)} accessibilityLabel="Member" onClose={onClose}>
      {member && <MemberSettings member={member} />}
    </Sheet>
  );
}

function MemberSettings({ member }) {
  const { organisation } = useCurrentUser();
  const actions = useMemberActions(member);
  return (
    <>
      <View style={styles.identity}>
        <AvatarPortrait avatar={member.avatar} size={sizes.thumbnail} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {getAccountName(member)}
          </Text>
          {Boolean(member.displayName) && <Text variant="metadata">{member.email}</Text>}
        </View>
      </View>
      <TierPicker
        tiers={getAvailableTiers(organisation)}
        value={member.tier}
        disabled={actions.isPending}
        onChange={actions.setTier}
      />
      <ListGroup>
        <SwitchRow
          icon="shield-account-outline"
          title="Admin"
          subtitle="Manages members and requests"
          value={member.isOrgAdmin}
          disabled={actions.isPending}
          onChange={member.isOrgAdmin ? actions.revokeAdminRole : actions.grantAdminRole}
        />
      </ListGroup>
      {!actions.isCurrentUser && <MemberSuspensionButton member={member} />}
      {!actions.isCurrentUser && (
        <Button
          variant="dangerOutline"
          label="Remove from organisation"
          loading={actions.isRemoving}
          onPress={actions.confirmRemoval}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
