import { LIMITS } from '@toeboard/shared';
import { useAppSelector } from '../../../hooks';
import {
  selectDraft,
  selectDraftRecordMedia,
  selectMediaProcessingCount,
  type DraftMedia,
} from '../../../store';

interface DraftMediaState {
  media: DraftMedia[];
  /** The items that the draft's record already has, which count towards the limit. */
  recordMediaCount: number;
  processingCount: number;
  /** An item that is still being processed already occupies a slot. */
  freeSlotCount: number;
}

export function useDraftMedia(draftId: string): DraftMediaState {
  const media = useAppSelector((state) => selectDraft(state, draftId)?.media) ?? [];
  const recordMediaCount = useAppSelector((state) => selectDraftRecordMedia(state, draftId).length);
  const processingCount = useAppSelector((state) => selectMediaProcessingCount(state, draftId));
  const freeSlotCount = Math.max(
    0,
    LIMITS.mediaPerParent - recordMediaCount - media.length - processingCount,
  );
  return { media, recordMediaCount, processingCount, freeSlotCount };
}
