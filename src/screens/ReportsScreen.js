import { useRoute } from '@react-navigation/native';
import { useAdministrationList } from '../components/administration/api.js';
import { RequestList } from '../components/administration/RequestList.js';
import { ReportCard } from '../components/reportQueue/ReportCard.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function ReportsScreen() {
  const { role } = useRoute().params;
  const query = useAdministrationList('/reports', { role });
  return (
    <StackScreen title="Reports" subtitle="Waiting for review, oldest first" scroll={false}>
      <RequestList
        query={query}
        renderItem={({ item }) => <ReportCard report={item} />}
        errorTitle="The reports didn't load"
        emptyTitle="No reports"
        emptyMessage="When someone reports a person, a message, an upload or an AI reply, it'll appear here."
      />
    </StackScreen>
  );
}
