import type { MediaKind } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppPressable } from '../../../components';
import { DISABLED_OPACITY, mediaColors, radii } from '../../../theme';

interface ShutterButtonProps {
  mode: MediaKind;
  isRecording: boolean;
  /** The fraction of the duration limit recorded so far, from 0 to 1. */
  progress: number;
  isDisabled: boolean;
  onPress: () => void;
}

const DIAMETER = 84;
const RING_WIDTH = 5;
const CENTER = DIAMETER / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

export function ShutterButton({
  mode,
  isRecording,
  progress,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppPressable
      aria-label={t(isRecording ? 'media.camera.stopRecording' : `media.camera.shutter.${mode}`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...RING_PROPS} stroke={mediaColors.foreground} />
        {isRecording && (
          <Circle
            {...RING_PROPS}
            stroke={mediaColors.record}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          />
        )}
      </Svg>
      <View
        style={[
          styles.disc,
          mode === 'video' && styles.videoDisc,
          isRecording && styles.stopSquare,
          isDisabled && styles.disabled,
        ]}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: DIAMETER, height: DIAMETER },
  // An SVG circle starts at its rightmost point, and the progress must start at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: {
    width: 66,
    height: 66,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.foreground,
  },
  videoDisc: { backgroundColor: mediaColors.record },
  stopSquare: { width: 30, height: 30, borderRadius: 7 },
  disabled: { opacity: DISABLED_OPACITY },
});
