import { resolveApiUrl } from './apiUrl.js';

test('prefers the configured address', () => {
  expect(resolveApiUrl('https://rotunda.example', '192.168.1.20:8081')).toBe(
    'https://rotunda.example',
  );
});

test('defaults to the host that serves the bundle', () => {
  expect(resolveApiUrl(undefined, '192.168.1.20:8081')).toBe('http://192.168.1.20:3000');
});

test('names the missing setting in a release build', () => {
  expect(() => resolveApiUrl(undefined, undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
