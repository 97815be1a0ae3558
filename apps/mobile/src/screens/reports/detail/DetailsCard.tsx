import {
  findTemplate,
  getAnswer,
  isAnswered,
  type Report,
  type TemplateField,
} from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListCard, Notice, SectionHeading } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { selectConfig } from '../../../store';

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

/** Every field of the template version that the report was started on, then its location. */
export function DetailsCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const config = useAppSelector(selectConfig);
  const template = config && findTemplate(config, report.type, report.template_version);
  const { lat, lng } = report;

  function formatAnswer(field: TemplateField): string | null {
    const answer = getAnswer(report.answers, field.key);
    if (!isAnswered(answer)) return null;
    if (typeof answer === 'boolean') return t(`reportDetail.details.${answer ? 'yes' : 'no'}`);
    return field.kind === 'date' ? formatDate(String(answer)) : String(answer);
  }

  return (
    <ListCard>
      <SectionHeading title={t('reportDetail.details.title')} />
      {!template && <Notice tone="info" message={t('reportDetail.details.templateMissing')} />}
      {template?.fields.map((field) => (
        <DetailRow
          key={field.key}
          label={field.label}
          value={formatAnswer(field)}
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
