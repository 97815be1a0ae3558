import type { FieldValue, TemplateField } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';

/** Returns a function that gives the user's text for an answer that is not empty. */
export function useFormatAnswer(): (field: TemplateField, answer: FieldValue) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return function formatAnswer(field, answer) {
    if (typeof answer === 'boolean') return t(`reportDetail.details.${answer ? 'yes' : 'no'}`);
    return field.kind === 'date' ? formatDate(String(answer)) : String(answer);
  };
}
