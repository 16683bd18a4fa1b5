import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useConfirm } from '../../ui/useConfirm.js';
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

  function openEditor({ id }) {
    navigation.navigate('WorldEditor', { locationId: id });
  }

  /** Resolves to false when the user keeps a location that is in use. */
  async function requestDeletion(locationId) {
    try {
      await deleteLocation(locationId);
      return true;
    } catch (error) {
      if (error.code !== 'in_use') throw error;
      const isConfirmed = await confirm({
        title: 'Still in use',
        message: `${error.message} Deleting it ends that for everyone, and the hosts are told.`,
        confirmLabel: 'Delete anyway',
        destructive: true,
      });
      if (isConfirmed) await deleteLocation(locationId, { confirmed: true });
      return isConfirmed;
    }
  }

  async function confirmDeletion({ id, name }) {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message:
        "Nobody can visit it afterwards. Its content stays in the library. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed || !(await requestDeletion(id))) return;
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
