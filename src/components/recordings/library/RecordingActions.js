import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../data/currentUser.js';
import { ContentFormSheet } from '../../content/ContentFormSheet.js';
import { SCOPES, formatSize } from '../../content/contentLabels.js';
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
  const scope = SCOPES[recording.scope];
  const openSharing = () => navigation.navigate('ShareRecording', { recordingId: recording.id });

  return (
    <>
      <ListGroup>
        {canShare && (
          <ListRow icon="account-plus-outline" title="Share with people" onPress={openSharing} />
        )}
        {canShare && (
          <ListRow
            icon={scope.icon}
            title="Who can see it"
            value={scope.label}
            onPress={actions.startEditing}
          />
        )}
        <ListRow icon="pencil-outline" title="Rename" onPress={actions.startEditing} />
        {['ready', 'failed'].includes(recording.state) && (
          <ListRow
            destructive
            icon="trash-can-outline"
            title="Delete"
            value={formatSize(recording.sizeBytes)}
            disabled={actions.isDeleting}
            onPress={actions.confirmDeletion}
          />
        )}
      </ListGroup>
      <ContentFormSheet
        visible={actions.isEditing}
        onClose={actions.stopEditing}
        title="Edit details"
        submitLabel="Save"
        form={actions.form}
        canChangeScope={canShare}
        scopeDescriptions={SCOPE_DESCRIPTIONS}
      />
    </>
  );
}
