import { AVATAR_HEIGHT } from '@rotunda/protocol/walkableArea.js';
import { useRef } from 'react';
import { DirectorySheet } from '../locations/DirectorySheet.js';
import { useJoinLocation } from '../locations/useJoinLocation.js';
import { useConfirm } from '../ui/useConfirm.js';
import { getPlanarDistance } from './simulation/collisions.js';
import { selectLayout, selectTitle } from './state/selectors.js';
import { useWorld, useWorldFrame, useWorldSelector } from './worldContext.js';
import { useWorldSheet } from './WorldSheetProvider.js';

function isInsidePortal(portal, pose) {
  return (
    getPlanarDistance(portal, pose) < portal.radius && Math.abs(portal.y - pose.y) < AVATAR_HEIGHT
  );
}

/** Returns `enterPortal(portal)`, which asks first and then takes only the user to its target. */
export function useEnterPortal() {
  const title = useWorldSelector(selectTitle);
  const confirm = useConfirm();
  const { openSheet } = useWorldSheet();
  const { joinLocation } = useJoinLocation();

  async function offerLocation({ label, targetLocationId }) {
    const isConfirmed = await confirm({
      title: `Go to ${label}?`,
      message: `You'll leave ${title}. Everyone else stays here.`,
      confirmLabel: 'Go',
      cancelLabel: 'Stay here',
    });
    if (isConfirmed) await joinLocation({ id: targetLocationId });
  }

  return function enterPortal(portal) {
    if (portal.targetLocationId === null) openSheet(DirectorySheet);
    else offerLocation(portal);
  };
}

/** Calls `enterPortal` once each time the user walks into a portal. */
export function usePortalTriggers() {
  const { pose } = useWorld().movement;
  const { portals } = useWorldSelector(selectLayout);
  const enterPortal = useEnterPortal();
  const currentPortalId = useRef(undefined);

  useWorldFrame(() => {
    const portal = portals.find((candidate) => isInsidePortal(candidate, pose));
    if (portal?.id === currentPortalId.current) return;
    currentPortalId.current = portal?.id;
    if (portal) enterPortal(portal);
  });
}
