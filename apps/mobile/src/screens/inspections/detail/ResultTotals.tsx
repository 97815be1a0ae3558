import { answerResultSchema, type AnswerResult, type InspectionAnswer } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { countResults } from '../../../store';
import { radii, spacing, useTheme } from '../../../theme';
import { RESULT_APPEARANCE } from '../resultAppearance';

export function ResultTotals({ answers }: { answers: InspectionAnswer[] }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const resultCounts = countResults(answers);

  function renderTotal(result: AnswerResult): ReactElement {
    const count = resultCounts[result];
    const label = t(`inspections.total.${result}`);
    const tone = count > 0 ? RESULT_APPEARANCE[result].tone : 'neutral';
    return (
      <View
        key={result}
        accessible
        aria-label={`${label}: ${count}`}
        style={[styles.total, { backgroundColor: tones[tone].background }]}
      >
        <AppText variant="title" tone={tone}>
          {count}
        </AppText>
        <AppText variant="chip" tone={tone}>
          {label}
        </AppText>
      </View>
    );
  }

  return <View style={styles.totals}>{answerResultSchema.options.map(renderTotal)}</View>;
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
});
