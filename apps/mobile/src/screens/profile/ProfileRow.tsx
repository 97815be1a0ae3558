import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc, type IconName } from '../../components';
import { sizes, spacing } from '../../theme';

interface ProfileRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export function ProfileRow({ icon, label, value }: ProfileRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconDisc icon={icon} tone="info" />
      <View style={styles.text}>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
