import type { VideoSource } from './MediaDevices';

/** The native players send `headers` with each range request, so playback needs no download. */
export async function resolveVideoSource(url: string, accessToken: string): Promise<VideoSource> {
  return { uri: url, headers: { Authorization: `Bearer ${accessToken}` } };
}
