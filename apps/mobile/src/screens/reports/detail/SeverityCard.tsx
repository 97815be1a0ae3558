import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow } from '../../../components';
import { getBandColors, radii, spacing, useTheme } from '../../../theme';
import { useSeverity } from '../../records/useSeverity';

export function SeverityCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const severity = useSeverity(report);
  if (!severity) return null;

  const { score, label, bandColor } = severity;
  const { likelihood, consequence } = report;
  const { foreground, background } = bandColor ? getBandColors(bandColor) : tones.neutral;
  return (
    <Card accessible>
      <ListRow
        title={label}
        subtitle={t('reportDetail.severityLevels', { likelihood, consequence })}
        leading={
          <View style={[styles.score, { backgroundColor: background }]}>
            <AppText
              aria-label={t('reportDetail.riskScore', { score })}
              variant="heading"
              style={{ color: foreground }}
            >
              {score}
            </AppText>
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  score: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 44,
    padding: spacing.xs,
    borderRadius: radii.input,
  },
});
