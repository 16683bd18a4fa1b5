import { STREAM_CLIENT_EVENTS, getStreamUrlError } from '@rotunda/protocol/streams.js';
import { requestEvent } from '../../../data/socketClient.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { TextField } from '../../ui/TextField.js';
import { useConfirmDiscard } from '../../ui/useConfirmDiscard.js';
import { useForm } from '../../ui/useForm.js';
import { useWorld } from '../../world/worldContext.js';
import { approveStreamHost } from '../presentingSlices.js';

export function StreamLinkSheet({ visible, screenObjectId, onClose }) {
  const world = useWorld();
  const form = useForm({
    initialValues: { url: '' },
    validate: ({ url }) => ({ url: getStreamUrlError(url) }),
    async onSubmit({ url }) {
      // Whoever typed the link is not asked whether to play it.
      const onResult = (stream) => approveStreamHost(world, stream);
      await requestEvent(STREAM_CLIENT_EVENTS.set, { screenObjectId, url }, { onResult });
      onClose();
    },
  });
  const requestClose = useConfirmDiscard(form.hasUnsavedChanges, onClose);

  return (
    <Sheet
      visible={visible}
      title="Stream from a link"
      onClose={requestClose}
      footer={
        <Button label="Start streaming" loading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <TextField
        label="Video link"
        icon="link-variant"
        placeholder="https://"
        hint="An .mp4 file or an .m3u8 live stream. Each phone plays it straight from that site."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('url')}
        error={form.errors.url ?? form.submitError}
      />
    </Sheet>
  );
}
