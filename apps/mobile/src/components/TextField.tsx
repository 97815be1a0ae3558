import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../theme';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface TextFieldProps extends FormFieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Starts a `multiline` field one line high. */
  isCompact?: boolean;
  /** For a card whose heading names the field. */
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  isPassword = false,
  isCompact = false,
  isLabelHidden,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField label={label} hint={hint} error={error} isLabelHidden={isLabelHidden} style={style}>
      <InputFrame isInvalid={error !== undefined} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isCompact && styles.compactInput,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A lineHeight would move single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 90,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  compactInput: { minHeight: sizes.touchTarget },
}));
