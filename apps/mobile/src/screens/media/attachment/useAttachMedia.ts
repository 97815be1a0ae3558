import pLimit from 'p-limit';
import { useState } from 'react';
import type { PickedMedia } from '../../../device/media/MediaDevices';
import { useAppDispatch, useAppStore, useDevice } from '../../../hooks';
import {
  attachDraftMedia,
  recordMediaFailure,
  selectDraft,
  trackMediaProcessing,
} from '../../../store';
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

  function startAttachment(draftId: string, item: PickedMedia): Promise<MediaFailure | null> {
    return dispatch(
      trackMediaProcessing(draftId, async () => {
        const failure = await runSerially(attachItem, draftId, item);
        if (failure) dispatch(recordMediaFailure(draftId));
        return failure;
      }),
    );
  }

  return async function attachMedia({ draftId, source, acquireItems }) {
    let attachments: Promise<MediaFailure | null>[];
    try {
      // The attachments start inside this task, so the processing count never drops to 0 in between.
      attachments = await dispatch(
        trackMediaProcessing(draftId, async () =>
          (await acquireItems()).map((item) => startAttachment(draftId, item)),
        ),
      );
    } catch (error) {
      showFailure(await dispatch(classifyMediaError(error, `${source}_failed`)));
      return 0;
    }

    const failures = (await Promise.all(attachments)).filter((failure) => failure !== null);
    const isDraftDeleted = !selectDraft(store.getState(), draftId);
    if (failures.length > 0 && !isDraftDeleted) showItemFailures(failures);
    return attachments.length - failures.length;
  };
}
