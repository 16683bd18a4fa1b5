import { getItemTextErrors } from '@rotunda/protocol/draftProblems.js';
import {
  ITEM_NAME_LENGTH,
  NOTES_LENGTH,
  PERSONA_LENGTH,
} from '@rotunda/protocol/locationDrafts.js';
import { normalizeLine } from '@rotunda/protocol/text.js';
import { AppearanceOptions } from '../../avatarSetup/AppearanceOptions.js';
import { TextField } from '../../ui/TextField.js';
import { useForm } from '../../ui/useForm.js';
import { FormSheet } from './FormSheet.js';

export function CharacterSheet({ item, onSubmit, ...sheetProps }) {
  const form = useForm({
    initialValues: {
      name: item.name,
      persona: item.persona,
      notes: item.notes,
      avatar: item.avatar,
    },
    validate: (values) => getItemTextErrors({ ...item, ...values }),
    onSubmit: (values) => {
      sheetProps.onClose();
      onSubmit({ ...values, name: normalizeLine(values.name) });
    },
  });
  const { avatar } = form.values;

  return (
    <FormSheet title="AI character" form={form} {...sheetProps}>
      <TextField
        label="Name"
        autoCapitalize="words"
        maxCharacters={ITEM_NAME_LENGTH.max}
        {...form.getFieldProps('name')}
      />
      <TextField
        multiline
        label="Persona"
        hint="Who it is and how it talks."
        maxCharacters={PERSONA_LENGTH.max}
        {...form.getFieldProps('persona')}
      />
      <TextField
        multiline
        label="Notes"
        placeholder="Lunch is at 12:30 in the foyer."
        hint="One fact a line. It can repeat any of them to a visitor who asks."
        maxCharacters={NOTES_LENGTH.max}
        {...form.getFieldProps('notes')}
      />
      <AppearanceOptions
        avatar={avatar}
        onChange={(fieldName, value) => form.setValue('avatar', { ...avatar, [fieldName]: value })}
      />
    </FormSheet>
  );
}
