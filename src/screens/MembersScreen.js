import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MemberList } from '../components/members/MemberList.js';
import { SentInvitationList } from '../components/members/SentInvitationList.js';
import { Button } from '../components/ui/Button.js';
import { SearchField } from '../components/ui/SearchField.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useSearchText } from '../components/ui/useSearchText.js';
import { useCurrentUser } from '../data/currentUser.js';

const SEGMENTS = [
  { value: 'joined', label: 'Joined' },
  { value: 'invited', label: 'Invited' },
];

export function MembersScreen() {
  const navigation = useNavigation();
  const { organisation } = useCurrentUser();
  const [segment, setSegment] = useState('joined');
  const { search, fieldProps } = useSearchText();
  const openInvitationForm = () => navigation.navigate('InviteMembers');

  return (
    <StackScreen
      title="Members"
      subtitle={organisation?.name}
      scroll={false}
      action={
        <Button pill variant="onBrand" icon="plus" label="Invite" onPress={openInvitationForm} />
      }
      toolbar={
        <>
          <SegmentedControl
            label="Members"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'joined' && <SearchField label="Search by name or email" {...fieldProps} />}
        </>
      }
    >
      {segment === 'joined' ? (
        <MemberList search={search} />
      ) : (
        <SentInvitationList onInvite={openInvitationForm} />
      )}
    </StackScreen>
  );
}
