import { ApiError, TransportError } from '@toeboard/shared';

export type SignInErrorKind = 'credentials' | 'connection' | 'rate_limit' | 'server' | 'storage';

export function classifySignInError(error: unknown): SignInErrorKind {
  if (error instanceof TransportError) return 'connection';
  if (!(error instanceof ApiError)) return 'storage';
  if (error.status === 429) return 'rate_limit';
  return [400, 401, 403].includes(error.status) ? 'credentials' : 'server';
}
