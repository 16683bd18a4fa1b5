import { useState } from 'react';
import { formatDaysLeft } from '../../global/formatters.js';
import { ADMINISTRATION_RESOURCE, useAdministrationList } from '../administration/api.js';
import { TierBadge } from '../administration/TierBadge.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedList } from '../ui/PagedList.js';
import { useAction } from '../ui/useAction.js';
import { inviteMembers, withdrawInvitation } from './api.js';

export function SentInvitationList({ onInvite }) {
  const query = useAdministrationList('/organisation/invitations');
  const { runAction } = useAction([ADMINISTRATION_RESOURCE]);
  const [selectedInvitation, setSelectedInvitation] = useState(null);

  function resendInvitation({ email, tier }) {
    runAction({
      sendRequest: () => inviteMembers({ emails: email, tier }),
      successMessage: 'Invitation sent again',
    });
  }

  function confirmWithdrawal({ id, email }) {
    runAction({
      question: {
        title: 'Withdraw this invitation?',
        message: `${email} won't be able to accept it.`,
        confirmLabel: 'Withdraw',
        destructive: true,
      },
      sendRequest: () => withdrawInvitation(id),
      successMessage: 'Invitation withdrawn',
    });
  }

  function renderInvitation({ item: invitation }) {
    return (
      <ListRow
        title={invitation.email}
        subtitle={formatDaysLeft(invitation.expiresAt)}
        accessory={<TierBadge tier={invitation.tier} />}
        onPress={() => setSelectedInvitation(invitation)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderInvitation}
        errorTitle="The invitations didn't load"
        empty={
          <EmptyState
            icon="email-outline"
            title="No open invitations"
            message="People you invite stay here until they answer."
            actionLabel="Invite people"
            onAction={onInvite}
          />
        }
      />
      <ActionSheet
        visible={selectedInvitation !== null}
        title={selectedInvitation?.email}
        onClose={() => setSelectedInvitation(null)}
        actions={[
          {
            label: 'Send again',
            icon: 'email-sync-outline',
            onPress: () => resendInvitation(selectedInvitation),
          },
          {
            label: 'Withdraw invitation',
            icon: 'email-remove-outline',
            destructive: true,
            onPress: () => confirmWithdrawal(selectedInvitation),
          },
        ]}
      />
    </>
  );
}
