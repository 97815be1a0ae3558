import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export interface SummaryField {
  label: string;
  value: string;
  /** Shown in red under the value, as in "2 days overdue". */
  warning?: string | null;
}

/** Labelled values, side by side where they fit and otherwise stacked. */
export function SummaryFields({ fields }: { fields: SummaryField[] }): ReactElement {
  return (
    <View style={styles.columns}>
      {fields.map(({ label, value, warning }) => (
        <View key={label} accessible style={styles.column}>
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
          {typeof warning === 'string' && (
            <AppText variant="captionStrong" tone="danger">
              {warning}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
