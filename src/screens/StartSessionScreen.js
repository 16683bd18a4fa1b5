import { usePlazasQuery } from '../components/explore/usePlazasQuery.js';
import { LocationField } from '../components/locations/LocationField.js';
import { SessionForm } from '../components/sessions/SessionForm.js';
import { useStartSessionForm } from '../components/sessions/useStartSessionForm.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function StartSessionScreen() {
  const defaultLocation = usePlazasQuery().data?.items[0] ?? null;
  const form = useStartSessionForm(defaultLocation);
  return (
    <StackScreen title="Start a session" subtitle="You can change all this later" scroll={false}>
      <SessionForm form={form} submitLabel="Start session">
        <LocationField
          value={form.values.location ?? defaultLocation}
          error={form.errors.location}
          onChange={(location) => form.setValue('location', location)}
        />
      </SessionForm>
    </StackScreen>
  );
}
