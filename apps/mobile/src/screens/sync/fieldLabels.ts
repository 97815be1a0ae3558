import type { TemplateField } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { createTerms } from '../../i18n/terms';

const LABEL_KEY_BY_FIELD_NAME = new Map(
  Object.entries({
    title: 'reports.form.title',
    description: 'reports.form.description',
    occurred_at: 'reports.form.occurredAt',
    lat: 'reports.location.title',
    lng: 'reports.location.title',
    likelihood: 'sync.field.severity',
    consequence: 'sync.field.severity',
    media: 'sync.field.media',
    answers: 'sync.field.answers',
    type: 'sync.field.type',
  } as const),
);

/**
 * Returns the label for an error's field path, such as `answers.treatment` or `media.0.id`, or
 * undefined for a field that users do not see.
 */
export function findFieldLabel(
  t: TFunction,
  path: string,
  templateFields: TemplateField[],
): string | undefined {
  const templateField = templateFields.find(({ key }) => path === `answers.${key}`);
  if (templateField) return templateField.label;
  if (path === 'site_id') return createTerms(t).getTerm('site');
  const [fieldName = path] = path.split('.');
  const labelKey = LABEL_KEY_BY_FIELD_NAME.get(fieldName);
  return labelKey && t(labelKey);
}
