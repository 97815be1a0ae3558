import { mediaKindSchema } from '@toeboard/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText, IconButton } from '../../../components';
import { mediaColors, radii, sizes, spacing } from '../../../theme';
import { switchCamera, type CameraSettings } from './cameraSettings';

interface CameraControlsProps {
  settings: CameraSettings;
  isDisabled: boolean;
  onSettingsChange: (settings: CameraSettings) => void;
  onOpenGallery: () => void;
  /** The shutter button. */
  children: ReactNode;
}

export function CameraControls({
  settings,
  isDisabled,
  onSettingsChange,
  onOpenGallery,
  children,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const oppositeFacing = settings.facing === 'back' ? 'front' : 'back';

  return (
    <View>
      <View role="radiogroup" style={styles.modes}>
        {mediaKindSchema.options.map((mode) => {
          const isSelected = mode === settings.mode;
          return (
            <AppPressable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onSettingsChange(switchCamera(settings, { mode }))}
              style={styles.mode}
            >
              <View style={[styles.modeBadge, isSelected && styles.selectedModeBadge]}>
                <AppText
                  variant="bodyStrong"
                  style={isSelected ? styles.selectedModeLabel : styles.modeLabel}
                >
                  {t(`media.camera.mode.${mode}`)}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="images"
          label={t('media.camera.chooseFromGallery')}
          color={mediaColors.foreground}
          isDisabled={isDisabled}
          onPress={onOpenGallery}
          style={styles.sideButton}
        />
        {children}
        <IconButton
          icon="camera-reverse"
          label={t(`media.camera.switchFrom.${settings.facing}`)}
          color={mediaColors.foreground}
          isDisabled={isDisabled}
          onPress={() => onSettingsChange(switchCamera(settings, { facing: oppositeFacing }))}
          style={styles.sideButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.xs },
  mode: { justifyContent: 'center', minHeight: sizes.touchTarget },
  modeBadge: { paddingHorizontal: spacing.lg, paddingVertical: 5, borderRadius: radii.pill },
  selectedModeBadge: { backgroundColor: mediaColors.control },
  modeLabel: { color: mediaColors.foreground },
  selectedModeLabel: { color: mediaColors.selected },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  sideButton: { width: sizes.button, height: sizes.button, backgroundColor: mediaColors.control },
});
