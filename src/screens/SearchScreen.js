import { SearchResults } from '../components/explore/SearchResults.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { SearchField } from '../components/ui/SearchField.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useSearchText } from '../components/ui/useSearchText.js';

export function SearchScreen() {
  const { search, fieldProps } = useSearchText();
  return (
    <StackScreen
      title="Search"
      toolbar={<SearchField autoFocus label="Search places and sessions" {...fieldProps} />}
    >
      {search ? (
        <SearchResults search={search} />
      ) : (
        <EmptyState
          icon="magnify"
          title="Find somewhere to go"
          message="Type the name of a live session, a plaza or an organisation's world."
        />
      )}
    </StackScreen>
  );
}
