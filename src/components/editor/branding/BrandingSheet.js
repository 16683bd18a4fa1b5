import { useForm } from '../../ui/useForm.js';
import { useEditor } from '../editorContext.js';
import { FormSheet } from '../sheets/FormSheet.js';
import { BrandingFields } from './BrandingFields.js';
import { getBrandingValues, parseBranding, validateBranding } from './brandingForm.js';

export function BrandingSheet(sheetProps) {
  const { document, updateDocument } = useEditor();
  const form = useForm({
    initialValues: getBrandingValues(document),
    validate: validateBranding,
    onSubmit: (values) => {
      sheetProps.onClose();
      updateDocument(parseBranding(values));
    },
  });
  return (
    <FormSheet title="Name, colour and logo" submitLabel="Save" form={form} {...sheetProps}>
      <BrandingFields form={form} />
    </FormSheet>
  );
}
