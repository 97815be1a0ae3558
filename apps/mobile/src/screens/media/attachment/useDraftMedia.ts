import { LIMITS } from '@toeboard/shared';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks';
import {
  selectDraftRecordMedia,
  selectMediaProcessingCount,
  selectVisibleDraftMedia,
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
  const media = useAppSelector((state) => selectVisibleDraftMedia(state, draftId), shallowEqual);
  const recordMediaCount = useAppSelector((state) => selectDraftRecordMedia(state, draftId).length);
  const processingCount = useAppSelector((state) => selectMediaProcessingCount(state, draftId));
  const freeSlotCount = Math.max(
    0,
    LIMITS.mediaPerParent - recordMediaCount - media.length - processingCount,
  );
  return { media, recordMediaCount, processingCount, freeSlotCount };
}
