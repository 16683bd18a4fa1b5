import { Rect } from 'react-native-svg';
import { radii, spacing } from '../../global/theme.js';
import { COVER_CARD_HEIGHT } from './CoverCard.js';
import { Skeleton } from './Skeleton.js';

/** A placeholder shaped like a Grid of cards. */
export function CardSkeleton({
  cardCount = 4,
  columnCount = 2,
  cardHeight = COVER_CARD_HEIGHT,
  gap = spacing.small,
}) {
  const rowCount = Math.ceil(cardCount / columnCount);

  function renderCards(width) {
    const columnWidth = (width + gap) / columnCount;
    return Array.from({ length: cardCount }, (_, cardIndex) => (
      <Rect
        key={cardIndex}
        x={(cardIndex % columnCount) * columnWidth}
        y={Math.floor(cardIndex / columnCount) * (cardHeight + gap)}
        width={columnWidth - gap}
        height={cardHeight}
        rx={radii.card}
      />
    ));
  }

  return <Skeleton height={rowCount * (cardHeight + gap) - gap}>{renderCards}</Skeleton>;
}
