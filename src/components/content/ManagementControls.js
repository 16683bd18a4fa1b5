import { ListRow } from '../ui/ListRow.js';
import { ContentFormSheet } from './ContentFormSheet.js';
import { SCOPES } from './contentLabels.js';

// `actions` is the result of `useContentActions` or `useRecordingActions`.

export function RenameRow({ actions }) {
  return <ListRow icon="pencil-outline" title="Rename" onPress={actions.startEditing} />;
}

export function ScopeRow({ actions, scope }) {
  const { icon, label } = SCOPES[scope];
  return (
    <ListRow icon={icon} title="Who can see it" value={label} onPress={actions.startEditing} />
  );
}

export function DeleteRow({ actions, value }) {
  return (
    <ListRow
      destructive
      icon="trash-can-outline"
      title="Delete"
      value={value}
      disabled={actions.isDeleting}
      onPress={actions.confirmDeletion}
    />
  );
}

export function EditDetailsSheet({ actions, ...formSheetProps }) {
  return (
    <ContentFormSheet
      visible={actions.isEditing}
      onClose={actions.stopEditing}
      title="Edit details"
      submitLabel="Save"
      form={actions.form}
      {...formSheetProps}
    />
  );
}
