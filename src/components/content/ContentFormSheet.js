import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { Sheet } from '../ui/Sheet.js';
import { SubmitButton } from '../ui/SubmitButton.js';
import { TextField } from '../ui/TextField.js';
import { useConfirmDiscard } from '../ui/useConfirmDiscard.js';
import { ScopePicker } from './ScopePicker.js';

/** Shows a `useContentForm` form. */
export function ContentFormSheet({
  form,
  submitLabel,
  canChangeScope = true,
  scopeDescriptions,
  onClose,
  ...sheetProps
}) {
  const closeSheet = useConfirmDiscard(form.hasUnsavedChanges, onClose);
  const footer = <SubmitButton form={form} label={submitLabel} />;

  return (
    <Sheet onClose={closeSheet} footer={footer} {...sheetProps}>
      <TextField
        label="Title"
        maxCharacters={TITLE_LENGTH.max}
        enterKeyHint="done"
        {...form.getFieldProps('title')}
      />
      {canChangeScope && (
        <ScopePicker
          value={form.values.scope}
          descriptions={scopeDescriptions}
          onChange={(scope) => form.setValue('scope', scope)}
        />
      )}
    </Sheet>
  );
}
