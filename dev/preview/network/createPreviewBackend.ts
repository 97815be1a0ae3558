import { createHttpBackendClient, type BackendClient } from '@toeboard/shared';
import { parseApiUrl } from '../../../apps/mobile/src/device/network/parseApiUrl';
import { loadDemoBackend } from './loadDemoBackend';

export const API_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL;

export async function createPreviewBackend(): Promise<BackendClient> {
  if (!API_URL) return loadDemoBackend();
  return createHttpBackendClient({ baseUrl: parseApiUrl(API_URL, { isRelease: false }) });
}
