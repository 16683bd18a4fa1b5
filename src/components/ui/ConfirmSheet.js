import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/** Shows the pending `question` of `useConfirm`, if there is one. */
export function ConfirmSheet({ question, onAnswer }) {
  const {
    title,
    message,
    content,
    confirmLabel = 'Confirm',
    cancelLabel = 'Cancel',
    destructive,
  } = question ?? {};
  return (
    <Sheet
      visible={question !== null}
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
        </>
      }
    >
      {Boolean(message) && <Text>{message}</Text>}
      {content}
    </Sheet>
  );
}
