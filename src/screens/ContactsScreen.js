import { useState } from 'react';
import { useContactCountsQuery } from '../components/contacts/api.js';
import { ContactList } from '../components/contacts/ContactList.js';
import { ContactRequestList } from '../components/contacts/ContactRequestList.js';
import { SegmentedControl } from '../components/ui/SegmentedControl.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function ContactsScreen() {
  const requestCount = useContactCountsQuery().data?.receivedRequestCount ?? 0;
  const [segment, setSegment] = useState(requestCount > 0 ? 'requests' : 'contacts');
  const options = [
    { value: 'contacts', label: 'Contacts' },
    { value: 'requests', label: requestCount > 0 ? `Requests · ${requestCount}` : 'Requests' },
  ];
  return (
    <StackScreen
      title="Contacts"
      scroll={false}
      toolbar={
        <SegmentedControl label="Show" options={options} value={segment} onChange={setSegment} />
      }
    >
      {segment === 'contacts' ? <ContactList /> : <ContactRequestList />}
    </StackScreen>
  );
}
