import { buildParticipant, createTestWorld } from '../../../testing/worldFixtures.js';
import { CORE_ACTIVITY_SOURCES } from './coreActivitySources.js';
import { BATCH_INTERVAL_MS, subscribeToActivity } from './subscribeToActivity.js';
import { formatAnnouncement } from './summarizeActivities.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Applies `events` at once, and returns the announcements of the following interval. */
function listAnnouncements(events) {
  const world = createTestWorld({ poses: [{}, {}] });
  const announcements = [];
  subscribeToActivity(world, CORE_ACTIVITY_SOURCES, (summaries) =>
    announcements.push(formatAnnouncement(summaries)),
  );
  for (const [eventName, payload] of events) world.applyEvent(eventName, payload);
  jest.advanceTimersByTime(BATCH_INTERVAL_MS);
  return announcements;
}

function buildUpdate(participantIndex, overrides) {
  return [
    'participants',
    { updated: [buildParticipant(participantIndex, overrides)], removedIndexes: [] },
  ];
}

function buildMessage(senderIndex, text) {
  return [
    'chat:message',
    { senderId: `user-${senderIndex}`, senderName: `Person ${senderIndex}`, text },
  ];
}

test('announces the first arrival at once and merges those that follow', () => {
  const events = [2, 3, 4, 5, 6].map((index) => buildUpdate(index));

  expect(listAnnouncements(events)).toEqual([
    'Person 2 joined',
    'Person 3, Person 4 and 2 others joined',
  ]);
});

test('announces a departure when another user takes the same participant index', () => {
  const events = [buildUpdate(1, { userId: 'user-9', displayName: 'Mei' })];

  expect(listAnnouncements(events)).toEqual(['Mei joined. Person 1 left']);
});

test('announces messages before arrivals', () => {
  const events = [buildUpdate(2), buildUpdate(3), buildMessage(1, 'Hi')];

  expect(listAnnouncements(events).at(-1)).toBe('Person 1 wrote: Hi. Person 3 joined');
});

test('counts the messages that exceed the length of an announcement', () => {
  const events = [...'ABCDEF'].map((text) => buildMessage(1, text));

  expect(listAnnouncements(events).at(-1)).toMatch(/wrote: D\. 2 more updates$/);
});

test("ignores the user's own message", () => {
  expect(listAnnouncements([buildMessage(0, 'Hi')])).toEqual([]);
});

test('ignores a change of a present participant', () => {
  expect(listAnnouncements([buildUpdate(1, { muted: false })])).toEqual([]);
});
