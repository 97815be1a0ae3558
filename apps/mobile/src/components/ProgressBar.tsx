import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  track: {
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  fill: { height: '100%', backgroundColor: tones.info.foreground },
}));
