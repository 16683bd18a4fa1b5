import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { colors, sizes } from '../../global/theme.js';
import { AccountRow } from '../administration/AccountRow.js';
import { useAdministrationList } from '../administration/api.js';
import { TierBadge } from '../administration/TierBadge.js';
import { Badge } from '../ui/Badge.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Icon } from '../ui/Icon.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { MemberSheet } from './MemberSheet.js';

export function MemberList({ search }) {
  const query = useAdministrationList(
    '/organisation/members',
    { search },
    { placeholderData: keepPreviousData },
  );
  const [selectedId, setSelectedId] = useState(null);

  function renderMember({ item: member }) {
    return (
      <AccountRow
        account={member}
        titleAccessory={
          member.isOrgAdmin && (
            <Icon name="shield-account" label="Admin" size={sizes.iconSmall} color={colors.brand} />
          )
        }
        accessory={<MemberBadge member={member} />}
        onPress={() => setSelectedId(member.id)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderMember}
        skeleton={<ListSkeleton rowCount={6} leadingSize={sizes.portrait} />}
        errorTitle="The members didn't load"
        empty={
          <EmptyState
            icon="account-search-outline"
            title="Nobody matches that"
            message="Try part of a name or an email address."
          />
        }
      />
      <MemberSheet
        member={query.data?.items.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

function MemberBadge({ member }) {
  if (member.isDeletionPending) return <Badge tone="warning" label="Deleting" />;
  if (member.isSuspended) return <Badge tone="error" label="Suspended" />;
  return <TierBadge tier={member.tier} />;
}
