import { AVATAR_HEIGHT } from '@rotunda/protocol/walkableArea.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../ui/useConfirm.js';
import { useToast } from '../ui/useToast.js';
import { getPlanarDistance } from './simulation/collisions.js';
import { selectLayout, selectTitle } from './state/selectors.js';
import { useJoinSession } from './useJoinSession.js';
import { useWorld, useWorldFrame, useWorldSelector } from './worldContext.js';

function isInsidePortal(portal, pose) {
  return (
    getPlanarDistance(portal, pose) < portal.radius && Math.abs(portal.y - pose.y) < AVATAR_HEIGHT
  );
}

/** Asks once each time the user walks into a portal, and then takes only them to its target. */
export function usePortals() {
  const { pose } = useWorld().movement;
  const { portals } = useWorldSelector(selectLayout);
  const title = useWorldSelector(selectTitle);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { joinSession } = useJoinSession();
  const currentPortalId = useRef(undefined);

  async function offerDirectory() {
    const isConfirmed = await confirm({
      title: 'Look for another place?',
      message: `You'll leave ${title}.`,
      confirmLabel: 'Open Explore',
      cancelLabel: 'Stay here',
    });
    if (isConfirmed) navigation.popTo('Tabs', { screen: 'Explore' });
  }

  async function offerLocation({ label, targetLocationId }) {
    const isConfirmed = await confirm({
      title: `Go to ${label}?`,
      message: `You'll leave ${title}. Everyone else stays here.`,
      confirmLabel: 'Go',
      cancelLabel: 'Stay here',
    });
    if (!isConfirmed) return;
    try {
      await joinSession(`/locations/${targetLocationId}/join`);
    } catch (error) {
      showError(error);
    }
  }

  useWorldFrame(() => {
    const portal = portals.find((candidate) => isInsidePortal(candidate, pose));
    if (portal?.id === currentPortalId.current) return;
    currentPortalId.current = portal?.id;
    if (!portal) return;
    if (portal.targetLocationId === null) offerDirectory();
    else offerLocation(portal);
  });
}
