import { hasPaidTier } from '@rotunda/protocol/permissions.js';
import { useState } from 'react';
import { RecordingList } from '../components/recordings/library/RecordingList.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentUser } from '../data/currentUser.js';

/** A user on the free tier has no Create tab, so their own recordings are listed here. */
function listFilters(user) {
  const ownSources = hasPaidTier(user) ? [] : ['mine'];
  return [
    { value: 'all', label: 'All', sources: [...ownSources, 'received', 'org', 'public'] },
    { value: 'received', label: 'Sent to you', sources: ['received'] },
    user.orgId && { value: 'org', label: 'Organisation', sources: ['org'] },
  ].filter(Boolean);
}

export function SharedRecordingsScreen() {
  const filters = listFilters(useCurrentUser());
  const [filterValue, setFilterValue] = useState('all');
  const filter = filters.find(({ value }) => value === filterValue) ?? filters[0];

  const toolbar = (
    <SegmentedControl
      label="Which recordings"
      options={filters}
      value={filter.value}
      onChange={setFilterValue}
    />
  );
  const empty = (
    <EmptyState
      icon="play-box-multiple-outline"
      title="Nothing shared yet"
      message="When a host shares a recording with you, you can walk around inside it from here."
    />
  );
  return (
    <StackScreen
      title="Shared with you"
      subtitle="Recordings you can watch"
      scroll={false}
      toolbar={toolbar}
    >
      <RecordingList sources={filter.sources} empty={empty} />
    </StackScreen>
  );
}
