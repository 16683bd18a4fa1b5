import { describeAuditEntry } from './describeAuditEntry.js';

const ENTRY = {
  action: 'tierChanged',
  actorKind: 'user',
  actor: { displayName: 'Ana K', email: 'ana@example.com' },
  subject: { displayName: '', email: 'ben@example.com' },
  details: { tier: 'plus' },
};

test.each([
  ['a subject without a display name', {}, 'Ana K moved ben@example.com to Plus'],
  ['deleted users', { actor: null, subject: null }, 'A deleted user moved a deleted user to Plus'],
  [
    'the command line',
    { actorKind: 'commandLine', actor: null },
    'An operator moved ben@example.com to Plus',
  ],
  ['an unknown action', { action: 'addedLater' }, 'Ana K made a change'],
])('describes an entry with %s', (_name, overrides, expectedText) => {
  expect(describeAuditEntry({ ...ENTRY, ...overrides }).text).toBe(expectedText);
});
