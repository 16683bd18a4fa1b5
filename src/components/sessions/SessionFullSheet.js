import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

export function SessionFullSheet({ session, isRetrying, onRetry, visible, onClose }) {
  return (
    <Sheet
      visible={visible}
      title="Session full"
      onClose={onClose}
      footer={
        <>
          <Button label="Try again" loading={isRetrying} onPress={onRetry} />
          <Button variant="outline" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text>
        Every place in “{session.title}” is taken. You can join when someone leaves or the host
        makes more room.
      </Text>
    </Sheet>
  );
}
