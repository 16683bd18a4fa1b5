import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextOccurrence } from '../../src/events/nextOccurrence.js';

// 09:00 to 10:00 in London, five days before its clocks go forward.
const EVENT = {
  startsAt: new Date('2027-03-23T09:00:00Z'),
  endsAt: new Date('2027-03-23T10:00:00Z'),
  timeZone: 'Europe/London',
};

test('keeps the wall-clock time across a daylight-saving change', () => {
  assert.deepEqual(getNextOccurrence(EVENT, new Date('2027-03-01T00:00:00Z')), {
    startsAt: new Date('2027-03-30T09:00:00+01:00'),
    endsAt: new Date('2027-03-30T10:00:00+01:00'),
  });
});

test('skips the weeks that have passed', () => {
  const { startsAt } = getNextOccurrence(EVENT, new Date('2027-11-01T00:00:00Z'));

  assert.deepEqual(startsAt, new Date('2027-11-02T09:00:00Z'));
});
