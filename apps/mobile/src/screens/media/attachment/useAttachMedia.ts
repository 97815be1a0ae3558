import pLimit from 'p-limit';
import { useState } from 'react';
import type { PickedMedia } from '../../../device/media/MediaDevices';
import { useAppDispatch, useAppStore, useDevice } from '../../../hooks';
import { attachDraftMedia, selectDraft, trackMediaProcessing } from '../../../store';
import { classifyMediaError, storeCapturedMedia, type MediaFailure } from './attachmentCommands';
import { useFailureToast } from './useFailureToast';

interface AttachmentRequest {
  draftId: string;
  source: 'camera' | 'gallery';
  acquireItems: () => Promise<PickedMedia[]>;
}

/**
 * Returns a function that attaches items in order, reports failures to the user, and resolves to the
 * number attached. The draft counts as processing throughout, even if the caller unmounts.
 */
export function useAttachMedia(): (request: AttachmentRequest) => Promise<number> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { processPhoto } = useDevice().media;
  const { showFailure, showItemFailures } = useFailureToast();
  // One item at a time preserves the order, and bounds the memory held by decoded photos.
  const [runSerially] = useState(() => pLimit(1));

  async function attachItem(draftId: string, item: PickedMedia): Promise<MediaFailure | null> {
    if (item.kind === 'unsupported') return 'unreadable';
    try {
      await dispatch(
        storeCapturedMedia(item, processPhoto, (source) => attachDraftMedia(draftId, source)),
      );
      return null;
    } catch (error) {
      return dispatch(classifyMediaError(error, 'unreadable'));
    }
  }

  return async function attachMedia({ draftId, source, acquireItems }) {
    let items: PickedMedia[];
    try {
      items = await dispatch(trackMediaProcessing(draftId, acquireItems));
    } catch (error) {
      showFailure(await dispatch(classifyMediaError(error, `${source}_failed`)));
      return 0;
    }

    const results = await Promise.all(
      items.map((item) =>
        dispatch(trackMediaProcessing(draftId, () => runSerially(attachItem, draftId, item))),
      ),
    );
    const failures = results.filter((failure) => failure !== null);
    const isDraftDeleted = !selectDraft(store.getState(), draftId);
    if (failures.length > 0 && !isDraftDeleted) showItemFailures(failures);
    return items.length - failures.length;
  };
}
