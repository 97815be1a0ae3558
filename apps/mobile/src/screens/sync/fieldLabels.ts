import { findChecklist, findTemplate, type TableRecord, type TenantConfig } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { createTerms } from '../../i18n/terms';
import type { QueueItem } from '../../sync/queueItem';
import { findInspectionCompletion } from './queuedChanges';

/** The label of each template field by its key, or the text of each checklist item by its id. */
export type AnswerLabels = Map<string, string>;

const ANSWER_PATH_PREFIX = 'answers.';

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
    added_media: 'sync.field.media',
    answers: 'sync.field.answers',
    type: 'sync.field.type',
    reason: 'sync.field.reason',
    completion_note: 'sync.field.note',
    owner_id: 'sync.field.owner',
    assignee_id: 'sync.field.assignee',
    due_date: 'sync.field.dueDate',
    scheduled_for: 'sync.field.dueDate',
  } as const),
);

export function getAnswerLabels(
  { table, record }: TableRecord,
  items: QueueItem[],
  config: TenantConfig,
): AnswerLabels {
  if (table === 'corrective_actions') return new Map();
  if (table === 'reports') {
    const template = findTemplate(config, record.type, record.template_version);
    return new Map(template?.fields.map(({ key, label }) => [key, label]));
  }
  // A run can use a later checklist version than the one that was scheduled.
  const { checklist_version } = findInspectionCompletion(items) ?? record;
  const checklist = findChecklist(config, record.checklist_id, checklist_version);
  return new Map(checklist?.items.map(({ id, text }) => [id, text]));
}

/**
 * Returns the label for a field path, such as `answers.treatment` or `media.0.id`, or undefined for
 * a field that users do not see.
 */
export function findFieldLabel(
  t: TFunction,
  path: string,
  answerLabels: AnswerLabels,
): string | undefined {
  const answerLabel =
    path.startsWith(ANSWER_PATH_PREFIX) && answerLabels.get(path.slice(ANSWER_PATH_PREFIX.length));
  if (answerLabel) return answerLabel;
  if (path === 'site_id') return createTerms(t).getTerm('site');
  const [fieldName = path] = path.split('.');
  const labelKey = LABEL_KEY_BY_FIELD_NAME.get(fieldName);
  return labelKey && t(labelKey);
}
