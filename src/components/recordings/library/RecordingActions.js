import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../data/currentUser.js';
import {
  DeleteRow,
  EditDetailsSheet,
  RenameRow,
  ScopeRow,
} from '../../content/ManagementControls.js';
import { formatSize } from '../../content/contentLabels.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { useCloseScreen } from '../../ui/useCloseScreen.js';
import { useRecordingActions } from './useRecordingActions.js';

const SCOPE_DESCRIPTIONS = { private: 'Only you and the people you share it with' };

/** What the host, or an admin of an org recording's organisation, can do with `recording`. */
export function RecordingActions({ recording }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const actions = useRecordingActions(recording, closeScreen);
  const canShare = useCurrentUser().id === recording.hostId && recording.state === 'ready';
  const openSharing = () => navigation.navigate('ShareRecording', { recordingId: recording.id });

  return (
    <>
      <ListGroup>
        {canShare && (
          <ListRow icon="account-plus-outline" title="Share with people" onPress={openSharing} />
        )}
        {canShare && <ScopeRow actions={actions} scope={recording.scope} />}
        <RenameRow actions={actions} />
        {['ready', 'failed'].includes(recording.state) && (
          <DeleteRow actions={actions} value={formatSize(recording.sizeBytes)} />
        )}
      </ListGroup>
      <EditDetailsSheet
        actions={actions}
        canChangeScope={canShare}
        scopeDescriptions={SCOPE_DESCRIPTIONS}
      />
    </>
  );
}
