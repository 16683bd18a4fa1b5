import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/connectivity.js';
import { spacing } from '../../global/theme.js';
import { PasteInviteSheet } from '../invites/PasteInviteSheet.js';
import { useStartSessionAction } from '../sessions/useStartSessionAction.js';
import { Button } from '../ui/Button.js';

export function ExploreActions() {
  const isOffline = useIsOffline();
  const { openStartSession, upgradeSheet } = useStartSessionAction();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        pill
        variant={isOffline ? 'onBrandOutline' : 'onBrand'}
        icon="plus"
        label="Start a session"
        disabled={isOffline}
        onPress={openStartSession}
      />
      <Button
        pill
        variant="onBrandOutline"
        icon="link-variant"
        label="Use an invite"
        disabled={isOffline}
        onPress={() => setIsInviteSheetOpen(true)}
      />
      {upgradeSheet}
      <PasteInviteSheet visible={isInviteSheetOpen} onClose={() => setIsInviteSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
