import { EmptyState } from '../ui/EmptyState.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { ExportCsvButton } from './ExportCsvButton.js';
import { AttendeeResults, PollResults, QuestionResults } from './ReportLists.js';
import { ReportSummary } from './ReportSummary.js';

/** @param {{ eventId: string, report: import('./api.js').EventReport, onRefresh: Function }} props */
export function EventReport({ eventId, report, onRefresh }) {
  const hasAttendees = report.attendees.length > 0;
  return (
    <ScrollBody
      onRefresh={onRefresh}
      footer={hasAttendees && <ExportCsvButton eventId={eventId} title={report.title} />}
    >
      {hasAttendees ? (
        <ReportSummary report={report} />
      ) : (
        <EmptyState
          icon="chart-line"
          title="Nobody has attended yet"
          message="Attendance, poll results and questions appear here once the event opens."
        />
      )}
      <PollResults polls={report.polls} />
      <QuestionResults questions={report.questions} />
      <AttendeeResults attendees={report.attendees} />
    </ScrollBody>
  );
}
