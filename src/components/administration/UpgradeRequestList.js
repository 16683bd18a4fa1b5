import { TIER_LABELS, getUpgradeTiers } from '@rotunda/protocol/organisations.js';
import { useState } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';
import { getAccountName } from '../../global/formatters.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { useAction } from '../ui/useAction.js';
import {
  ADMINISTRATION_RESOURCE,
  approveUpgradeRequest,
  declineUpgradeRequest,
  useAdministrationList,
} from './api.js';
import { RequestCard } from './RequestCard.js';
import { RequestList } from './RequestList.js';
import { TierBadge } from './TierBadge.js';
import { TierPicker } from './TierPicker.js';

export function UpgradeRequestList({ role }) {
  const query = useAdministrationList('/upgrade-requests', { role });
  const { organisation } = useCurrentUser();
  const { runAction, pendingKey } = useAction([ADMINISTRATION_RESOURCE]);
  const [approval, setApproval] = useState(null);

  function startApproval(request) {
    const tiers = getUpgradeTiers(request.user.tier, role === 'admin' ? organisation : null);
    setApproval({ request, tiers, tier: tiers[0] });
  }

  function approveRequest({ request, tier }) {
    setApproval(null);
    runAction({
      key: request.id,
      sendRequest: () => approveUpgradeRequest(request.id, tier),
      successMessage: `${getAccountName(request.user)} now has ${TIER_LABELS[tier]}.`,
    });
  }

  function declineRequest(request) {
    runAction({
      key: request.id,
      question: {
        title: 'Decline this request?',
        message: `We'll tell ${getAccountName(request.user)} by email. They can ask again.`,
        confirmLabel: 'Decline request',
        destructive: true,
      },
      sendRequest: () => declineUpgradeRequest(request.id),
      successMessage: 'Request declined',
    });
  }

  function renderRequest({ item: request }) {
    const name = getAccountName(request.user);
    const isPending = pendingKey === request.id;
    return (
      <RequestCard request={request} badge={<TierBadge tier={request.user.tier} />}>
        <Button
          pill
          variant="outline"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          disabled={isPending}
          onPress={() => declineRequest(request)}
        />
        <Button
          pill
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          disabled={isPending}
          onPress={() => startApproval(request)}
        />
      </RequestCard>
    );
  }

  return (
    <>
      <RequestList
        query={query}
        renderItem={renderRequest}
        emptyTitle="No upgrade requests"
        emptyMessage="When someone asks to host and build, they'll appear here."
      />
      <Sheet
        visible={approval !== null}
        title={approval && `Upgrade ${getAccountName(approval.request.user)}`}
        onClose={() => setApproval(null)}
        footer={
          approval && (
            <Button
              label={`Give ${TIER_LABELS[approval.tier]}`}
              onPress={() => approveRequest(approval)}
            />
          )
        }
      >
        {approval && (
          <TierPicker
            tiers={approval.tiers}
            value={approval.tier}
            onChange={(tier) => setApproval({ ...approval, tier })}
          />
        )}
      </Sheet>
    </>
  );
}
