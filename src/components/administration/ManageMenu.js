import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../global/formatters.js';
import { Badge } from '../ui/Badge.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { REQUEST_QUEUES } from './requestQueues.js';

export function ManageMenu({ role, summary }) {
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { role });
  const isAdmin = role === 'admin';

  return (
    <>
      {isAdmin && (
        <Section title="People">
          <ListGroup>
            <ListRow
              icon="account-group-outline"
              title="Members"
              subtitle={`${formatCount(summary.memberCount, 'member')} · ${summary.invitationCount} invited`}
              onPress={() => openScreen('Members')}
            />
            <ListRow
              icon="account-plus-outline"
              title="Invite people"
              subtitle="Paste a list of email addresses"
              onPress={() => openScreen('InviteMembers')}
            />
          </ListGroup>
        </Section>
      )}
      <Section title="Requests">
        <ListGroup>
          {REQUEST_QUEUES.map(({ routeName, icon, title, countField }) => (
            <ListRow
              key={routeName}
              icon={icon}
              title={title}
              value={summary[countField] === 0 ? 'None' : undefined}
              accessory={
                summary[countField] > 0 && <Badge label={`${summary[countField]} waiting`} />
              }
              onPress={() => openScreen(routeName)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title="Records">
        <ListGroup>
          {isAdmin && (
            <ListRow
              icon="database-outline"
              title="Content and storage"
              subtitle="Shared items and the space in use"
              onPress={() => openScreen('OrganisationContent')}
            />
          )}
          <ListRow
            icon="account-lock-outline"
            title="Suspended people"
            subtitle="Let someone back in"
            onPress={() => openScreen('Suspensions')}
          />
          <ListRow
            icon="history"
            title="Audit log"
            subtitle="Who changed what, and when"
            onPress={() => openScreen('AuditLog')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
