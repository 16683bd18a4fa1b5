import {
  EVENT_DESCRIPTION_LENGTH,
  EVENT_KINDS,
  MAX_EVENT_CAPACITY,
} from '@rotunda/protocol/events.js';
import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { ScopePicker } from '../../content/ScopePicker.js';
import { LocationField } from '../../locations/LocationField.js';
import { ScrollBody } from '../../ui/ScrollBody.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { SubmitButton } from '../../ui/SubmitButton.js';
import { TextField } from '../../ui/TextField.js';
import { KIND_LABELS } from '../eventText.js';
import { ScheduleFields } from './ScheduleFields.js';
import { useEventForm } from './useEventForm.js';

const KIND_OPTIONS = EVENT_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));
const VISIBILITY_DESCRIPTIONS = { private: 'Only the people that you invite' };

/** Fills a StackScreen that has `scroll={false}`. Without `editedEvent`, it creates an event. */
export function EventForm({ initialValues, editedEvent }) {
  const form = useEventForm(initialValues, editedEvent);

  return (
    <ScrollBody
      footer={
        <SubmitButton
          form={form}
          label={editedEvent ? 'Save changes' : 'Schedule event'}
          summarizesErrors
        />
      }
    >
      <SegmentedControl
        label="Kind of event"
        options={KIND_OPTIONS}
        {...form.getControlProps('kind')}
      />
      <TextField
        label="Title"
        placeholder="What is it called?"
        maxCharacters={TITLE_LENGTH.max}
        enterKeyHint="done"
        {...form.getFieldProps('title')}
      />
      <ScheduleFields form={form} />
      <LocationField error={form.errors.location} {...form.getControlProps('location')} />
      <ScopePicker
        label="Who can come"
        descriptions={VISIBILITY_DESCRIPTIONS}
        {...form.getControlProps('visibility')}
      />
      <TextField
        label="Guest limit"
        hint={`Up to ${MAX_EVENT_CAPACITY} guests, besides you.`}
        inputMode="numeric"
        selectTextOnFocus
        {...form.getFieldProps('capacity')}
      />
      <TextField
        multiline
        label="Description"
        placeholder="What will happen? (optional)"
        maxCharacters={EVENT_DESCRIPTION_LENGTH.max}
        {...form.getFieldProps('description')}
      />
    </ScrollBody>
  );
}
