import { useState } from 'react';
import { useAppDispatch, useDevice } from '../../../hooks';
import { deleteTemporaryFile } from '../../../store';
import { classifyMediaError, replaceDraftPhoto } from '../attachment/attachmentCommands';
import { useMediaFailureToast } from '../attachment/useMediaFailureToast';

interface MarkupSave {
  status: 'editing' | 'saving' | 'saved';
  startSave: () => void;
  /** Replaces the original with the rendered copy at `uri`. Never rejects. */
  storeCopy: (uri: string) => Promise<void>;
  /** Tells the user, and returns to editing. */
  handleSaveError: (error: unknown) => Promise<void>;
}

export function useMarkupSave(draftId: string, mediaId: string): MarkupSave {
  const dispatch = useAppDispatch();
  const { processPhoto } = useDevice().media;
  const { showFailure } = useMediaFailureToast();
  const [status, setStatus] = useState<MarkupSave['status']>('editing');

  async function handleSaveError(error: unknown): Promise<void> {
    showFailure(await dispatch(classifyMediaError(error, 'markup_failed')));
    setStatus('editing');
  }

  async function storeCopy(uri: string): Promise<void> {
    try {
      await dispatch(replaceDraftPhoto(draftId, mediaId, await processPhoto(uri)));
      setStatus('saved');
    } catch (error) {
      await handleSaveError(error);
    } finally {
      await dispatch(deleteTemporaryFile(uri));
    }
  }

  return { status, startSave: () => setStatus('saving'), storeCopy, handleSaveError };
}
