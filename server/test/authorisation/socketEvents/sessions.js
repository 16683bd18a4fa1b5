import { startRecording } from '../../support/testRecordings.js';
import {
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  SIGNED_IN,
  addTierGate,
  refuseOthers,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

const POSE = { x: 2, y: 0, z: 20, yaw: 0 };

/** `position` has no acknowledgement, so the result is what the guest sees after the next tick. */
async function sendPosition(connection, { guest, caller }) {
  connection.socket.emit('position', POSE);
  // Any acknowledgement shows that the server has received the earlier event.
  await connection.request('mute', { muted: true });
  await guest.moveTo({ ...guest.getPose(), x: guest.getPose().x + 1 });
  const hasMoved = guest.findParticipant(caller.id) && guest.getPose(caller.id).z === POSE.z;
  return hasMoved ? {} : { error: 'ignored' };
}

async function setUpRecording({ host }) {
  await startRecording(host);
}

function getJoinPayload({ session }) {
  return { sessionId: session.id };
}

function getRolePayload({ colleague }) {
  return { userId: colleague.id, role: 'speaker' };
}

export const SESSION_RULES = [
  {
    eventName: 'session:join',
    condition: 'without a reservation',
    callerRole: 'nonParticipants',
    payload: getJoinPayload,
    expected: FORBIDDEN_TO_OTHERS,
  },
  {
    eventName: 'session:join',
    condition: 'org',
    settings: { visibility: 'org', title: getTitle('org') },
    callerRole: 'nonParticipants',
    payload: getJoinPayload,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    eventName: 'session:join',
    callerRole: 'participants',
    payload: getJoinPayload,
    expected: SIGNED_IN,
  },
  { eventName: 'session:leave', callerRole: 'participants', expected: SIGNED_IN },

  { eventName: 'position', callerRole: 'participants', send: sendPosition, expected: SIGNED_IN },
  {
    eventName: 'position',
    callerRole: 'nonParticipants',
    send: sendPosition,
    expected: refuseOthers('ignored'),
  },
  { eventName: 'seat:set', payload: { seatId: null }, expected: SIGNED_IN },
  { eventName: 'chat:send', payload: { text: 'Hello' }, expected: SIGNED_IN },
  {
    eventName: 'ai:prompt',
    payload: { characterId: 'guide', text: 'Which sessions are live?' },
    expected: SIGNED_IN,
  },

  { eventName: 'role:set', payload: getRolePayload, expected: FORBIDDEN_TO_OTHERS },
  {
    eventName: 'role:set',
    callerRole: 'hostsElsewhere',
    payload: getRolePayload,
    expected: HIDDEN_FROM_OTHERS,
  },

  { eventName: 'recording:start', expected: addTierGate(FORBIDDEN_TO_OTHERS) },
  { eventName: 'recording:stop', setUp: setUpRecording, expected: FORBIDDEN_TO_OTHERS },
];
