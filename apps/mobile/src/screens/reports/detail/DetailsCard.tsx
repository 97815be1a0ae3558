import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListCard, Notice, SectionHeading } from '../../../components';
import { useLabelContext } from '../../../hooks';
import { spacing } from '../../../theme';
import { useTemplateFields } from '../useTemplateFields';
import { listReportDetails, type ReportDetailRow } from './reportDetails';

function DetailRow({ label, value, placeholder }: ReportDetailRow): ReactElement {
  return (
    <View accessible>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      {value === null ? (
        <AppText tone="neutral">{placeholder}</AppText>
      ) : (
        <AppText selectable variant="bodyStrong">
          {value}
        </AppText>
      )}
    </View>
  );
}

interface DetailsCardProps {
  report: Report;
  onCorrect?: () => void;
}

export function DetailsCard({ report, onCorrect }: DetailsCardProps): ReactElement {
  const context = useLabelContext();
  const { t } = context;
  const templateFields = useTemplateFields(report);
  const hasFields = templateFields !== undefined && templateFields.length > 0;

  return (
    <ListCard>
      <SectionHeading
        title={t('reportDetail.details.title')}
        trailing={
          hasFields &&
          onCorrect && (
            <Button
              variant="text"
              label={t('reports.answers.title')}
              onPress={onCorrect}
              style={styles.correctButton}
            />
          )
        }
      />
      {!templateFields && (
        <Notice tone="info" message={t('reportDetail.details.templateMissing')} />
      )}
      {listReportDetails(context, report).map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  correctButton: { maxWidth: '66%', marginVertical: -spacing.sm, marginEnd: -spacing.xs },
});
