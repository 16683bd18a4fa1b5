import { Fragment } from 'react';
import { getErrorMessage } from '../../data/apiError.js';
import { Button } from './Button.js';
import { FieldError } from './FieldError.js';
import { ListGroup } from './ListGroup.js';
import { QueryState } from './QueryState.js';

/**
 * A ListGroup of a `usePagedQuery` result, for a list inside other scrolling content. A button named
 * `moreLabel` loads the next page. `renderItem(item)` returns a ListRow; other props go to QueryState.
 */
export function PagedGroup({ query, renderItem, moreLabel, ...stateProps }) {
  return (
    <QueryState query={query} {...stateProps}>
      {({ items }) => (
        <>
          <ListGroup>
            {items.map((item) => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
          </ListGroup>
          {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} />}
          {query.hasNextPage && (
            <Button
              pill
              variant="text"
              label={moreLabel}
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
