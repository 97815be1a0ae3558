import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconAppearance } from './IconDisc';

interface IconLabelProps extends IconAppearance {
  label: string;
}

/** A short state with no background, such as "Synced" or "Draft saved". */
export function IconLabel({ icon, tone, label }: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} tone={tone} size={iconSizes.xs} />
      <AppText variant="chip" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
});
