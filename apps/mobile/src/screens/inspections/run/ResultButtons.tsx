import { answerResultSchema, type AnswerResult } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable, AppText, Icon } from '../../../components';
import { useIsNarrowWindow } from '../../../hooks';
import { createThemedStyles, iconSizes, radii, sizes, spacing, useTheme } from '../../../theme';
import { RESULT_APPEARANCE } from '../resultAppearance';

interface ResultButtonsProps {
  /** Read by screen readers. */
  label: string;
  value: AnswerResult | undefined;
  onChange: (result: AnswerResult) => void;
}

export function ResultButtons({ label, value, onChange }: ResultButtonsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();

  function renderButton(result: AnswerResult): ReactElement {
    const { icon, tone } = RESULT_APPEARANCE[result];
    const isSelected = result === value;
    const fillColor = tones[tone].foreground;
    const color = isSelected ? colors.surface : colors.text;
    return (
      <AppPressable
        key={result}
        role="radio"
        aria-label={t(`inspections.result.${result}`)}
        aria-checked={isSelected}
        onPress={() => onChange(result)}
        style={[
          styles.button,
          isSelected && { backgroundColor: fillColor, borderColor: fillColor },
        ]}
      >
        <View style={styles.content}>
          {!isNarrowWindow && <Icon name={icon} size={iconSizes.sm} color={color} />}
          <AppText variant="bodyStrong" style={{ color }}>
            {t(`inspections.result.${result}`)}
          </AppText>
        </View>
      </AppPressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {answerResultSchema.options.map(renderButton)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // Short labels get equal widths, and a longer one widens its button instead of wrapping.
    minWidth: 60,
  },
}));
