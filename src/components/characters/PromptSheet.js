import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Badge } from '../ui/Badge.js';
import { MessageField } from '../ui/MessageField.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { useConfirmDiscard } from '../ui/useConfirmDiscard.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { ExchangeCard } from './ExchangeCard.js';
import { SuggestedQuestions } from './SuggestedQuestions.js';
import { useExchange } from './useExchange.js';
import { useFaceCharacter } from './useFaceCharacter.js';
import { usePromptForm } from './usePromptForm.js';

/** Takes a question for `character`, then closes to uncover the speech bubble. */
export function PromptSheet({ character, visible, onClose }) {
  const latestExchange = useExchange();
  const exchange = latestExchange?.characterId === character.id ? latestExchange : null;
  // Closing in the render that has the new exchange keeps its card out of the closing sheet.
  const [initialPromptId] = useState(exchange?.promptId);
  const isPromptSent = exchange !== null && exchange.promptId !== initialPromptId;
  const form = usePromptForm({
    characterId: character.id,
    initialText: exchange?.status === 'timedOut' ? exchange.question : '',
    onSent: onClose,
  });
  const confirmClose = useConfirmDiscard(form.hasUnsentText, onClose);
  useFaceCharacter(character);

  // The session can move to a location with other characters while the sheet is open.
  const isCharacterPresent = useWorldSelector(selectLayout).characters.some(
    ({ id, name }) => id === character.id && name === character.name,
  );
  useEffect(() => {
    if (!isCharacterPresent) onClose();
  }, [isCharacterPresent, onClose]);

  return (
    <Sheet
      visible={visible && !isPromptSent}
      accessibilityLabel={`Ask ${character.name}`}
      onClose={confirmClose}
      footer={
        <MessageField
          accessibilityLabel="Question"
          placeholder={`Ask ${character.name} a question`}
          value={form.text}
          error={form.error}
          canSend={form.canSend}
          isSending={form.isSending}
          onChangeText={form.changeText}
          onSend={form.sendText}
        />
      }
    >
      <CharacterHeader character={character} />
      {exchange && <ExchangeCard exchange={exchange} onClose={onClose} />}
      {!form.hasUnsentText && (
        <SuggestedQuestions disabled={form.isSending} onSelect={form.sendQuestion} />
      )}
    </Sheet>
  );
}

function CharacterHeader({ character }) {
  return (
    <View style={styles.header}>
      <AvatarPortrait avatar={character.avatar} size={sizes.thumbnail} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.name}>
            {character.name}
          </Text>
          <Badge icon="creation" label="AI" />
        </View>
        <Text variant="metadata">Only you see the replies. They can be wrong.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  name: { flexShrink: 1 },
  texts: { flex: 1 },
});
