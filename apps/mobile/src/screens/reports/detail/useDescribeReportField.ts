import type { FieldValue, Report } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { useFormatters, useTerms } from '../../../i18n';
import { selectSitesById } from '../../../store';
import type { DescribeField, FieldDescription } from '../../history';
import { useTemplateFields } from '../useTemplateFields';
import { useFormatAnswer } from './useFormatAnswer';

function formatDegrees(degrees: FieldValue): string {
  return Number(degrees).toFixed(5);
}

export function useDescribeReportField(report: Report): DescribeField {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { formatDateTime } = useFormatters();
  const formatAnswer = useFormatAnswer();
  const sitesById = useAppSelector(selectSitesById);
  const templateFields = useTemplateFields(report) ?? [];

  const descriptions: Record<string, FieldDescription> = {
    title: { label: t('reports.form.title') },
    description: { label: t('reports.form.description') },
    occurred_at: {
      label: t('reports.form.occurredAt'),
      formatValue: (timestamp) => formatDateTime(String(timestamp)),
    },
    site_id: {
      label: getTerm('site'),
      formatValue: (id) => sitesById.get(String(id))?.name ?? t('reportDetail.history.unknownSite'),
    },
    lat: { label: t('reports.location.lat'), formatValue: formatDegrees },
    lng: { label: t('reports.location.lng'), formatValue: formatDegrees },
    likelihood: { label: t('reports.severity.likelihood') },
    consequence: { label: t('reports.severity.consequence') },
  };
  for (const field of templateFields) {
    descriptions[`answers.${field.key}`] = {
      label: field.label,
      formatValue: (answer) => formatAnswer(field, answer),
    };
  }
  return (field) => descriptions[field];
}
