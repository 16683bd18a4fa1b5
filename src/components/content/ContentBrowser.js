import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { hasPaidTier } from '@rotunda/protocol/permissions.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../data/currentUser.js';
import { sizes, spacing } from '../../global/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { SearchField } from '../ui/SearchField.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { useDebouncedValue } from '../ui/useDebouncedValue.js';
import { useContentList } from './api.js';
import { ContentGrid } from './ContentGrid.js';
import { CONTENT_TYPES } from './contentLabels.js';

const SOURCES = [
  { value: 'mine', label: 'Mine' },
  { value: 'org', label: 'Organisation' },
  { value: 'public', label: 'Public' },
];
const EMPTY_MESSAGES = {
  mine: 'What you upload in the Create tab appears here.',
  org: 'What your colleagues share with your organisation appears here.',
  public: 'What members share with everyone appears here.',
};
const MIXED_TYPES = { pluralNoun: 'content', icon: 'folder-outline' };

function NoContent({ source, types, search }) {
  if (search) {
    return (
      <EmptyState
        icon="magnify"
        title={`Nothing matches “${search}”`}
        message="Check the spelling, or try a shorter word."
      />
    );
  }
  const { pluralNoun, icon } = types?.length === 1 ? CONTENT_TYPES[types[0]] : MIXED_TYPES;
  return <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={EMPTY_MESSAGES[source]} />;
}

/** Searches the ready items of `types` (by default all) that are the user's, their organisation's or public. */
export function ContentBrowser({ types, initialSource, onSelect }) {
  const user = useCurrentUser();
  const sources = SOURCES.filter(({ value }) => value !== 'org' || user.orgId);
  const [source, setSource] = useState(initialSource ?? (hasPaidTier(user) ? 'mine' : 'public'));
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText).trim();
  const query = useContentList({ source, types, search });

  return (
    <>
      <View style={styles.filters}>
        <SegmentedControl
          label="Whose content"
          options={sources}
          value={source}
          onChange={setSource}
        />
        <SearchField
          label="Search by title"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={TITLE_LENGTH.max}
        />
      </View>
      <ContentGrid
        key={source}
        query={query}
        onSelect={onSelect}
        empty={<NoContent source={source} types={types} search={search} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.small,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.medium,
  },
});
