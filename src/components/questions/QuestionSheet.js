import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { Text } from '../ui/Text.js';
import { useConfirm } from '../ui/useConfirm.js';
import { useSessionRequest } from '../world/useSessionRequest.js';

const { questionAnswer, questionRemove } = FACILITATION_CLIENT_EVENTS;

const REMOVE_QUESTION = {
  title: 'Remove this question?',
  message: 'It disappears for everyone, with its upvotes.',
  confirmLabel: 'Remove',
  destructive: true,
};

/** The actions on a question, for a host or its author. */
export function QuestionSheet({ question, isHost, ...sheetProps }) {
  const { id: questionId, isAnswered } = question;
  const sendRequest = useSessionRequest();
  const confirm = useConfirm();

  async function removeQuestion() {
    if (await confirm(REMOVE_QUESTION)) await sendRequest(questionRemove, { questionId });
  }

  const actions = [
    isHost && {
      label: isAnswered ? 'Mark as unanswered' : 'Mark as answered',
      icon: isAnswered ? 'undo' : 'check',
      onPress: () => sendRequest(questionAnswer, { questionId, isAnswered: !isAnswered }),
    },
    {
      label: 'Remove question',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: removeQuestion,
    },
  ];

  return (
    <ActionSheet title={`${question.authorName} asked`} actions={actions} {...sheetProps}>
      <Text isUserText>{question.text}</Text>
    </ActionSheet>
  );
}
