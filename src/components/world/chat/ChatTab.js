import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { IconButton } from '../../ui/IconButton.js';
import { ScrollBody } from '../../ui/ScrollBody.js';
import { TextField } from '../../ui/TextField.js';
import { selectMessages, selectOwnParticipant } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { MessageRow } from './MessageRow.js';

/** The messages of the world. Without `chatForm` it is read-only, as in a recording. */
export function ChatTab({ chatForm }) {
  const messages = useWorldSelector(selectMessages);
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;

  function renderMessage({ item: message }) {
    return (
      <MessageRow
        message={message}
        isOwn={Boolean(ownUserId) && message.senderId === ownUserId}
        isReadOnly={!chatForm}
      />
    );
  }

  return (
    <ScrollBody scroll={false} footer={chatForm && <Composer chatForm={chatForm} />}>
      {messages.length === 0 ? (
        <ScrollView>
          <EmptyState
            icon="message-text-outline"
            title="No messages yet"
            message={chatForm && 'Say hello. Everyone here will see it.'}
          />
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={[...messages].reverse()}
          renderItem={renderMessage}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </ScrollBody>
  );
}

function Composer({ chatForm }) {
  return (
    <View style={styles.composer}>
      <TextField
        pill
        accessibilityLabel="Message"
        placeholder="Message everyone"
        value={chatForm.text}
        error={chatForm.error}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={chatForm.changeText}
        onSubmitEditing={chatForm.sendMessage}
        style={styles.field}
      />
      <IconButton
        variant="primary"
        icon="send"
        label="Send"
        size={sizes.control}
        iconSize={sizes.icon}
        disabled={!chatForm.canSend}
        onPress={chatForm.sendMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  field: { flex: 1 },
});
