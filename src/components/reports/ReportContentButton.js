import { useState } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';
import { IconButton } from '../ui/IconButton.js';
import { ReportSheet } from './ReportSheet.js';

/** Renders nothing for the item's owner. */
export function ReportContentButton({ item, variant = 'onBrand' }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwner = useCurrentUser().id === item.ownerId;
  if (isOwner) return null;
  return (
    <>
      <IconButton
        variant={variant}
        icon="flag-outline"
        label="Report this item"
        onPress={() => setIsSheetOpen(true)}
      />
      <ReportSheet
        kind="content"
        targetId={item.id}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
