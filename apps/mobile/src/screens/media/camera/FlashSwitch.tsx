import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable, Icon } from '../../../components';
import { iconSizes, mediaColors, sizes } from '../../../theme';
import type { CameraSettings } from './cameraSettings';

interface FlashSwitchProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
}

export function FlashSwitch({ settings, onSettingsChange }: FlashSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const { mode, facing, isFlashOn } = settings;
  // A front camera has no torch.
  if (mode === 'video' && facing === 'front') return null;

  return (
    <AppPressable
      role="switch"
      aria-label={t(mode === 'photo' ? 'media.camera.flash' : 'media.camera.torch')}
      aria-checked={isFlashOn}
      onPress={() => onSettingsChange({ ...settings, isFlashOn: !isFlashOn })}
      style={styles.button}
    >
      <Icon
        name={isFlashOn ? 'flash' : 'flash-off'}
        color={isFlashOn ? mediaColors.selected : mediaColors.foreground}
        size={iconSizes.xl}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
});
