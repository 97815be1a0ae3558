import type { MediaUpload, MediaUploadResult } from '../schemas/media';
import type { MediaFile, UploadOptions } from './BackendClient';
import type { HttpTransport } from './httpTransport';
import { parseUploadResult } from './responses';
import { listUploadFields } from './uploadFields';

export async function sendMultipartUpload(
  transport: HttpTransport,
  upload: MediaUpload,
  file: MediaFile,
  options: UploadOptions,
): Promise<MediaUploadResult> {
  const form = new FormData();
  for (const [name, value] of listUploadFields(upload)) form.append(name, value);
  // The file goes last, so that the server can check the fields before it stores any bytes.
  // The DOM's types do not describe React Native's `{ uri }` parts.
  form.append('file', (await file.toFormPart()) as Blob);

  const onProgress = (bodyBytes: number): void =>
    options.onProgress?.(Math.min(bodyBytes, file.sizeBytes));
  const response = await transport.sendUpload(
    { method: 'POST', url: '/media', data: form },
    { ...options, onProgress },
  );
  const result = parseUploadResult(response, upload.id);
  onProgress(file.sizeBytes);
  return result;
}
