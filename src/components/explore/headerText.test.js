import { formatGreeting, formatPresence } from './headerText.js';

test.each([
  [2, 'Good evening, Ana'],
  [5, 'Good morning, Ana'],
  [12, 'Good afternoon, Ana'],
  [18, 'Good evening, Ana'],
])('formatGreeting at hour %i returns "%s"', (hour, expected) => {
  expect(formatGreeting('Ana K', new Date(2027, 0, 9, hour))).toBe(expected);
});

test.each([
  [[0, 0], 'The plazas are open. Be the first one in.'],
  [[1, 0], '1 person is here right now'],
  [[1000, 89], '1,089 people are here right now'],
])('formatPresence for the counts %j returns "%s"', (counts, expected) => {
  expect(formatPresence(counts.map((participantCount) => ({ participantCount })))).toBe(expected);
});
