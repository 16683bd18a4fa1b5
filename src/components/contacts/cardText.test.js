import { listContactDetails } from './cardText.js';

const listUrls = (details) =>
  listContactDetails({ email: '', phone: '', website: '', ...details }).map(({ url }) => url);

test.each([
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['(202) 555-0123 ext. 45', 'tel:2025550123,45'],
])('the phone number %s opens %s', (phone, expectedUrl) => {
  expect(listUrls({ phone })).toEqual([expectedUrl]);
});

test('an email address adds no parameter to its mailto URL', () => {
  expect(listUrls({ email: 'tom?body=hi@example.com' })).toEqual([
    'mailto:tom%3Fbody%3Dhi@example.com',
  ]);
});
