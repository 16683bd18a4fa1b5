import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { selectOwnParticipant, selectParticipantByUserId } from '../state/selectors.js';

/**
 * @typedef {object} ActivitySource
 * @property {string} eventName
 * @property {(event: { payload: object, state: object, previousState: object }) =>
 *   import('./summarizeActivities.js').Activity[]} listActivities
 */

function listChatActivities({ payload: { senderId, senderName, text }, state }) {
  if (senderId === selectOwnParticipant(state)?.userId) return [];
  return [
    { icon: 'message-text-outline', name: senderName, action: `wrote: ${text}`, isImportant: true },
  ];
}

function listNamesMissingFrom(state, participants) {
  return participants
    .filter(({ userId }) => selectParticipantByUserId(state, userId) === null)
    .map(({ displayName }) => displayName);
}

function listPresenceActivities({ payload: { updated }, state, previousState }) {
  const joinedNames = listNamesMissingFrom(previousState, updated);
  const leftNames = listNamesMissingFrom(state, previousState.participants);
  return [
    ...joinedNames.map((name) => ({ icon: 'account-plus-outline', name, action: 'joined' })),
    ...leftNames.map((name) => ({ icon: 'account-minus-outline', name, action: 'left' })),
  ];
}

function listLocationActivities({ state: { location }, previousState }) {
  if (previousState.location === null || previousState.location.id === location.id) return [];
  return [
    {
      icon: 'map-marker-outline',
      name: 'The session',
      action: `moved to ${location.name}`,
      isImportant: true,
    },
  ];
}

/** @type {ActivitySource[]} */
export const CORE_ACTIVITY_SOURCES = [
  { eventName: SERVER_EVENTS.chatMessage, listActivities: listChatActivities },
  { eventName: SERVER_EVENTS.participants, listActivities: listPresenceActivities },
  { eventName: SERVER_EVENTS.sessionSnapshot, listActivities: listLocationActivities },
];
