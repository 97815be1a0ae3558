import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectSitesById } from '../../../store';
import { createThemedStyles, spacing } from '../../../theme';
import { RunProgressBar } from '../RunProgressBar';
import { useRunProgress } from '../useRunProgress';

interface RunProgressHeaderProps {
  runId: string;
  siteId: string;
}

export function RunProgressHeader({ runId, siteId }: RunProgressHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const site = useAppSelector(selectSitesById).get(siteId);
  const progress = useRunProgress(runId);
  const { answeredCount, itemCount } = progress;
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <AppText variant="caption" tone="neutral" numberOfLines={1} style={styles.site}>
          {site?.name}
        </AppText>
        <AppText variant="captionStrong">
          {t('inspections.progress', { answeredCount, itemCount })}
        </AppText>
      </View>
      <RunProgressBar progress={progress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  labels: { flexDirection: 'row', gap: spacing.md },
  site: { flex: 1 },
}));
