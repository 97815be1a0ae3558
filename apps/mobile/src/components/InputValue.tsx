import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';

interface InputValueProps {
  text: string | undefined;
  placeholder?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isInvalid: boolean;
}

/** The visible part of a field that opens a picker: its value, drawn like a text input. */
export function InputValue({
  text,
  placeholder,
  leadingIcon,
  trailingIcon,
  isInvalid,
}: InputValueProps): ReactElement {
  return (
    <InputFrame isInvalid={isInvalid}>
      <View style={styles.row}>
        {leadingIcon && <Icon name={leadingIcon} size={iconSizes.md} />}
        <AppText tone={text === undefined ? 'neutral' : undefined} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={iconSizes.md} />}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
