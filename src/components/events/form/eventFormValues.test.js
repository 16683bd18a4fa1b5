import { getChangedFields, getDefaultValues, validateValues } from './eventFormValues.js';

const now = new Date('2027-01-09T10:20:00Z');
const VALUES = { ...getDefaultValues(now, { id: 'central' }, 'UTC'), title: 'Product meetup' };

function getInvalidFieldNames(changes, rsvpCount) {
  const errors = validateValues({ ...VALUES, ...changes }, { now, rsvpCount });
  return Object.keys(errors).filter((name) => errors[name]);
}

test('the defaults need only a title', () => {
  expect(getInvalidFieldNames({ title: ' ' })).toEqual(['title']);
});

test.each(['', '0', '100', '2.5', 'ten'])('refuses the capacity "%s"', (capacity) => {
  expect(getInvalidFieldNames({ capacity })).toEqual(['capacity']);
});

test('accepts spaces around the capacity', () => {
  expect(getInvalidFieldNames({ capacity: ' 20 ' })).toEqual([]);
});

test('refuses a capacity below rsvpCount', () => {
  expect(getInvalidFieldNames({ capacity: '4' }, 5)).toEqual(['capacity']);
});

test('refuses an end that is not after the start', () => {
  expect(getInvalidFieldNames({ endsAt: VALUES.startsAt })).toEqual(['endsAt']);
});

test('an edit sends only the changed fields', () => {
  const values = { ...VALUES, startsAt: new Date(VALUES.startsAt), capacity: '20' };

  expect(getChangedFields(values, VALUES)).toEqual({ capacity: 20 });
});
