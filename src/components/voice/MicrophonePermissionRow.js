import { useServices } from '../../global/services.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { requestMicrophonePermission, useMicrophonePermission } from './microphonePermission.js';

const PERMISSION_BADGES = {
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Not allowed', tone: 'warning' },
  undetermined: { label: 'Not asked yet', tone: 'neutral' },
};

/** Shows the system's prompt the first time, and opens Settings after that. */
export function MicrophonePermissionRow() {
  const { voice } = useServices();
  const permission = useMicrophonePermission();
  return (
    <ListRow
      icon="microphone-outline"
      title="Microphone"
      accessory={permission && <Badge {...PERMISSION_BADGES[permission]} />}
      onPress={() =>
        permission === 'undetermined' ? requestMicrophonePermission(voice) : voice.openSettings()
      }
    />
  );
}
