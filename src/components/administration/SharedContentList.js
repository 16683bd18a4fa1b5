import { formatSize } from '../content/contentLabels.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { PagedList } from '../ui/PagedList.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { useAction } from '../ui/useAction.js';
import { deleteSharedContent, useSharedContentQuery } from './api.js';

export function SharedContentList() {
  const query = useSharedContentQuery();
  const { runAction, pendingKey } = useAction(['content']);

  function deleteItem(item) {
    runAction({
      key: item.id,
      question: {
        title: `Delete ${item.title}?`,
        message:
          "It will disappear for its owner too, and from any session or world that uses it. This can't be undone.",
        confirmLabel: 'Delete',
        destructive: true,
      },
      sendRequest: () => deleteSharedContent(item.id),
      successMessage: 'Item deleted',
    });
  }

  function renderItem({ item }) {
    return (
      <ListRow
        leading={<Thumbnail imageUrl={item.thumbnailUrl} />}
        title={item.title}
        subtitle={`${item.ownerName} · ${formatSize(item.sizeBytes)}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${item.title}`}
            loading={pendingKey === item.id}
            onPress={() => deleteItem(item)}
          />
        }
      />
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      errorTitle="The content didn't load"
      empty={
        <EmptyState
          icon="cube-outline"
          title="Nothing shared yet"
          message="Models, images and videos that members share with the organisation appear here."
        />
      }
    />
  );
}
