import { useCurrentUser } from '../../data/currentUser.js';
import { ManageRow } from '../administration/ManageRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { useAction } from '../ui/useAction.js';
import { MEMBERSHIP_RESOURCES, leaveOrganisation } from './api.js';

export function OrganisationSection() {
  const { organisation, isOrgAdmin, isOperator } = useCurrentUser();
  if (!organisation && !isOperator) return null;
  return (
    <Section title={organisation ? 'Organisation' : 'Operator'}>
      <ListGroup>
        {isOrgAdmin && (
          <ManageRow managerRole="admin" icon="domain" title={`Manage ${organisation.name}`} />
        )}
        {isOperator && (
          <ManageRow managerRole="operator" icon="server-outline" title="Manage Rotunda" />
        )}
        {organisation && <LeaveRow organisation={organisation} />}
      </ListGroup>
    </Section>
  );
}

function LeaveRow({ organisation }) {
  const { runAction, isPending } = useAction(MEMBERSHIP_RESOURCES);

  function confirmDeparture() {
    runAction({
      question: {
        title: `Leave ${organisation.name}?`,
        message:
          "You'll go back to the free tier. The content, worlds, sessions, recordings and events that you hold for the organisation pass to its longest-serving admin.",
        confirmLabel: 'Leave',
        destructive: true,
      },
      sendRequest: leaveOrganisation,
      successMessage: `You've left ${organisation.name}.`,
    });
  }

  return (
    <ListRow
      icon="account-arrow-right-outline"
      title={`Leave ${organisation.name}`}
      chevron={false}
      disabled={isPending}
      onPress={confirmDeparture}
    />
  );
}
