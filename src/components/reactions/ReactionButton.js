import { FACILITATION_CLIENT_EVENTS, REACTION_IDS } from '@rotunda/protocol/facilitation.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../global/theme.js';
import { playHaptic } from '../ui/haptics.js';
import { IconButton } from '../ui/IconButton.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { REACTION_STYLES } from './reactionStyles.js';

/** Opens a row of reactions beside itself. */
export function ReactionButton() {
  const [isOpen, setIsOpen] = useState(false);
  const sendRequest = useSessionRequest();

  function sendReaction(reactionId) {
    setIsOpen(false);
    playHaptic('selection');
    sendRequest(FACILITATION_CLIENT_EVENTS.reactionSend, { reactionId });
  }

  return (
    <View style={styles.row}>
      {isOpen && (
        <View style={styles.picker}>
          {REACTION_IDS.map((reactionId) => {
            const { icon, label, color } = REACTION_STYLES[reactionId];
            return (
              <IconButton
                key={reactionId}
                icon={icon}
                label={label}
                color={color}
                onPress={() => sendReaction(reactionId)}
              />
            );
          })}
        </View>
      )}
      <IconButton
        variant="world"
        icon={isOpen ? 'close' : 'emoticon-happy-outline'}
        label="Reactions"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small, pointerEvents: 'box-none' },
  picker: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.worldControl,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
