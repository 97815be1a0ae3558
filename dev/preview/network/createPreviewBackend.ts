import { createHttpBackendClient, type BackendClient } from '@toeboard/shared';
import { parseApiUrl } from '../../../apps/mobile/src/device/network/parseApiUrl';
import { createDemoBackend } from '../../fake-backend';

export const API_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL;

/** The demo backend accepts the tokens of an earlier instance, so a session survives a reload. */
export function createPreviewBackend(): BackendClient {
  if (!API_URL) return createDemoBackend();
  return createHttpBackendClient({ baseUrl: parseApiUrl(API_URL, { isRelease: false }) });
}
