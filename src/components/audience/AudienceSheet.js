import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { formatPeople } from '../../global/formatters.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { useToast } from '../ui/useToast.js';
import { useSessionRequest } from '../world/useSessionRequest.js';

const { audienceGather, audienceSeat } = FACILITATION_CLIENT_EVENTS;

function describeGathering({ gatheredCount }) {
  return gatheredCount === 0
    ? "There's nobody to gather."
    : `Gathered ${formatPeople(gatheredCount)}.`;
}

function describeSeating({ seatedCount, standingCount }) {
  if (standingCount > 0) {
    return `Seated ${formatPeople(seatedCount)}, with ${standingCount} standing behind.`;
  }
  return seatedCount === 0 ? "There's nobody to seat." : `Seated ${formatPeople(seatedCount)}.`;
}

export function AudienceSheet(sheetProps) {
  const sendRequest = useSessionRequest();
  const { showToast } = useToast();

  async function moveAudience(eventName, describeResult) {
    const result = await sendRequest(eventName, {});
    if (result) showToast(describeResult(result));
  }

  const actions = [
    {
      label: 'Gather everyone',
      subtitle: "Around you, or in front of the stage if you're on it",
      icon: 'arrow-collapse-all',
      onPress: () => moveAudience(audienceGather, describeGathering),
    },
    {
      label: 'Seat everyone',
      subtitle: 'Front rows first. Hosts and speakers stay put.',
      icon: 'seat-outline',
      onPress: () => moveAudience(audienceSeat, describeSeating),
    },
  ];
  return <ActionSheet title="Move the audience" actions={actions} {...sheetProps} />;
}
