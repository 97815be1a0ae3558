import { useAppDispatch, useAppSelector } from '../../../hooks';
import { getLocalFileUri, selectLocalMediaFile } from '../../../store';
import type { MediaItem, UnavailableReason } from './mediaItem';

type MediaLocation =
  | { type: 'local'; uri: string }
  | { type: 'remote' }
  | { type: 'unavailable'; reason: UnavailableReason };

/** Prefers the file on the phone, which needs no connection. */
export function useMediaLocation(item: MediaItem): MediaLocation {
  const dispatch = useAppDispatch();
  const file = useAppSelector((state) => selectLocalMediaFile(state, item.id));

  if (file) return { type: 'local', uri: dispatch(getLocalFileUri(file.relativePath)) };
  if (!('upload_state' in item)) return { type: 'unavailable', reason: 'unreadable' };
  if (item.upload_state === 'uploaded') return { type: 'remote' };
  return { type: 'unavailable', reason: 'not_received' };
}
