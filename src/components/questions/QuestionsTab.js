import { FlatList } from 'react-native';
import { selectRankedQuestions } from '../facilitation/selectors.js';
import { EmptyState } from '../ui/EmptyState.js';
import { MessageField } from '../ui/MessageField.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { selectHasHostRights, selectOwnParticipant } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { QuestionRow } from './QuestionRow.js';

export function QuestionsTab({ questionForm }) {
  const questions = useWorldSelector(selectRankedQuestions);
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;
  const isHost = useWorldSelector(selectHasHostRights);

  return (
    <ScrollBody
      scroll={false}
      footer={
        <MessageField
          accessibilityLabel="Question"
          placeholder="Ask a question"
          value={questionForm.text}
          error={questionForm.error}
          canSend={questionForm.canSend}
          onChangeText={questionForm.changeText}
          onSend={questionForm.sendMessage}
        />
      }
    >
      <FlatList
        data={questions}
        renderItem={({ item: question }) => (
          <QuestionRow
            question={question}
            isOwn={question.authorId === ownUserId}
            isHost={isHost}
          />
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="comment-question-outline"
            title="No questions yet"
            message="Anyone can ask. The most upvoted rise to the top."
          />
        }
      />
    </ScrollBody>
  );
}
