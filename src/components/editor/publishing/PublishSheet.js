import { findDraftProblems } from '@rotunda/protocol/draftProblems.js';
import { useIsOffline } from '../../../data/connectivity.js';
import { ScopePicker } from '../../content/ScopePicker.js';
import { CoverCard } from '../../ui/CoverCard.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Section } from '../../ui/Section.js';
import { Sheet } from '../../ui/Sheet.js';
import { SubmitButton } from '../../ui/SubmitButton.js';
import { SwitchRow } from '../../ui/SwitchRow.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { usePublishForm } from './usePublishForm.js';

const SCOPE_DESCRIPTIONS = { private: 'You, your admins and the guests you invite' };

/** Lists what the server would refuse. A row selects the item that it is about. */
function ProblemList({ onClose }) {
  const { document, resources } = useEditor();
  const { focusItem } = useItemActions();
  // Offline, content that cannot be loaded would be reported as deleted.
  const isOffline = useIsOffline();
  const problems = findDraftProblems(document, resources);
  if (isOffline || problems.length === 0) return null;

  function showItem(itemId) {
    onClose();
    focusItem(document.items.find(({ id }) => id === itemId));
  }

  return (
    <Section title="Fix before publishing">
      <ListGroup>
        {problems.map(({ itemId, message }) => (
          <ListRow
            key={`${itemId}:${message}`}
            icon="alert-circle-outline"
            tone="error"
            title={message}
            titleLineCount={4}
            onPress={itemId ? () => showItem(itemId) : undefined}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** @param {{ cover: { uri: string, formPart: unknown } | null }} props A picture of the editor's view. */
export function PublishSheet({ cover, visible, onClose }) {
  const { document } = useEditor();
  const form = usePublishForm(cover);

  /** Keeps the choices, and clears a refusal that the next edits can make obsolete. */
  function closeSheet() {
    form.resetForm(form.values);
    onClose();
  }

  const footer = <SubmitButton form={form} label="Publish world" />;
  return (
    <Sheet
      visible={visible}
      title="Publish"
      subtitle="Live sessions keep the version they started with."
      footer={footer}
      onClose={closeSheet}
    >
      <ProblemList onClose={closeSheet} />
      {cover && (
        <CoverCard
          large
          imageUrl={cover.uri}
          title={document.name}
          greyed={!form.values.usesNewCover}
        />
      )}
      <ScopePicker
        label="Who can visit"
        descriptions={SCOPE_DESCRIPTIONS}
        value={form.values.scope}
        onChange={(scope) => form.setValue('scope', scope)}
      />
      {cover && (
        <ListGroup>
          <SwitchRow
            icon="camera-outline"
            title="Use this view as the cover"
            subtitle="Move the camera first for another"
            value={form.values.usesNewCover}
            onChange={(usesNewCover) => form.setValue('usesNewCover', usesNewCover)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
