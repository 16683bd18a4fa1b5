import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError, normalizeLine } from '@rotunda/protocol/text.js';
import { useForm } from '../ui/useForm.js';

/** The `{ title, scope }` form of an upload or an existing item. */
export function useContentForm(onSubmit) {
  return useForm({
    initialValues: { title: '', scope: 'private' },
    validate: ({ title }) => ({
      title: getLengthError(normalizeLine(title), TITLE_LENGTH, 'The title'),
    }),
    onSubmit: ({ title, scope }) => onSubmit({ title: normalizeLine(title), scope }),
  });
}
