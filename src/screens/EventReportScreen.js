import { useEventReportQuery } from '../components/eventReports/api.js';
import { EventReport } from '../components/eventReports/EventReport.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function EventReportScreen({ route }) {
  const { eventId } = route.params;
  const query = useEventReportQuery(eventId);
  return (
    <StackScreen title="Report" subtitle={query.data?.title} scroll={false}>
      <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="The report didn't load">
        {(report) => <EventReport eventId={eventId} report={report} onRefresh={query.refetch} />}
      </QueryState>
    </StackScreen>
  );
}
