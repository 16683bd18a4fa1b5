import { ListGroup } from '../../ui/ListGroup.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { ExtensionPoint } from '../ExtensionPoint.js';

export function MessageSheet({ message, visible, onClose }) {
  return (
    <Sheet visible={visible} title={`Message from ${message.senderName}`} onClose={onClose}>
      <Text isUserText>{message.text}</Text>
      <ListGroup>
        <ExtensionPoint name="messageActions" message={message} onClose={onClose} />
      </ListGroup>
    </Sheet>
  );
}
