import { VOICE_SERVER_EVENTS } from '@rotunda/protocol/voice.js';
import { useEffect } from 'react';
import { useSocketEvent } from '../../data/useSocketEvent.js';
import { useServices } from '../../global/services.js';
import { playHaptic } from '../ui/haptics.js';
import { useToast } from '../ui/useToast.js';
import { selectConnection } from '../world/state/selectors.js';
import { useWorld, useWorldSelector } from '../world/worldContext.js';
import { startVoice } from './voiceClient.js';
import { MUTED_MESSAGES } from './voiceText.js';

/** Runs voice while the session is joined, and restarts it after each join or reconnect. */
export function VoiceController() {
  const world = useWorld();
  const { voice } = useServices();
  const { showToast } = useToast();
  const { status, joinCount } = useWorldSelector(selectConnection);

  useEffect(
    () => (status === 'joined' ? startVoice(world, voice) : undefined),
    [world, voice, status, joinCount],
  );

  useSocketEvent(VOICE_SERVER_EVENTS.muted, ({ reason }) => {
    playHaptic('impact');
    if (reason in MUTED_MESSAGES) showToast(MUTED_MESSAGES[reason]);
  });

  return null;
}
