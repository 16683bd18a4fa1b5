import { EventRecordings } from '../components/eventReports/EventRecordings.js';
import { useEventQuery } from '../components/events/api.js';
import { KIND_LABELS, getOrganiserName } from '../components/events/eventText.js';
import { EventCover } from '../components/events/page/EventCover.js';
import { EventDescription } from '../components/events/page/EventDescription.js';
import { EventFooter } from '../components/events/page/EventFooter.js';
import { EventNotFound } from '../components/events/page/EventNotFound.js';
import { EventStatus } from '../components/events/page/EventStatus.js';
import { EventSummary } from '../components/events/page/EventSummary.js';
import { HostTools } from '../components/events/page/HostTools.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState, hasUsableData } from '../components/ui/QueryState.js';
import { ScrollBody } from '../components/ui/ScrollBody.js';
import { StackScreen } from '../components/ui/StackScreen.js';

/** A link that was cut off gives `invalid_request`. */
const NOT_FOUND_ERROR_CODES = ['not_found', 'invalid_request'];

export function EventScreen({ route }) {
  const { eventId, inviteToken } = route.params;
  const query = useEventQuery(eventId, inviteToken);
  const event = hasUsableData(query) ? query.data : null;

  const renderSections = () => (
    <ScrollBody
      key={eventId}
      onRefresh={query.refetch}
      footer={<EventFooter event={event} inviteToken={inviteToken} />}
    >
      <EventCover event={event} />
      <EventStatus event={event} />
      <EventRecordings event={event} />
      <EventSummary event={event} />
      <EventDescription event={event} />
      <HostTools event={event} />
    </ScrollBody>
  );

  return (
    <StackScreen
      title={KIND_LABELS[event?.kind ?? 'event']}
      subtitle={event && getOrganiserName(event)}
      scroll={false}
    >
      {NOT_FOUND_ERROR_CODES.includes(query.error?.code) ? (
        <EventNotFound />
      ) : (
        <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="The event didn't load">
          {renderSections}
        </QueryState>
      )}
    </StackScreen>
  );
}
