import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useDevice, useToast } from '../../../hooks';
import { selectDraftWithOpenGallery, setDraftGalleryOpen } from '../../../store';
import { useAttachMedia } from './useAttachMedia';

/** On start, attaches a pick that outlived the app to the draft that opened the gallery. */
export function usePendingPickRecovery(): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { gallery } = useDevice().media;
  const { showToast } = useToast();
  const attachMedia = useAttachMedia();

  const recoverPick = useEffectEvent(async (draftId: string) => {
    store.dispatch(setDraftGalleryOpen(draftId, false));
    const count = await attachMedia({
      draftId,
      source: 'gallery',
      acquireItems: () => gallery.recoverPendingPick(),
    });
    if (count > 0) showToast({ message: t('media.recoveredPick', { count }) });
  });

  useEffect(() => {
    const draft = selectDraftWithOpenGallery(store.getState());
    if (draft) void recoverPick(draft.id);
  }, [store]);
}
