import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconAppearance } from '../../components';
import { spacing } from '../../theme';

interface HistoryEntryProps {
  appearance: IconAppearance;
  title: string;
  details: string;
  children?: ReactNode;
}

export function HistoryEntry({
  appearance,
  title,
  details,
  children,
}: HistoryEntryProps): ReactElement {
  return (
    <View accessible style={styles.entry}>
      <Icon name={appearance.icon} tone={appearance.tone} />
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="neutral">
            {details}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
