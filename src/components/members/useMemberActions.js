import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { getAccountName } from '../../global/formatters.js';
import { ADMINISTRATION_RESOURCE } from '../administration/api.js';
import { useAction } from '../ui/useAction.js';
import { removeMember, updateMember } from './api.js';

const SELF_DEMOTION_QUESTION = {
  title: 'Stop being an admin?',
  message: 'Only another admin can give you the role back.',
  confirmLabel: 'Stop being an admin',
  destructive: true,
};

export function useMemberActions(member) {
  const isCurrentUser = member.id === useCurrentUser().id;
  const { runAction, isPending, pendingKey } = useAction([ADMINISTRATION_RESOURCE]);
  const name = getAccountName(member);

  function setTier(tier) {
    if (tier === member.tier) return;
    runAction({
      sendRequest: () => updateMember(member.id, { tier }),
      successMessage: `${name} now has ${TIER_LABELS[tier]}.`,
    });
  }

  function grantAdminRole() {
    runAction({
      question: {
        title: `Make ${name} an admin?`,
        message: "They'll be able to change or remove any member, including you.",
        confirmLabel: 'Make admin',
      },
      sendRequest: () => updateMember(member.id, { isOrgAdmin: true }),
      successMessage: `${name} is now an admin.`,
    });
  }

  function revokeAdminRole() {
    runAction({
      question: isCurrentUser ? SELF_DEMOTION_QUESTION : undefined,
      sendRequest: () => updateMember(member.id, { isOrgAdmin: false }),
      successMessage: `${name} is no longer an admin.`,
    });
  }

  function confirmRemoval() {
    runAction({
      key: 'removal',
      question: {
        title: `Remove ${name}?`,
        message:
          'They go back to the free tier. The content, worlds, sessions, recordings and events that they hold for the organisation pass to you, and the invites to those stop working.',
        confirmLabel: 'Remove',
        destructive: true,
      },
      sendRequest: () => removeMember(member.id),
      successMessage: `${name} was removed.`,
    });
  }

  return {
    isCurrentUser,
    isPending,
    isRemoving: pendingKey === 'removal',
    setTier,
    grantAdminRole,
    revokeAdminRole,
    confirmRemoval,
  };
}
