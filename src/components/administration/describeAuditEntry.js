import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { formatPeople, getAccountName } from '../../global/formatters.js';
import { REPORT_KINDS } from '../reports/reportLabels.js';

/** The name of an actor that has no account. */
const NAMES_BY_ACTOR_KIND = {
  user: 'A deleted user',
  commandLine: 'An operator',
  server: 'Rotunda',
};

/** By `action`. `getText` takes the entry's details and `subject`, and continues the actor's name. */
const DESCRIPTIONS = {
  organisationCreated: {
    icon: 'domain',
    getText: ({ organisationName }) => `created ${organisationName}`,
  },
  membersInvited: {
    icon: 'email-outline',
    getText: ({ invitationCount }) => `invited ${formatPeople(invitationCount)}`,
  },
  invitationWithdrawn: {
    icon: 'email-remove-outline',
    tone: 'neutral',
    getText: () => 'withdrew an invitation',
  },
  memberAdded: {
    icon: 'account-plus-outline',
    tone: 'success',
    getText: ({ subject, isOrgAdmin }) =>
      `added ${subject} as ${isOrgAdmin ? 'an admin' : 'a member'}`,
  },
  memberJoined: {
    icon: 'account-plus-outline',
    tone: 'success',
    getText: ({ tier }) => `joined on ${TIER_LABELS[tier]}`,
  },
  memberLeft: { icon: 'account-minus-outline', tone: 'warning', getText: () => 'left' },
  memberRemoved: {
    icon: 'account-minus-outline',
    tone: 'warning',
    getText: ({ subject }) => `removed ${subject}`,
  },
  tierChanged: {
    icon: 'swap-vertical',
    getText: ({ subject, tier }) => `moved ${subject} to ${TIER_LABELS[tier]}`,
  },
  upgradeDeclined: {
    icon: 'close-circle-outline',
    tone: 'neutral',
    getText: ({ subject }) => `declined an upgrade for ${subject}`,
  },
  adminGranted: {
    icon: 'shield-account-outline',
    tone: 'brand',
    getText: ({ subject }) => `made ${subject} an admin`,
  },
  adminRevoked: {
    icon: 'shield-off-outline',
    tone: 'warning',
    getText: ({ subject }) => `took the admin role from ${subject}`,
  },
  operatorGranted: {
    icon: 'shield-account-outline',
    tone: 'brand',
    getText: ({ subject }) => `made ${subject} an operator`,
  },
  reportDismissed: {
    icon: 'flag-off-outline',
    tone: 'neutral',
    getText: ({ subject, kind }) =>
      `dismissed a report about ${kind === 'aiReply' ? 'an AI reply' : subject}`,
  },
  reportTargetRemoved: {
    icon: 'flag-remove-outline',
    tone: 'warning',
    getText: ({ subject, kind }) => `removed a reported ${REPORT_KINDS[kind].noun} from ${subject}`,
  },
  userSuspended: {
    icon: 'account-lock-outline',
    tone: 'error',
    getText: ({ subject }) => `suspended ${subject}`,
  },
  suspensionLifted: {
    icon: 'account-lock-open-outline',
    tone: 'success',
    getText: ({ subject }) => `lifted the suspension of ${subject}`,
  },
  deletionRequested: {
    icon: 'delete-clock-outline',
    tone: 'warning',
    getText: () => 'asked for their data to be deleted',
  },
  deletionCancelled: { icon: 'restore', getText: () => 'cancelled their deletion request' },
  deletionCompleted: {
    icon: 'trash-can-outline',
    tone: 'error',
    getText: () => 'completed a deletion request',
  },
  lastAdminDeleted: {
    icon: 'alert-outline',
    tone: 'error',
    getText: ({ organisationName }) => `deleted the last admin of ${organisationName}`,
  },
  ssoEnabled: {
    icon: 'key-outline',
    getText: ({ domains }) => `set up single sign-on for ${domains.join(', ')}`,
  },
  ssoDisabled: { icon: 'key-remove', tone: 'warning', getText: () => 'turned off single sign-on' },
  flagChanged: {
    icon: 'flag-outline',
    getText: ({ name, isEnabled }) => `turned the ${name} feature ${isEnabled ? 'on' : 'off'}`,
  },
};

/** For an action that a newer server has added. */
const UNKNOWN_DESCRIPTION = { icon: 'history', getText: () => 'made a change' };

/** @returns {{ icon: string, tone?: string, text: string }} */
export function describeAuditEntry({ action, actor, actorKind, subject, details }) {
  const { icon, tone, getText } = DESCRIPTIONS[action] ?? UNKNOWN_DESCRIPTION;
  const actorName = actor ? getAccountName(actor) : NAMES_BY_ACTOR_KIND[actorKind];
  const subjectName = subject ? getAccountName(subject) : 'a deleted user';
  return { icon, tone, text: `${actorName} ${getText({ ...details, subject: subjectName })}` };
}
