import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, Icon, type IconAppearance } from '../../components';
import { iconSizes, spacing } from '../../theme';

export interface Statistic extends IconAppearance {
  label: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

/** In points at the default text size. Two cards share a row when both have this width. */
const MIN_CARD_WIDTH = 132;

export function StatCard({ icon, tone, label, value, caption, onPress }: Statistic): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'summary'}
      aria-label={`${label}: ${value}, ${caption}`}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <View style={styles.valueRow}>
        <Icon name={icon} tone={tone} size={iconSizes.md} />
        <AppText variant="count" tone={tone}>
          {value}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={iconSizes.sm} />}
      </View>
      <AppText variant="label" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="caption" tone="neutral" style={styles.text}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { textAlign: 'center' },
});
