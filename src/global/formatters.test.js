import { formatMinutes } from './formatters.js';

test.each([
  [0, '0 min'],
  [120, '2 h'],
  [195, '3 h 15 min'],
])('formatMinutes(%i) returns %s', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount)).toBe(expectedText);
});
