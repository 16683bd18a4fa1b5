import { sizes } from '../../global/theme.js';
import { CardSkeleton } from './CardSkeleton.js';
import { ListSkeleton } from './ListSkeleton.js';
import { ScrollBody } from './ScrollBody.js';

/** A placeholder shaped like a card above rows, for a frame that has `scroll={false}`. */
export function DetailSkeleton() {
  return (
    <ScrollBody>
      <CardSkeleton cardCount={1} columnCount={1} />
      <ListSkeleton leadingSize={sizes.iconTile} />
    </ScrollBody>
  );
}
