import { connectVoicePeer } from '../../support/testVoicePeer.js';
import { FORBIDDEN_TO_OTHERS, HIDDEN_FROM_OTHERS, SIGNED_IN } from '../outcomes.js';

/** A valid answer needs an offer, which only a participant can get. */
async function sendAnswer(connection) {
  if (!connection.session) return connection.request('voice:answer', { sdp: 'v=0' });
  await connectVoicePeer(connection);
  return {};
}

function getTargetPayload({ colleague }) {
  return { userId: colleague.id };
}

export const VOICE_RULES = [
  { eventName: 'voice:start', expected: SIGNED_IN },
  { eventName: 'voice:answer', send: sendAnswer, expected: SIGNED_IN },
  { eventName: 'mute', payload: { muted: false }, expected: SIGNED_IN },
  { eventName: 'voice:muteParticipant', payload: getTargetPayload, expected: FORBIDDEN_TO_OTHERS },
  {
    eventName: 'voice:muteParticipant',
    callerRole: 'hostsElsewhere',
    payload: getTargetPayload,
    expected: HIDDEN_FROM_OTHERS,
  },
  { eventName: 'voice:muteAll', expected: FORBIDDEN_TO_OTHERS },
  {
    eventName: 'voice:setLock',
    payload: { areMicrophonesLocked: true },
    expected: FORBIDDEN_TO_OTHERS,
  },
];
