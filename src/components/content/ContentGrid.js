import { useWindowDimensions } from 'react-native';
import { sizes } from '../../global/theme.js';
import { CardSkeleton } from '../ui/CardSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { useIsTextLarge } from '../ui/useIsTextLarge.js';
import { ContentCard } from './ContentCard.js';

const CARD_HEIGHT = 162;

/** A PagedList of ContentCards for a `useContentList` query. */
export function ContentGrid({ onSelect, ...listProps }) {
  const maxColumnCount = useWindowDimensions().width < sizes.maxContentWidth ? 2 : 3;
  const columnCount = useIsTextLarge() ? maxColumnCount - 1 : maxColumnCount;
  return (
    <PagedList
      columnCount={columnCount}
      renderItem={({ item }) => <ContentCard item={item} onPress={() => onSelect(item)} />}
      skeleton={<CardSkeleton cardCount={6} columnCount={columnCount} cardHeight={CARD_HEIGHT} />}
      errorTitle="The library didn't load"
      offlineTitle="The library needs a connection"
      {...listProps}
    />
  );
}
