import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { useToast } from '../ui/useToast.js';
import { useWorldEvent } from '../world/worldContext.js';

const MESSAGES_BY_ARRANGEMENT = {
  gathered: 'The host has gathered everyone.',
  seated: 'The host has shown you to a seat.',
  standing: "The seats are full, so you're standing just behind them.",
};

/** Tells the user why their avatar has moved. */
export function AudienceController() {
  const { showToast } = useToast();
  useWorldEvent(FACILITATION_SERVER_EVENTS.audienceMoved, ({ arrangement }) =>
    showToast(MESSAGES_BY_ARRANGEMENT[arrangement]),
  );
  return null;
}
