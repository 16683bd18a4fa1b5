import { useNavigation } from '@react-navigation/native';
import { OBJECT_CLIENT_EVENTS, canRemoveObject } from '@rotunda/protocol/placedObjects.js';
import { CONTENT_TYPES } from '../../content/contentLabels.js';
import { playHaptic } from '../../ui/haptics.js';
import { useConfirm } from '../../ui/useConfirm.js';
import { useToast } from '../../ui/useToast.js';
import { selectOwnParticipant } from '../../world/state/selectors.js';
import { useSessionRequest } from '../../world/useSessionRequest.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { setSelectedObject } from '../presentingSlices.js';
import { selectCanTransform } from '../selectors.js';
import { STATUS_MESSAGES, getItemStatus } from '../statusMessages.js';
import { usePresentedItem } from '../usePresentedItem.js';

const REMOVE_QUESTION = {
  title: 'Remove it from the session?',
  message: "It disappears for everyone here, and stays in its owner's library.",
  confirmLabel: 'Remove',
  destructive: true,
};

/** Describes a placed object, and offers what the viewer may do with it. */
export function useObjectActions(object) {
  const world = useWorld();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const sendRequest = useSessionRequest();
  const participant = useWorldSelector(selectOwnParticipant);
  const canTransform = useWorldSelector((state) => selectCanTransform(state, object));
  const { item, ...loadState } = usePresentedItem(object.contentId);
  const status = STATUS_MESSAGES[getItemStatus(loadState)];

  function openObject() {
    if (item) navigation.navigate('ContentViewer', { contentId: item.id });
    else showToast(status.message);
  }

  async function removeObject() {
    if (await confirm(REMOVE_QUESTION)) {
      await sendRequest(OBJECT_CLIENT_EVENTS.remove, { objectId: object.id });
    }
  }

  return {
    item,
    title: item?.title ?? status.title,
    icon: item ? CONTENT_TYPES[item.type].icon : status.icon,
    canTransform,
    canRemove: participant !== null && canRemoveObject(participant, object),
    editObject() {
      playHaptic('selection');
      setSelectedObject(world, object.id);
    },
    openObject,
    removeObject,
  };
}
