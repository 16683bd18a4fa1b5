import { useState } from 'react';
import { SharedContentList } from '../components/administration/SharedContentList.js';
import { StorageOverview } from '../components/administration/StorageOverview.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentUser } from '../data/currentUser.js';

const SEGMENTS = [
  { value: 'content', label: 'Content' },
  { value: 'storage', label: 'Storage' },
];

export function OrganisationContentScreen() {
  const { organisation } = useCurrentUser();
  const [segment, setSegment] = useState('content');
  return (
    <StackScreen
      title="Content and storage"
      subtitle={organisation?.name}
      scroll={segment === 'storage'}
      toolbar={
        <SegmentedControl
          label="Content and storage"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'content' ? <SharedContentList /> : <StorageOverview />}
    </StackScreen>
  );
}
