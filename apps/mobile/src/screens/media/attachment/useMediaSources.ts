import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAppDispatch, useDevice } from '../../../hooks';
import { flushDrafts, setDraftGalleryOpen } from '../../../store';
import { useAttachMedia } from './useAttachMedia';
import { useDraftMedia } from './useDraftMedia';
import { useMediaFailureToast } from './useMediaFailureToast';

/** Neither function rejects. */
interface MediaSources {
  openCamera: () => Promise<void>;
  openGallery: () => Promise<void>;
}

export function useMediaSources(draftId: string): MediaSources {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { gallery } = useDevice().media;
  const { freeSlotCount } = useDraftMedia(draftId);
  const { showFailure } = useMediaFailureToast();
  const attachMedia = useAttachMedia();
  const isGalleryOpenRef = useRef(false);

  /** Stores the draft first, because the system may kill the app to free memory for either source. */
  async function prepareDraft(): Promise<boolean> {
    if (freeSlotCount === 0) {
      showFailure('media_limit_reached');
      return false;
    }
    Keyboard.dismiss();
    try {
      await dispatch(flushDrafts());
      return true;
    } catch {
      showFailure('storage_failed');
      return false;
    }
  }

  async function openCamera(): Promise<void> {
    if (await prepareDraft()) navigation.navigate('Camera', { draftId });
  }

  async function openGallery(): Promise<void> {
    // On iOS, a second launch replaces the first one's promise, which then never settles.
    if (isGalleryOpenRef.current) return;
    isGalleryOpenRef.current = true;
    dispatch(setDraftGalleryOpen(draftId, true));
    if (await prepareDraft()) {
      await attachMedia({
        draftId,
        source: 'gallery',
        acquireItems: () => gallery.pickMedia(freeSlotCount).finally(markGalleryClosed),
      });
    } else {
      markGalleryClosed();
    }
  }

  function markGalleryClosed(): void {
    isGalleryOpenRef.current = false;
    dispatch(setDraftGalleryOpen(draftId, false));
  }

  return { openCamera, openGallery };
}
