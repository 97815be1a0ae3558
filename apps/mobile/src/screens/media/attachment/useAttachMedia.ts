import pLimit from 'p-limit';
import { useState } from 'react';
import type { PickedMedia } from '../../../device/media/MediaDevices';
import { useAppDispatch, useAppStore } from '../../../hooks';
import { recordMediaFailure, selectDraft, trackMediaProcessing } from '../../../store';
import { attachCapturedMedia, classifyMediaError, type MediaFailure } from './attachmentCommands';
import { useMediaFailureToast } from './useMediaFailureToast';
import { usePhotoProcessing } from './usePhotoProcessing';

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
  const { processOrKeepPhoto, processOrRemovePhoto } = usePhotoProcessing();
  const { showFailure, showItemFailures } = useMediaFailureToast();
  // Moving one file at a time preserves the order.
  const [runSerially] = useState(() => pLimit(1));

  async function attachItem(
    { draftId, source }: AttachmentRequest,
    item: PickedMedia,
  ): Promise<MediaFailure | null> {
    if (item.kind === 'unsupported') return 'unreadable';
    const processPhoto = source === 'camera' ? processOrKeepPhoto : processOrRemovePhoto;
    try {
      const attachedItem = await runSerially(() => dispatch(attachCapturedMedia(draftId, item)));
      if (item.kind === 'photo') await processPhoto(draftId, attachedItem);
      return null;
    } catch (error) {
      return dispatch(classifyMediaError(error, 'unreadable'));
    }
  }

  function startAttachment(
    request: AttachmentRequest,
    item: PickedMedia,
  ): Promise<MediaFailure | null> {
    return dispatch(
      trackMediaProcessing(request.draftId, async () => {
        const failure = await attachItem(request, item);
        if (failure) dispatch(recordMediaFailure(request.draftId));
        return failure;
      }),
    );
  }

  return async function attachMedia(request) {
    const { draftId, source, acquireItems } = request;
    let attachments: Promise<MediaFailure | null>[];
    try {
      // The attachments start inside this task, so the processing count never drops to 0 in between.
      attachments = await dispatch(
        trackMediaProcessing(draftId, async () =>
          (await acquireItems()).map((item) => startAttachment(request, item)),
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
