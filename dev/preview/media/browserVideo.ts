import type { VideoPoster, VideoSource } from '../../../apps/mobile/src/device/media/MediaDevices';

/** Resolves when the first frame is decoded. */
export function loadVideoElement(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.muted = true;
    // A detached element presents no frame until it seeks.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`video failed to load: ${video.error?.message}`));
    video.preload = 'auto';
    video.src = uri;
  });
}

/** Encodes the current frame as a JPEG, and returns its blob URL. */
export async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export async function createBrowserVideoPoster(videoUri: string): Promise<VideoPoster> {
  const uri = await captureFrame(await loadVideoElement(videoUri));
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}

/** A video element cannot send the bearer header, so the file is downloaded first. */
export async function downloadVideoSource(url: string, accessToken: string): Promise<VideoSource> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return { uri: URL.createObjectURL(await response.blob()) };
}
