import { formatMinutes, getCsvFileName } from './reportText.js';

test.each([
  [0, '0 min'],
  [120, '2 h'],
  [195, '3 h 15 min'],
])('formatMinutes(%i) returns %s', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount)).toBe(expectedText);
});

test.each([
  ['Q1/Q2: 100% safe?', 'Q1 Q2 100 safe attendance.csv'],
  ['../..', 'attendance.csv'],
  ['安全研修', '安全研修 attendance.csv'],
])('getCsvFileName(%s) returns %s', (title, expectedFileName) => {
  expect(getCsvFileName(title)).toBe(expectedFileName);
});
