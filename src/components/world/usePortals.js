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

/** Asks once each time the user walks into a portal, and then takes only them to its target. */
export function usePortals() {
  const { pose } = useWorld().movement;
  const { portals } = useWorldSelector(selectLayout);
  const title = useWorldSelector(selectTitle);
  const confirm = useConfirm();
  const { openSheet } = useWorldSheet();
  const { joinLocation } = useJoinLocation();
  const currentPortalId = useRef(undefined);

  async function offerLocation({ label, targetLocationId }) {
    const isConfirmed = await confirm({
      title: `Go to ${label}?`,
      message: `You'll leave ${title}. Everyone else stays here.`,
      confirmLabel: 'Go',
      cancelLabel: 'Stay here',
    });
    if (isConfirmed) await joinLocation({ id: targetLocationId });
  }

  useWorldFrame(() => {
    const portal = portals.find((candidate) => isInsidePortal(candidate, pose));
    if (portal?.id === currentPortalId.current) return;
    currentPortalId.current = portal?.id;
    if (!portal) return;
    if (portal.targetLocationId === null) openSheet(DirectorySheet);
    else offerLocation(portal);
  });
}
