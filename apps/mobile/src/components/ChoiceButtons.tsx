import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FormField, type FormFieldProps } from './FormField';

interface ChoiceButtonsProps<Value> extends FormFieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Also called for the selected option, so that an optional field can clear itself. */
  onChange: (value: Value) => void;
  /** Wraps a long label instead of widening its button. */
  hasEqualWidths?: boolean;
}

export function ChoiceButtons<Value extends string | boolean>({
  options,
  value,
  onChange,
  hasEqualWidths = false,
  ...fieldProps
}: ChoiceButtonsProps<Value>): ReactElement {
  const styles = useStyles();
  // A multiple of three options forms three columns, and any other count two.
  const minWidth = options.length % 3 === 0 ? '30%' : '45%';
  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                { minWidth },
                hasEqualWidths && { flexBasis: minWidth },
                fieldProps.error !== undefined && styles.invalidOption,
                isSelected && styles.selectedOption,
              ]}
            >
              <AppText
                variant="bodyStrong"
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {option.label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.input,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidOption: { borderColor: tones.danger.foreground },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The common minimum gives short labels equal widths.
  label: { minWidth: 70, textAlign: 'center' },
  selectedLabel: { color: colors.onPrimary },
}));
