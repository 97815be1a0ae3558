import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@toeboard/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewfinderHandle } from '../../../device/media/MediaDevices';
import { useDevice } from '../../../hooks';
import { useDraftMedia } from '../attachment/useDraftMedia';
import { useMediaSources } from '../attachment/useMediaSources';
import { FullScreenLayout } from '../fullScreen/FullScreenLayout';
import { CameraControls } from './CameraControls';
import type { CameraSettings } from './cameraSettings';
import { CaptureSummary } from './CaptureSummary';
import { FlashSwitch } from './FlashSwitch';
import { MicrophoneNotice } from './MicrophoneNotice';
import { OrientationHint } from './OrientationHint';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { useCapture } from './useCapture';
import { usePermission } from './usePermission';
import { useRecordingTime } from './useRecordingTime';

interface ActiveCameraProps {
  draftId: string;
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onError: (error: unknown) => void;
}

export function ActiveCamera({
  draftId,
  settings,
  onSettingsChange,
  onError,
}: ActiveCameraProps): ReactElement {
  const { mode } = settings;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Viewfinder, microphonePermission } = useDevice().media;
  const microphoneStatus = usePermission(microphonePermission, mode === 'video');
  const { media, recordMediaCount } = useDraftMedia(draftId);
  const { openGallery } = useMediaSources(draftId);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const { activeKind, startCapture, stopRecording } = useCapture(draftId, viewfinderRef);
  const isRecording = activeKind === 'video';
  const elapsedMs = useRecordingTime(isRecording);
  const isAwaitingMicrophone = mode === 'video' && microphoneStatus === 'undetermined';

  return (
    <FullScreenLayout
      title={
        mode === 'video' ? (
          <RecordingTimer elapsedMs={elapsedMs} isRecording={isRecording} />
        ) : (
          t('media.position', {
            position: recordMediaCount + media.length,
            total: LIMITS.mediaPerParent,
          })
        )
      }
      closeLabel={t('media.camera.close')}
      onClose={navigation.goBack}
      trailing={<FlashSwitch settings={settings} onSettingsChange={onSettingsChange} />}
    >
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          {...settings}
          isMuted={mode === 'photo' || microphoneStatus !== 'granted'}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {mode === 'video' && microphoneStatus === 'denied' && <MicrophoneNotice />}
        {mode === 'video' && !isRecording && <OrientationHint />}
        {!isRecording && <CaptureSummary draftId={draftId} isCapturing={activeKind !== null} />}
      </View>
      <CameraControls
        settings={settings}
        isDisabled={activeKind !== null}
        onSettingsChange={onSettingsChange}
        onOpenGallery={openGallery}
      >
        <ShutterButton
          mode={mode}
          isRecording={isRecording}
          progress={elapsedMs / LIMITS.videoDurationMs}
          isDisabled={!isReady || isAwaitingMicrophone || activeKind === 'photo'}
          onPress={isRecording ? stopRecording : () => startCapture(mode)}
        />
      </CameraControls>
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
});
