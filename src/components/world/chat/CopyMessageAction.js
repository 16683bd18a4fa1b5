import { setStringAsync } from 'expo-clipboard';
import { ListRow } from '../../ui/ListRow.js';
import { useToast } from '../../ui/useToast.js';

export function CopyMessageAction({ message, onClose }) {
  const { showToast } = useToast();

  async function copyText() {
    onClose();
    await setStringAsync(message.text);
    showToast('Message copied');
  }

  return <ListRow icon="content-copy" title="Copy text" chevron={false} onPress={copyText} />;
}
