import { EmptyState } from '../ui/EmptyState.js';
import { SearchField } from '../ui/SearchField.js';
import { useSearchText } from '../ui/useSearchText.js';
import { useContactsQuery } from './api.js';
import { CardList } from './CardList.js';

export function ContactList() {
  const { search, fieldProps } = useSearchText();
  const query = useContactsQuery(search);
  const hasNoContacts = !search && query.data?.items.length === 0;
  return (
    <CardList
      query={query}
      errorTitle="Your contacts didn't load"
      header={hasNoContacts ? null : <SearchField label="Search contacts" {...fieldProps} />}
      empty={
        search ? (
          <EmptyState
            icon="magnify"
            title="No contacts match"
            message="Try a name, a job title or an organisation."
          />
        ) : (
          <EmptyState
            icon="account-multiple-outline"
            title="No contacts yet"
            message="In any session, tap a person and choose Exchange contact details."
          />
        )
      }
    />
  );
}
