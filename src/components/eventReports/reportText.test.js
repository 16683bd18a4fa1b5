import { getCsvFileName } from './reportText.js';

test.each([
  ['Q1/Q2: 100% safe?', 'Q1 Q2 100 safe attendance.csv'],
  ['../..', 'attendance.csv'],
  ['安全研修', '安全研修 attendance.csv'],
])('getCsvFileName(%s) returns %s', (title, expectedFileName) => {
  expect(getCsvFileName(title)).toBe(expectedFileName);
});
