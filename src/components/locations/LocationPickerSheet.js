import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../global/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedList } from '../ui/PagedList.js';
import { RadioRow } from '../ui/RadioRow.js';
import { SearchField } from '../ui/SearchField.js';
import { Sheet } from '../ui/Sheet.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { useSearchText } from '../ui/useSearchText.js';
import { describeLocation } from './locationText.js';
import { useLocationsQuery } from './useLocationsQuery.js';

/**
 * A searchable list of the locations that the user may see. `onSelect(location)` receives the API's
 * Location object and does not close the sheet.
 *
 * @param {object} props Other props go to the Sheet.
 * @param {string | null} [props.selectedId] When given, the rows are radio buttons.
 * @param {string | null} [props.pendingId] Shows a spinner on that row, and disables every row.
 * @param {'plaza' | 'client'} [props.kind] Lists only this kind.
 */
export function LocationPickerSheet({ kind, selectedId, pendingId, onSelect, ...sheetProps }) {
  return (
    <Sheet title="Choose a place" scroll={false} {...sheetProps}>
      <LocationList kind={kind} selectedId={selectedId} pendingId={pendingId} onSelect={onSelect} />
    </Sheet>
  );
}

function LocationList({ kind, selectedId, pendingId, onSelect }) {
  const { search, fieldProps } = useSearchText();
  const query = useLocationsQuery({ search, kind });

  function renderLocation({ item: location }) {
    const rowProps = {
      leading: <Thumbnail imageUrl={location.coverUrl} />,
      title: location.name,
      subtitle: describeLocation(location),
      disabled: Boolean(pendingId),
      onPress: () => onSelect(location),
      ...(location.id === pendingId && { accessory: <ActivityIndicator color={colors.action} /> }),
    };
    if (selectedId === undefined) return <ListRow {...rowProps} />;
    return <RadioRow selected={location.id === selectedId} {...rowProps} />;
  }

  return (
    <>
      <SearchField label="Search places" style={styles.search} {...fieldProps} />
      <PagedList
        query={query}
        renderItem={renderLocation}
        errorTitle="The places didn't load"
        empty={
          search ? (
            <EmptyState icon="magnify" title="No places match" message="Try a shorter name." />
          ) : (
            <EmptyState
              icon="map-outline"
              title="No worlds to visit yet"
              message="They appear here when an organisation publishes one."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: sizes.screenPadding, marginTop: spacing.medium },
});
