import { z } from 'zod';
import { VOICE_CLIENT_EVENTS } from '#protocol/voice.js';
import { getParticipant, handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';
import { getManagedParticipant } from '../roles/service.js';
import { muteEveryoneElse, muteParticipants, setMicrophoneLock, setOwnMuted } from './muting.js';
import { acceptAnswer, startVoice } from './signalling.js';

const MAX_SDP_LENGTH = 16_384;

const emptySchema = z.object({});
const answerSchema = z.object({ sdp: z.string().max(MAX_SDP_LENGTH) });
const muteSchema = z.object({ muted: z.boolean() });
const targetSchema = z.object({ userId: z.guid() });
const lockSchema = z.object({ areMicrophonesLocked: z.boolean() });

export function registerVoiceSocketHandlers(context, sfuPool) {
  const { start, answer, mute, muteParticipant, muteAll, setLock } = VOICE_CLIENT_EVENTS;

  handleSocketEvent(context, start, emptySchema, ({ socket }) =>
    startVoice(context, sfuPool, socket),
  );

  handleSocketEvent(context, answer, answerSchema, ({ socket, payload }) =>
    acceptAnswer(context, getParticipant(socket), payload.sdp),
  );

  handleSessionEvent(context, mute, muteSchema, ({ participant, payload }) =>
    setOwnMuted(participant, payload.muted),
  );

  handleSessionEvent(context, muteParticipant, targetSchema, ({ participant, payload }) => {
    const target = getManagedParticipant(participant, payload.userId);
    muteParticipants(participant.liveSession, [target], 'host');
  });

  handleSessionEvent(context, muteAll, emptySchema, ({ participant }) =>
    muteEveryoneElse(participant),
  );

  handleSessionEvent(context, setLock, lockSchema, ({ participant, payload }) =>
    setMicrophoneLock(context, participant, payload.areMicrophonesLocked),
  );
}
