import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, SectionHeading } from '../../../components';
import { spacing } from '../../../theme';
import { useHistoryEntries } from './useHistoryEntries';

export function HistoryCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const entries = useHistoryEntries(report);
  return (
    <Card style={styles.card}>
      <SectionHeading title={t('reportDetail.history.title')} />
      {entries.map(({ key, appearance, title, details, reason }) => (
        <View key={key} accessible style={styles.entry}>
          <Icon name={appearance.icon} tone={appearance.tone} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="neutral">
              {details}
            </AppText>
            {reason !== undefined && <AppText style={styles.reason}>{reason}</AppText>}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  entry: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  reason: { marginTop: spacing.xs },
});
