import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { MediaKind } from '@toeboard/shared';
import { useEffect, useState, type RefObject } from 'react';
import type { CapturedMedia, ViewfinderHandle } from '../../../device/media/MediaDevices';
import { useAppDispatch, useAppSelector, useDevice } from '../../../hooks';
import { selectIsForeground } from '../../../store';
import { requireRecordingSpace } from '../attachment/attachmentCommands';
import { useAttachMedia } from '../attachment/useAttachMedia';
import { useDraftMedia } from '../attachment/useDraftMedia';
import { useMediaFailureToast } from '../attachment/useMediaFailureToast';

interface Capture {
  /** The kind being captured. It is null again while the result is processed and attached. */
  activeKind: MediaKind | null;
  startCapture: (kind: MediaKind) => void;
  stopRecording: () => void;
}

/** Attaches each capture to the draft. Leaving the screen or the app first finishes the active one. */
export function useCapture(
  draftId: string,
  viewfinderRef: RefObject<ViewfinderHandle | null>,
): Capture {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const isForeground = useAppSelector(selectIsForeground);
  const { freeSlotCount } = useDraftMedia(draftId);
  const { showFailure } = useMediaFailureToast();
  const attachMedia = useAttachMedia();
  const [activeKind, setActiveKind] = useState<MediaKind | null>(null);
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  function stopRecording(): void {
    if (activeKind === 'video') viewfinderRef.current?.stopRecording();
  }

  usePreventRemove(activeKind !== null, ({ data }) => {
    setDeferredAction(data.action);
    stopRecording();
  });

  useEffect(() => {
    if (deferredAction && activeKind === null) navigation.dispatch(deferredAction);
  }, [navigation, deferredAction, activeKind]);

  useEffect(() => {
    if (!isForeground && activeKind === 'video') viewfinderRef.current?.stopRecording();
  }, [isForeground, activeKind, viewfinderRef]);

  async function captureItem(
    viewfinder: ViewfinderHandle,
    kind: MediaKind,
  ): Promise<CapturedMedia> {
    setActiveKind(kind);
    try {
      if (kind === 'photo') return await viewfinder.takePhoto();
      await dispatch(requireRecordingSpace());
      return await viewfinder.recordVideo();
    } finally {
      setActiveKind(null);
    }
  }

  function startCapture(kind: MediaKind): void {
    const viewfinder = viewfinderRef.current;
    if (!viewfinder || activeKind !== null) return;
    if (freeSlotCount === 0) return showFailure('media_limit_reached');

    haptics.playFeedback('selection');
    void attachMedia({
      draftId,
      source: 'camera',
      acquireItems: async () => [await captureItem(viewfinder, kind)],
    });
  }

  return { activeKind, startCapture, stopRecording };
}
