import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SectionHeading } from '../../components';
import { spacing } from '../../theme';

/** Text inside a chart stops growing here, so that it still fits its cell or point. */
export const MAX_CHART_FONT_SCALE = 1.3;

/** The lowest top of a scale, so that a single record is not drawn as an extreme. */
export const MIN_SCALE_COUNT = 3;

interface ChartCardProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function ChartCard({ title, subtitle, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <SectionHeading title={title} />
        <AppText variant="caption" tone="neutral">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.lg },
});
