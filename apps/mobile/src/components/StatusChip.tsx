import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBandColors, radii, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  /** The `#rrggbb` colour of a tenant's severity band. Overrides `tone`. */
  bandColor?: string;
}

export function StatusChip({ label, tone = 'neutral', bandColor }: StatusChipProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = bandColor ? getBandColors(bandColor) : tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <AppText variant="chip" style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
});
