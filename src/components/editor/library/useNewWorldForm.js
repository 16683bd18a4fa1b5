import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../ui/useForm.js';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard.js';
import { createLocation } from '../api.js';
import { getBrandingValues, parseBranding, validateBranding } from '../branding/brandingForm.js';

const INITIAL_VALUES = { ...getBrandingValues(), templateId: 'workshop' };

export function useNewWorldForm() {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validateBranding,
    onSubmit: async (values) => {
      const { id } = await createLocation({
        ...parseBranding(values),
        templateId: values.templateId,
      });
      // After Back during the request, `replace` would remove the tabs.
      if (navigation.isFocused()) navigation.replace('WorldEditor', { locationId: id });
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return form;
}
