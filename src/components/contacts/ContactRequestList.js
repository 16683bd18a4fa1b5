import { EmptyState } from '../ui/EmptyState.js';
import { useContactRequestsQuery } from './api.js';
import { CardList } from './CardList.js';

export function ContactRequestList() {
  return (
    <CardList
      query={useContactRequestsQuery()}
      errorTitle="Your requests didn't load"
      empty={
        <EmptyState
          icon="card-account-mail-outline"
          title="No open requests"
          message="Requests that you send or receive wait here for an answer."
        />
      }
    />
  );
}
