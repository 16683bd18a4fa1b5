import { useNavigation } from '@react-navigation/native';
import { invalidateResources } from '../../../data/queryClient.js';
import { useForm } from '../../ui/useForm.js';
import { useToast } from '../../ui/useToast.js';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard.js';
import { EVENTS_RESOURCE, createEvent, updateEvent } from '../api.js';
import { useEnableReminders } from '../useEventReminders.js';
import { getChangedFields, getRequestFields, validateValues } from './eventFormValues.js';

/** Creates an event, or with `editedEvent` changes that one, and then shows its page. */
export function useEventForm(initialValues, editedEvent) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const enableReminders = useEnableReminders();

  function saveEvent(values) {
    if (!editedEvent) return createEvent(getRequestFields(values));
    const changes = getChangedFields(values, initialValues);
    return Object.keys(changes).length > 0 ? updateEvent(editedEvent.id, changes) : editedEvent;
  }

  async function submitValues(values) {
    const event = await saveEvent(values);
    invalidateResources([EVENTS_RESOURCE]);
    enableReminders();
    showToast(editedEvent ? 'Changes saved' : 'Event scheduled', { tone: 'success' });
    // After Back during the request, `popTo` would replace the tabs.
    if (navigation.isFocused()) navigation.popTo('Event', { eventId: event.id });
  }

  const form = useForm({
    initialValues,
    validate: (values) =>
      validateValues(values, { now: new Date(), rsvpCount: editedEvent?.rsvpCount }),
    onSubmit: submitValues,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return form;
}
