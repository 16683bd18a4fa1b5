import { isolateRightToLeftRuns } from './textDirection.js';

test('isolates an Arabic name in an English sentence', () => {
  expect(isolateRightToLeftRuns('مينا رشيد is muted.')).toBe(
    '\u200E\u2067مينا رشيد\u2069 is muted.',
  );
});

test('isolates the parts of a subtitle separately', () => {
  expect(isolateRightToLeftRuns('مينا · קמפוס · 3 here')).toBe(
    '\u200E\u2067مينا\u2069 · \u2067קמפוס\u2069 · 3 here',
  );
});

test('leaves an English sentence unchanged', () => {
  expect(isolateRightToLeftRuns('Tom B is muted.')).toBe('Tom B is muted.');
});

test('leaves an Arabic sentence unchanged', () => {
  expect(isolateRightToLeftRuns('مرحبا بالجميع!')).toBe('مرحبا بالجميع!');
});
