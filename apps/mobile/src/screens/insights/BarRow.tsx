import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useLocale } from '../../hooks';
import { formatNumber } from '../../i18n/localeFormats';
import { createThemedStyles, radii, sizes, spacing, useTheme, type Tone } from '../../theme';

interface BarRowProps {
  label: string;
  caption?: string;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
  tone: Tone;
}

export function BarRow({ label, caption, count, maxCount, tone }: BarRowProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].foreground;
  const countText = formatNumber(count, useLocale());
  const name = caption ? `${label}, ${caption}` : label;
  return (
    <View accessible role="img" aria-label={`${name}: ${countText}`} style={styles.row}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label">{label}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" tone="neutral">
              {caption}
            </AppText>
          )}
        </View>
        <AppText variant="bodyStrong">{countText}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  text: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: tones.neutral.background },
  bar: { height: sizes.progressBar, borderRadius: radii.pill },
}));
