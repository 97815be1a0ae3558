import { getAnswer, isAnswered, type Report, type TemplateField } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListCard, Notice, SectionHeading } from '../../../components';
import { spacing } from '../../../theme';
import { useTemplateFields } from '../useTemplateFields';
import { useFormatAnswer } from './useFormatAnswer';

interface DetailRowProps {
  label: string;
  value: string | null;
  placeholder: string;
}

function DetailRow({ label, value, placeholder }: DetailRowProps): ReactElement {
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

/** Every field of the template version that the report was started on, then its location. */
export function DetailsCard({ report, onCorrect }: DetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatAnswer = useFormatAnswer();
  const templateFields = useTemplateFields(report);
  const hasFields = templateFields !== undefined && templateFields.length > 0;
  const { lat, lng } = report;

  function getAnswerText(field: TemplateField): string | null {
    const answer = getAnswer(report.answers, field.key);
    return isAnswered(answer) ? formatAnswer(field, answer) : null;
  }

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
      {templateFields?.map((field) => (
        <DetailRow
          key={field.key}
          label={field.label}
          value={getAnswerText(field)}
          placeholder={t('reportDetail.details.notAnswered')}
        />
      ))}
      <DetailRow
        label={t('reportDetail.details.location')}
        value={lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        placeholder={t('reportDetail.details.noLocation')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  correctButton: { maxWidth: '60%', marginVertical: -spacing.sm, marginEnd: -spacing.xs },
});
