import { buildParticipant, buildSnapshot } from '../../../testing/worldFixtures.js';
import { LOCAL_EVENTS, MAX_MESSAGE_COUNT } from './coreSlices.js';
import { selectOwnParticipant } from './selectors.js';
import { SESSION_EVENT_NAMES, worldReducer } from './worldReducer.js';

function reduceEvents(...events) {
  return [['session:snapshot', buildSnapshot({ poses: [{}, {}] })], ...events].reduce(
    (state, [type, payload]) => worldReducer(state, { type, payload }),
    undefined,
  );
}

function listNames(state) {
  return state.participants.map(({ displayName }) => displayName);
}

test('loads the own participant from a snapshot', () => {
  expect(selectOwnParticipant(reduceEvents()).displayName).toBe('Person 0');
});

test('adds a participant who joins', () => {
  const state = reduceEvents([
    'participants',
    { updated: [buildParticipant(2)], removedIndexes: [] },
  ]);

  expect(listNames(state)).toEqual(['Person 0', 'Person 1', 'Person 2']);
});

test('replaces a participant who is announced again', () => {
  const updated = [buildParticipant(1, { displayName: 'Tom B' })];

  const state = reduceEvents(['participants', { updated, removedIndexes: [] }]);

  expect(listNames(state)).toEqual(['Person 0', 'Tom B']);
});

test('removes a participant who leaves', () => {
  const state = reduceEvents(['participants', { updated: [], removedIndexes: [1] }]);

  expect(listNames(state)).toEqual(['Person 0']);
});

test('replaces all participants with those of a later snapshot', () => {
  const state = reduceEvents(['session:snapshot', buildSnapshot({ poses: [{}] })]);

  expect(listNames(state)).toEqual(['Person 0']);
});

test('drops the oldest message past MAX_MESSAGE_COUNT', () => {
  const events = Array.from({ length: MAX_MESSAGE_COUNT + 1 }, (_, id) => ['chat:message', { id }]);

  const { messages } = reduceEvents(...events);

  expect([messages[0].id, messages.at(-1).id]).toEqual([1, MAX_MESSAGE_COUNT]);
});

test('keeps the connection status when the location changes', () => {
  const state = reduceEvents(
    [LOCAL_EVENTS.connectionChanged, { status: 'joined' }],
    ['session:snapshot', buildSnapshot()],
  );

  expect(state.connection.status).toBe('joined');
});

test('returns to the initial state on a reset', () => {
  expect(reduceEvents([LOCAL_EVENTS.reset])).toEqual(worldReducer(undefined, { type: 'unknown' }));
});

test('lists the server events that slices handle, and no local event', () => {
  expect(SESSION_EVENT_NAMES).toContain('chat:message');
  expect(SESSION_EVENT_NAMES).not.toContain(LOCAL_EVENTS.connectionChanged);
});
