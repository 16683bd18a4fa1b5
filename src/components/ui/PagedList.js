import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { BottomInsetContext } from './contentInset.js';
import { ErrorState } from './ErrorState.js';
import { hasUsableData, QueryState } from './QueryState.js';
import { useRefreshControl } from './useRefreshControl.js';

const CELL_PADDING = spacing.tiny;

/**
 * A virtualised list of a `usePagedQuery` result, with every query state, pull to refresh and
 * loading on scroll. It fills a frame or Sheet that has `scroll={false}`.
 *
 * One column draws its ListRows as a ListGroup. With `grouped={false}` or several columns, the
 * items are spaced as cards. `renderItem` receives `{ item, index }`.
 */
export function PagedList({
  query,
  renderItem,
  header,
  columnCount = 1,
  grouped = columnCount === 1,
  skeleton,
  empty = null,
  errorTitle,
  offlineTitle,
  ...listProps
}) {
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(query.refetch);
  const items = hasUsableData(query) ? query.data.items : [];
  const cellPadding = grouped ? 0 : CELL_PADDING;

  function renderCell(cell) {
    if (!grouped) return <View style={styles.cardCell}>{renderItem(cell)}</View>;
    const isFirst = cell.index === 0;
    return (
      <View
        style={[
          styles.rowCell,
          isFirst && styles.firstCell,
          cell.index === items.length - 1 && styles.lastCell,
        ]}
      >
        <View style={isFirst && styles.clippedSeparator}>{renderItem(cell)}</View>
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={(item) => item.id}
      numColumns={columnCount}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: sizes.screenPadding - cellPadding,
        paddingHorizontal: sizes.screenPadding - cellPadding,
        paddingBottom: bottomInset,
      }}
      ListHeaderComponent={
        header && <View style={[styles.header, { padding: cellPadding }]}>{header}</View>
      }
      ListEmptyComponent={
        <View style={{ padding: cellPadding }}>
          <QueryState
            query={query}
            skeleton={skeleton}
            errorTitle={errorTitle}
            offlineTitle={offlineTitle}
          >
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={<NextPageState query={query} />}
      {...listProps}
    />
  );
}

function NextPageState({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.action} style={styles.spinner} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <ErrorState error={query.error} title="The rest didn't load" onRetry={query.fetchNextPage} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.large, marginBottom: spacing.small },
  cardCell: { padding: CELL_PADDING },
  rowCell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  clippedSeparator: { marginTop: -1 },
  spinner: { padding: spacing.large },
});
