import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { parseEventLink } from '../events/eventLinks.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { Grid } from '../ui/Grid.js';
import { Sheet } from '../ui/Sheet.js';
import { TextField } from '../ui/TextField.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { preloadInvite } from './api.js';
import { getInviteTextError, parseInviteToken } from './inviteText.js';

async function resolveRoute(text) {
  const eventParams = parseEventLink(text);
  if (eventParams) return { name: 'Event', params: eventParams };
  const token = parseInviteToken(text);
  await preloadInvite(token);
  return { name: 'Invite', params: { token } };
}

/** Opens the invite in pasted text. The text stays in the field when the sheet is closed. */
export function PasteInviteSheet({ visible, onClose }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { text: '' },
    validate: ({ text }) => ({ text: getInviteTextError(text) }),
    onSubmit: openInvite,
    fieldByErrorCode: { not_found: 'text' },
  });

  async function openInvite({ text }) {
    const { name, params } = await resolveRoute(text);
    form.resetForm();
    onClose();
    navigation.navigate(name, params);
  }

  async function pasteText() {
    const text = await getStringAsync();
    if (text) form.setValue('text', text);
    else showToast('There is nothing to paste. Copy the invite first.');
  }

  return (
    <Sheet
      visible={visible}
      title="Use an invite"
      subtitle="Paste the link, or the whole message that it came in."
      onClose={onClose}
      footer={
        <>
          <FieldError message={form.submitError} />
          <Grid>
            <Button variant="outline" icon="content-paste" label="Paste" onPress={pasteText} />
            <Button label="Continue" loading={form.isSubmitting} onPress={form.submitForm} />
          </Grid>
        </>
      }
    >
      <TextField
        multiline
        label="Invite link"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('text')}
      />
    </Sheet>
  );
}
