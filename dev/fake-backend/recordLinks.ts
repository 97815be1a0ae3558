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
  tableRecords: TableRecord[],
  { table, fields }: RecordUpsert,
  actor: Actor,
): ActionSource | undefined {
  if (table !== 'corrective_actions' || !fields.source_id) return undefined;
  const { source_type, source_id } = fields;
  return tableRecords
    .filter((tableRecord) => tableRecord.table !== 'corrective_actions')
    .filter(({ record }) => record.tenant_id === actor.tenant_id)
    .find((tableRecord) =>
      source_type === 'report'
        ? tableRecord.table === 'reports' && tableRecord.record.id === source_id
        : listAnswerIds(tableRecord).includes(source_id),
    );
}

export function listReportActions(
  tableRecords: TableRecord[],
  reportId: string,
): CorrectiveAction[] {
  return tableRecords
    .filter((tableRecord) => tableRecord.table === 'corrective_actions')
    .map(({ record }) => record)
    .filter((action) => action.source_type === 'report' && action.source_id === reportId);
}

export function assertUniqueAnswerIds(tableRecords: TableRecord[], next: TableRecord): void {
  const answerIds = new Set(listAnswerIds(next));
  const otherRecords = tableRecords.filter(({ record }) => record.id !== next.record.id);
  if (otherRecords.flatMap(listAnswerIds).some((id) => answerIds.has(id))) {
    throw createAnswerIdInUseError();
  }
}
