import { z } from 'zod';

/** Returns the server's base URL without a trailing slash, or throws if `value` is not usable. */
export function parseApiUrl(
  value: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  if (!value) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set. Set it to the server address, such as https://toeboard.example.com, and build again.',
    );
  }
  if (!z.url({ protocol: /^https?$/ }).safeParse(value).success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL, received "${value}"`);
  }

  const url = new URL(value);
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('EXPO_PUBLIC_API_URL must not contain credentials, a query or a fragment');
  }
  if (isRelease && url.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, received "${value}"`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
