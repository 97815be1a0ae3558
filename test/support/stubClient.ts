import type { RequestListener } from 'node:http';
import { createHttpBackendClient, type BackendClient } from '@toeboard/shared';
import { onTestFinished } from 'vitest';
import { startLoopbackServer } from './loopbackServer';

export const STUB_OPTIONS = { accessToken: 'access-token' };

/** Creates an HTTP client whose server is `handleRequest`, for the length of the current test. */
export async function createStubClient(
  handleRequest: RequestListener,
  timeoutMs?: number,
): Promise<BackendClient> {
  const { url, close } = await startLoopbackServer(handleRequest);
  onTestFinished(close);
  return createHttpBackendClient({ baseUrl: url, timeoutMs });
}
