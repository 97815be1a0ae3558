import { useAppDispatch, useAppStore, useDevice } from '../../../hooks';
import {
  getLocalFileUri,
  isUnprocessedPhoto,
  recordMediaFailure,
  removeDraftMedia,
  selectDraft,
  selectVisibleDraftMedia,
  setPhotoProcessing,
  trackMediaProcessing,
  type DraftMedia,
} from '../../../store';
import { classifyMediaError, replaceDraftPhoto } from './attachmentCommands';
import { useMediaFailureToast } from './useMediaFailureToast';

/** Each function replaces unprocessed photos of a draft with their processed copies. */
interface PhotoProcessing {
  /** For a photo that has no other copy. On failure it tells the user, and resolves. */
  processOrKeepPhoto: (draftId: string, photo: DraftMedia) => Promise<void>;
  /** For a photo that is still in the gallery. On failure it rejects. */
  processOrRemovePhoto: (draftId: string, photo: DraftMedia) => Promise<void>;
  /**
   * Starts a task for each photo that a kill or a failure left unprocessed. Call it on Submit, not on
   * start: a photo that exhausts the memory would otherwise crash every launch.
   */
  retryUnprocessedPhotos: (draftId: string) => void;
}

export function usePhotoProcessing(): PhotoProcessing {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { processPhoto } = useDevice().media;
  const { showProcessingFailure } = useMediaFailureToast();
  const hasDraft = (draftId: string): boolean =>
    selectDraft(store.getState(), draftId) !== undefined;

  async function storeProcessedCopy(draftId: string, photo: DraftMedia): Promise<void> {
    const processedUri = await processPhoto(dispatch(getLocalFileUri(photo.relative_path)));
    await dispatch(replaceDraftPhoto(draftId, photo.id, processedUri));
  }

  async function processOrKeepPhoto(draftId: string, photo: DraftMedia): Promise<void> {
    try {
      await storeProcessedCopy(draftId, photo);
    } catch (error) {
      if (!hasDraft(draftId)) return;
      dispatch(recordMediaFailure(draftId));
      showProcessingFailure(await dispatch(classifyMediaError(error, 'processing_failed')));
    } finally {
      dispatch(setPhotoProcessing(photo.id, false));
    }
  }

  async function processOrRemovePhoto(draftId: string, photo: DraftMedia): Promise<void> {
    try {
      await storeProcessedCopy(draftId, photo);
    } catch (error) {
      if (!hasDraft(draftId)) return;
      dispatch(removeDraftMedia(draftId, photo.id));
      throw error;
    } finally {
      dispatch(setPhotoProcessing(photo.id, false));
    }
  }

  function retryUnprocessedPhotos(draftId: string): void {
    const media = selectVisibleDraftMedia(store.getState(), draftId);
    for (const photo of media.filter(isUnprocessedPhoto)) {
      dispatch(setPhotoProcessing(photo.id, true));
      void dispatch(trackMediaProcessing(draftId, () => processOrKeepPhoto(draftId, photo)));
    }
  }

  return { processOrKeepPhoto, processOrRemovePhoto, retryUnprocessedPhotos };
}
