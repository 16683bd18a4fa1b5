import { formatCount } from '../../../global/formatters.js';
import { SCOPES } from '../../content/contentLabels.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import {
  formatRemainingCapacity,
  formatStartDay,
  formatTimeRange,
  isEventCurrent,
} from '../eventText.js';

function describeAudience({ visibility, orgName }) {
  if (visibility === 'org') return `Only for ${orgName}`;
  return visibility === 'public' ? 'Open to everyone' : 'By invitation only';
}

function describeRsvps(event) {
  if (!isEventCurrent(event)) return formatCount(event.rsvpCount, 'RSVP');
  const presence =
    event.state === 'live' ? `${event.participantCount} here now` : formatRemainingCapacity(event);
  return `${event.rsvpCount} going · ${presence}`;
}

export function EventSummary({ event }) {
  return (
    <ListGroup>
      <ListRow
        icon="calendar-clock-outline"
        title={formatStartDay(event)}
        subtitle={`${formatTimeRange(event)}, your time`}
      />
      <ListRow
        icon={SCOPES[event.visibility].icon}
        title={describeAudience(event)}
        subtitle={describeRsvps(event)}
      />
      {Boolean(event.hostName) && (
        <ListRow
          icon="account-outline"
          title={`Hosted by ${event.hostName}`}
          subtitle={event.orgName}
        />
      )}
    </ListGroup>
  );
}
