import {
  createAnswerIdInUseError,
  type ActionSource,
  type Actor,
  type CorrectiveAction,
  type RecordUpsert,
  type TableRecord,
} from '@toeboard/shared';

function listAnswerIds({ table, record }: TableRecord): string[] {
  return table === 'inspections' ? record.answers.map(({ id }) => id) : [];
}

export function findActionSource(
  entries: TableRecord[],
  { table, fields }: RecordUpsert,
  actor: Actor,
): ActionSource | undefined {
  if (table !== 'corrective_actions' || !fields.source_id) return undefined;
  const { source_type, source_id } = fields;
  return entries
    .filter((entry) => entry.table !== 'corrective_actions')
    .filter(({ record }) => record.tenant_id === actor.tenant_id)
    .find((entry) =>
      source_type === 'report'
        ? entry.table === 'reports' && entry.record.id === source_id
        : listAnswerIds(entry).includes(source_id),
    );
}

export function listReportActions(entries: TableRecord[], reportId: string): CorrectiveAction[] {
  return entries
    .filter((entry) => entry.table === 'corrective_actions')
    .map(({ record }) => record)
    .filter((action) => action.source_type === 'report' && action.source_id === reportId);
}

export function assertUniqueAnswerIds(entries: TableRecord[], next: TableRecord): void {
  const answerIds = new Set(listAnswerIds(next));
  const otherEntries = entries.filter(({ record }) => record.id !== next.record.id);
  if (otherEntries.flatMap(listAnswerIds).some((id) => answerIds.has(id))) {
    throw createAnswerIdInUseError();
  }
}
