import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RunProgress } from '../../store';
import { createThemedStyles, radii, sizes } from '../../theme';

/** Green for the items that passed or do not apply, then red for those that failed. */
export function RunProgressBar({ progress }: { progress: RunProgress }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { itemCount, answeredCount, resultCounts } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('inspections.progress', { answeredCount, itemCount })}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={answeredCount}
      style={styles.track}
    >
      <View style={[styles.passed, { flexGrow: answeredCount - resultCounts.fail }]} />
      {resultCounts.fail > 0 && <View style={[styles.failed, { flexGrow: resultCounts.fail }]} />}
      <View style={{ flexGrow: itemCount - answeredCount }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  track: {
    flexDirection: 'row',
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  passed: { backgroundColor: tones.success.foreground },
  // One failure among hundreds of items stays visible.
  failed: { minWidth: 4, backgroundColor: tones.danger.foreground },
}));
