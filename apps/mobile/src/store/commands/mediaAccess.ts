import type { MediaVariant } from '@toeboard/shared';
import type { AppThunk } from '../types';

export interface RemoteMediaRequest {
  url: string;
  accessToken: string;
}

export function getLocalFileUri(relativePath: string): AppThunk<string> {
  return (_dispatch, _getState, { files }) => files.getUri(relativePath);
}

/** After a failed load, pass its token as `rejectedToken` to get a new one. */
export function getRemoteMediaRequest(
  mediaId: string,
  variant: MediaVariant,
  rejectedToken?: string,
): AppThunk<Promise<RemoteMediaRequest>> {
  return async (_dispatch, _getState, { backend, tokens }) => {
    const accessToken = await tokens.getAccessToken(rejectedToken);
    return { url: backend.getMediaUrl(mediaId, variant), accessToken };
  };
}

export function getAvailableBytes(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, { files }) => files.getAvailableBytes();
}

/** Never rejects: the operating system also clears temporary files. */
export function deleteTemporaryFile(uri: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { files, logError }) =>
    files.deleteTemporaryFile(uri).catch(logError);
}
