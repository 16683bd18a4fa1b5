import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { useConfirmDiscard } from '../../ui/useConfirmDiscard.js';

/** A Sheet with the submit button of a `useForm` form. It asks before it discards typed text. */
export function FormSheet({ form, submitLabel, onClose, ...sheetProps }) {
  const closeSheet = useConfirmDiscard(form.hasUnsavedChanges, onClose);
  return (
    <Sheet
      onClose={closeSheet}
      footer={<Button label={submitLabel} onPress={form.submitForm} />}
      {...sheetProps}
    />
  );
}
