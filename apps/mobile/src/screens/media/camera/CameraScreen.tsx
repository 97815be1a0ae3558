import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useDevice } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { logError } from '../../../store';
import { FullScreenLayout } from '../fullScreen/FullScreenLayout';
import { ActiveCamera } from './ActiveCamera';
import { CameraUnavailable } from './CameraUnavailable';
import { DEFAULT_CAMERA_SETTINGS } from './cameraSettings';
import { usePermission } from './usePermission';

export function CameraScreen({ navigation, route }: RootStackScreenProps<'Camera'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { media, openSettings } = useDevice();
  const permissionStatus = usePermission(media.cameraPermission, true);
  // The camera is released while the viewer covers this screen.
  const isFocused = useIsFocused();
  const [settings, setSettings] = useState(DEFAULT_CAMERA_SETTINGS);
  const [hasFailed, setHasFailed] = useState(false);

  function handleCameraError(error: unknown): void {
    dispatch(logError(error));
    setHasFailed(true);
  }

  function restartCamera(): void {
    // The failure may be specific to one lens or mode.
    setSettings(DEFAULT_CAMERA_SETTINGS);
    setHasFailed(false);
  }

  if (permissionStatus === 'granted' && isFocused && !hasFailed) {
    return (
      <ActiveCamera
        draftId={draftId}
        settings={settings}
        onSettingsChange={setSettings}
        onError={handleCameraError}
      />
    );
  }

  return (
    <FullScreenLayout closeLabel={t('media.camera.close')} onClose={navigation.goBack}>
      {permissionStatus === 'denied' && (
        <CameraUnavailable
          draftId={draftId}
          title={t('media.camera.deniedTitle')}
          message={t('media.camera.deniedMessage')}
          action={{
            icon: 'settings-outline',
            label: t('common.openSettings'),
            onPress: openSettings,
          }}
        />
      )}
      {hasFailed && (
        <CameraUnavailable
          draftId={draftId}
          title={t('media.camera.failedTitle')}
          message={t('media.camera.failedMessage')}
          action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: restartCamera }}
        />
      )}
    </FullScreenLayout>
  );
}
