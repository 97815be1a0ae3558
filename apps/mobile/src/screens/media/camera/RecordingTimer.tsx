import { LIMITS } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { formatDuration } from '../../../i18n';
import { mediaColors, radii, spacing } from '../../../theme';

interface RecordingTimerProps {
  elapsedMs: number;
  isRecording: boolean;
}

export function RecordingTimer({ elapsedMs, isRecording }: RecordingTimerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, isRecording && styles.recordingBadge]}>
      <AppText role="timer" variant="label" style={styles.time}>
        {t('media.camera.timer', {
          elapsed: formatDuration(elapsedMs),
          limit: formatDuration(LIMITS.videoDurationMs),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.control,
  },
  recordingBadge: { backgroundColor: mediaColors.recordBadge },
  time: { color: mediaColors.foreground, fontVariant: ['tabular-nums'] },
});
