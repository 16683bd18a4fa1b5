import { formatCount } from '../../global/formatters.js';
import { useJoinFlow } from '../sessions/useJoinFlow.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { CoverCard } from '../ui/CoverCard.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollBody } from '../ui/ScrollBody.js';

function formatPresence(participantCount) {
  if (participantCount === 0) return 'Nobody is here yet';
  return `${formatCount(participantCount, 'person is', 'people are')} here`;
}

/** The session of an invite, above its Join button. */
export function InviteDetails({ session, token }) {
  const { startJoin, isJoining, sheets } = useJoinFlow({ inviteToken: token, replace: true });
  const { title, location, hostName, participantCount, maxParticipants, visibility } = session;
  return (
    <ScrollBody
      footer={
        <Button
          label="Join session"
          loading={isJoining(session)}
          onPress={() => startJoin(session)}
        />
      }
    >
      <CoverCard
        large
        imageUrl={location.coverUrl}
        title={title}
        badge={participantCount > 0 && <Badge tone="live" label="LIVE" />}
      />
      <ListGroup>
        <ListRow icon="account-outline" title={hostName} subtitle="Host" />
        <ListRow icon="map-marker-outline" title={location.name} subtitle="Location" />
        <ListRow
          icon="account-group-outline"
          title={formatPresence(participantCount)}
          subtitle={`Room for ${maxParticipants}`}
        />
        {visibility === 'password' && (
          <ListRow icon="lock-outline" title="Needs a password" subtitle="Ask the host for it" />
        )}
      </ListGroup>
      {sheets}
    </ScrollBody>
  );
}
