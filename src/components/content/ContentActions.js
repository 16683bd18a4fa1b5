import { useCurrentUser } from '../../data/currentUser.js';
import { ListGroup } from '../ui/ListGroup.js';
import { DeleteRow, EditDetailsSheet, RenameRow, ScopeRow } from './ManagementControls.js';
import { useContentActions } from './useContentActions.js';

/** What the owner, or an admin of an org item's organisation, can do with `item`. */
export function ContentActions({ item, onDeleted }) {
  const isOwner = useCurrentUser().id === item.ownerId;
  const actions = useContentActions(item, onDeleted);

  return (
    <>
      <ListGroup>
        <RenameRow actions={actions} />
        {isOwner && <ScopeRow actions={actions} scope={item.scope} />}
        <DeleteRow actions={actions} />
      </ListGroup>
      <EditDetailsSheet actions={actions} canChangeScope={isOwner} />
    </>
  );
}
