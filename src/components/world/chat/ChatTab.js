import { FlatList, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../ui/EmptyState.js';
import { MessageField } from '../../ui/MessageField.js';
import { ScrollBody } from '../../ui/ScrollBody.js';
import { selectMessages, selectOwnParticipant } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { MessageRow } from './MessageRow.js';

/** The messages of the world. Without `chatForm` it is read-only, as in a recording. */
export function ChatTab({ chatForm }) {
  const messages = useWorldSelector(selectMessages);
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;
  const insets = useSafeAreaInsets();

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
          style={!chatForm && { marginBottom: insets.bottom }}
        />
      )}
    </ScrollBody>
  );
}

function Composer({ chatForm }) {
  return (
    <MessageField
      accessibilityLabel="Message"
      placeholder="Message everyone"
      value={chatForm.text}
      error={chatForm.error}
      canSend={chatForm.canSend}
      onChangeText={chatForm.changeText}
      onSend={chatForm.sendMessage}
    />
  );
}
