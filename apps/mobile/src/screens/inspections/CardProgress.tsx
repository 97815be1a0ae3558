import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { spacing } from '../../theme';
import { RunProgressBar } from './RunProgressBar';
import { useRunProgress } from './useRunProgress';

/** A run's progress, sized for the end of a card's line of chips. */
export function CardProgress({ runId }: { runId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useRunProgress(runId);
  const { answeredCount, itemCount } = progress;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <RunProgressBar progress={progress} />
      </View>
      <AppText aria-hidden variant="chip">
        {t('inspections.shortProgress', { answeredCount, itemCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  bar: { flexGrow: 1, minWidth: 40 },
});
