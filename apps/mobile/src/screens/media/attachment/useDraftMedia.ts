import { LIMITS } from '@toeboard/shared';
import { useAppSelector } from '../../../hooks';
import { selectDraft, selectMediaProcessingCount, type DraftMedia } from '../../../store';

interface DraftMediaState {
  media: DraftMedia[];
  processingCount: number;
  /** An item that is still being processed already occupies a slot. */
  freeSlotCount: number;
}

export function useDraftMedia(draftId: string): DraftMediaState {
  const media = useAppSelector((state) => selectDraft(state, draftId)?.media) ?? [];
  const processingCount = useAppSelector((state) => selectMediaProcessingCount(state, draftId));
  const freeSlotCount = Math.max(0, LIMITS.mediaPerParent - media.length - processingCount);
  return { media, processingCount, freeSlotCount };
}
