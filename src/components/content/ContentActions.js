import { useCurrentUser } from '../../data/currentUser.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ContentFormSheet } from './ContentFormSheet.js';
import { SCOPES } from './contentLabels.js';
import { useContentActions } from './useContentActions.js';

/** What the owner, or an admin of an org item's organisation, can do with `item`. */
export function ContentActions({ item, onDeleted }) {
  const isOwner = useCurrentUser().id === item.ownerId;
  const actions = useContentActions(item, onDeleted);
  const scope = SCOPES[item.scope];

  return (
    <>
      <ListGroup>
        <ListRow icon="pencil-outline" title="Rename" onPress={actions.startEditing} />
        {isOwner && (
          <ListRow
            icon={scope.icon}
            title="Who can see it"
            value={scope.label}
            onPress={actions.startEditing}
          />
        )}
        <ListRow
          destructive
          icon="trash-can-outline"
          title="Delete"
          disabled={actions.isDeleting}
          onPress={actions.confirmDeletion}
        />
      </ListGroup>
      <ContentFormSheet
        visible={actions.isEditing}
        onClose={actions.stopEditing}
        title="Edit details"
        submitLabel="Save"
        form={actions.form}
        canChangeScope={isOwner}
      />
    </>
  );
}
