import { parseApiUrl } from './parseApiUrl';

it.each([
  ['https://safety.example.com', 'https://safety.example.com'],
  ['https://safety.example.com/', 'https://safety.example.com'],
  ['https://example.com:8443/toeboard/', 'https://example.com:8443/toeboard'],
])('reads %s as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value, { isRelease: true })).toBe(expectedUrl);
});

it('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:3000', { isRelease: false })).toBe(
    'http://192.168.1.20:3000',
  );
});

it.each([
  [undefined, 'is not set'],
  ['', 'is not set'],
  ['safety.example.com', 'must be an HTTP or HTTPS URL'],
  ['localhost:3000', 'must be an HTTP or HTTPS URL'],
  ['http://safety.example.com', 'must use HTTPS in a release build'],
  ['https://safety.example.com/?tenant=1', 'must not contain credentials, a query or a fragment'],
  ['https://admin@safety.example.com', 'must not contain credentials, a query or a fragment'],
])('rejects %p in a release build because it %s', (value, expectedReason) => {
  expect(() => parseApiUrl(value, { isRelease: true })).toThrow(
    `EXPO_PUBLIC_API_URL ${expectedReason}`,
  );
});
