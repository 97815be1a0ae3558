import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { SelectProps } from './selectProps';

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <AppPressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.row}
        >
          <AppText style={styles.label}>{option.label}</AppText>
          {option.value === value && <Icon name="checkmark-circle" tone="info" />}
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { flex: 1 },
}));
