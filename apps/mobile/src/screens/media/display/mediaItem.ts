import type { Media } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import type { DraftMedia } from '../../../store';

export type MediaItem = Media | DraftMedia;

export type UnavailableReason = 'not_received' | 'offline' | 'load_failed' | 'unreadable';

export function formatMediaLabel(
  t: TFunction,
  item: MediaItem,
  index: number,
  total: number,
): string {
  return t(`media.itemLabel.${item.kind}`, { position: index + 1, total });
}
