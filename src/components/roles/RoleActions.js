import { ROLE_CLIENT_EVENTS, canChangeRole } from '@rotunda/protocol/roles.js';
import { selectOwnRole } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { ParticipantEventRow } from './ParticipantEventRow.js';

const ROLE_CHANGES = [
  {
    currentRoles: ['participant'],
    nextRole: 'speaker',
    icon: 'bullhorn-outline',
    title: 'Make speaker',
    subtitle: 'Everyone hears them, wherever they stand',
    outcome: 'is now a speaker',
  },
  {
    currentRoles: ['speaker'],
    nextRole: 'participant',
    icon: 'account-voice-off',
    title: 'Remove as speaker',
    subtitle: 'Only people nearby hear them',
    outcome: 'is no longer a speaker',
  },
  {
    currentRoles: ['participant', 'speaker'],
    nextRole: 'coHost',
    icon: 'account-star-outline',
    title: 'Make co-host',
    subtitle: 'They can use the host controls',
    outcome: 'is now a co-host',
  },
  {
    currentRoles: ['coHost'],
    nextRole: 'participant',
    icon: 'account-minus-outline',
    title: 'Remove as co-host',
    subtitle: 'They stay in the session',
    outcome: 'is no longer a co-host',
  },
];

/** The role changes that the user may make to `participant`. */
export function RoleActions({ participant, onClose }) {
  const ownRole = useWorldSelector(selectOwnRole);
  const { userId, displayName, role } = participant;
  const allowedChanges = ROLE_CHANGES.filter(
    ({ currentRoles, nextRole }) =>
      currentRoles.includes(role) && canChangeRole(ownRole, role, nextRole),
  );

  return allowedChanges.map(({ nextRole, icon, title, subtitle, outcome }) => (
    <ParticipantEventRow
      key={title}
      icon={icon}
      title={title}
      subtitle={subtitle}
      eventName={ROLE_CLIENT_EVENTS.roleSet}
      payload={{ userId, role: nextRole }}
      successMessage={`${displayName} ${outcome}.`}
      onClose={onClose}
    />
  ));
}
