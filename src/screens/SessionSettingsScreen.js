import { useSessionQuery } from '../components/sessions/api.js';
import { SessionForm } from '../components/sessions/SessionForm.js';
import { useSessionSettingsForm } from '../components/sessions/useSessionSettingsForm.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function SessionSettingsScreen({ route }) {
  const query = useSessionQuery(route.params.sessionId);
  return (
    <StackScreen title="Session settings" subtitle={query.data?.title} scroll={false}>
      <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="The settings didn't load">
        {(session) => <SettingsForm session={session} />}
      </QueryState>
    </StackScreen>
  );
}

function SettingsForm({ session }) {
  const form = useSessionSettingsForm(session);
  return <SessionForm form={form} session={session} submitLabel="Save changes" />;
}
