import { getItemTextErrors } from '@rotunda/protocol/draftProblems.js';
import { ITEM_NAME_LENGTH, SIGN_TEXT_LENGTH } from '@rotunda/protocol/locationDrafts.js';
import { normalizeLine } from '@rotunda/protocol/text.js';
import { TextField } from '../../ui/TextField.js';
import { useForm } from '../../ui/useForm.js';
import { ITEM_KINDS } from '../itemText.js';
import { FormSheet } from './FormSheet.js';

const SIGN_FIELD = { fieldName: 'text', label: 'Text', range: SIGN_TEXT_LENGTH };
const NAME_FIELD = { fieldName: 'name', label: 'Name', range: ITEM_NAME_LENGTH };

/** Edits the text of a sign or the name of a region. */
export function ItemTextSheet({ item, onSubmit, ...sheetProps }) {
  const { fieldName, label, range } = item.kind === 'text' ? SIGN_FIELD : NAME_FIELD;
  const form = useForm({
    initialValues: { [fieldName]: item[fieldName] },
    validate: (values) => getItemTextErrors({ ...item, ...values }),
    onSubmit: (values) => {
      sheetProps.onClose();
      onSubmit({ [fieldName]: normalizeLine(values[fieldName]) });
    },
  });
  return (
    <FormSheet title={ITEM_KINDS[item.kind].label} form={form} {...sheetProps}>
      <TextField
        autoFocus
        label={label}
        maxCharacters={range.max}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps(fieldName)}
      />
    </FormSheet>
  );
}
