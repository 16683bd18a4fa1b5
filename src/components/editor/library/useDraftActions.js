import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useConfirm } from '../../ui/useConfirm.js';
import { useInUseConfirmation } from '../../ui/useInUseConfirmation.js';
import { useToast } from '../../ui/useToast.js';
import { useJoinSession } from '../../world/useJoinSession.js';
import { deleteLocation } from '../api.js';
import { removeRecord } from '../draft/draftRecords.js';

export function useDraftActions() {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const { joinSession } = useJoinSession();
  const sendRestriction = useInUseConfirmation(
    'Deleting it ends that for everyone, and the hosts are told.',
  );

  function openEditor({ id }) {
    navigation.navigate('WorldEditor', { locationId: id });
  }

  async function confirmDeletion({ id, name }) {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message:
        "Nobody can visit it afterwards. Its content stays in the library. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (!(await sendRestriction((options) => deleteLocation(id, options), 'Delete anyway'))) return;
    await removeRecord(userId, id);
    showToast(`Deleted “${name}”`);
  }

  /** The entries of an ActionSheet for `draft`. */
  function listActions(draft) {
    return [
      draft.publishedVersion !== null && {
        icon: 'login',
        label: 'Visit',
        onPress: () => joinSession(`/locations/${draft.id}/join`).catch(showError),
      },
      { icon: 'pencil-outline', label: 'Edit', onPress: () => openEditor(draft) },
      {
        icon: 'trash-can-outline',
        label: 'Delete world',
        destructive: true,
        onPress: () => confirmDeletion(draft).catch(showError),
      },
    ];
  }

  return { openEditor, listActions };
}
