import { hasPaidTier } from '@rotunda/protocol/permissions.js';
import { useState } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';
import { UpgradeSheet } from './UpgradeSheet.js';

/**
 * `runIfPaid(action)` calls `action` for a plus or enterprise user. For a free user it opens
 * `upgradeSheet`, which the caller renders, and makes no server call.
 *
 * @param {string} featureName Starts the sheet's sentence, for example "Hosting a session".
 */
export function useTierGate(featureName) {
  const isPaid = hasPaidTier(useCurrentUser());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The upgrade was granted while the sheet was open.
  if (isPaid && isSheetOpen) setIsSheetOpen(false);

  function runIfPaid(action) {
    if (isPaid) action();
    else setIsSheetOpen(true);
  }

  const upgradeSheet = (
    <UpgradeSheet
      visible={isSheetOpen}
      featureName={featureName}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { isPaid, runIfPaid, upgradeSheet };
}
