import { useOwnCardQuery } from '../components/contacts/api.js';
import { OwnCardForm } from '../components/contacts/OwnCardForm.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function OwnCardScreen() {
  const query = useOwnCardQuery();
  return (
    <StackScreen title="My card" subtitle="What people see when they tap you" scroll={false}>
      <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="Your card didn't load">
        {(savedFields) => <OwnCardForm savedFields={savedFields} />}
      </QueryState>
    </StackScreen>
  );
}
