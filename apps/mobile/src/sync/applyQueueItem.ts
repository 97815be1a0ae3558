import {
  actionInputSchema,
  appendFieldChanges,
  applyActionPatch,
  applyInspectionPatch,
  applyReportPatch,
  applyTransition,
  buildPlannedInspection,
  buildRaisedAction,
  buildSubmittedReport,
  diffActions,
  diffInspections,
  diffReports,
  inspectionInputSchema,
  reportInputSchema,
  type Actor,
  type ChangeContext,
  type FieldDifference,
  type RecordBase,
  type TableRecord,
  type TenantConfig,
} from '@toeboard/shared';
import type { UpsertItem, WriteItem } from './queueItem';
import { isItemRefused } from './retryPolicy';

/** Returns undefined when `item` is an update, which holds too few fields to build a record. */
function buildRecord(
  { table, record_id, payload }: UpsertItem,
  context: ChangeContext,
): TableRecord | undefined {
  switch (table) {
    case 'reports': {
      const input = reportInputSchema.safeParse(payload).data;
      return input && { table, record: buildSubmittedReport(record_id, input, context) };
    }
    case 'corrective_actions': {
      const input = actionInputSchema.safeParse(payload).data;
      return input && { table, record: buildRaisedAction(record_id, input, context) };
    }
    case 'inspections': {
      const input = inspectionInputSchema.safeParse(payload).data;
      return input && { table, record: buildPlannedInspection(record_id, input, context) };
    }
  }
}

function patchRecord(current: TableRecord, item: UpsertItem, context: ChangeContext): TableRecord {
  const { table, payload } = item;

  function addHistory<Target extends RecordBase>(
    record: Target,
    differences: FieldDifference[],
  ): Target {
    return isItemRefused(item) ? record : appendFieldChanges(record, differences, context);
  }

  if (table === 'reports' && current.table === table) {
    const record = applyReportPatch(current.record, payload, context);
    return { table, record: addHistory(record, diffReports(current.record, record)) };
  }
  if (table === 'corrective_actions' && current.table === table) {
    const record = applyActionPatch(current.record, payload, context);
    return { table, record: addHistory(record, diffActions(current.record, record)) };
  }
  if (table === 'inspections' && current.table === table) {
    const record = applyInspectionPatch(current.record, payload);
    return { table, record: addHistory(record, diffInspections(current.record, record)) };
  }
  return current;
}

/** Returns the record as it will be once `item` is accepted, or `current` if it does not apply. */
export function applyQueueItem(
  item: WriteItem,
  current: TableRecord | undefined,
  actor: Actor,
  config: TenantConfig | null,
): TableRecord | undefined {
  const now = new Date(item.created_at).toISOString();
  const context: ChangeContext = { actor, config, now, generateId: () => item.id };
  if (item.op === 'upsert')
    return current ? patchRecord(current, item, context) : buildRecord(item, context);
  if (current?.record.status_version !== item.payload.status_version) return current;
  return applyTransition(current, item.payload, context);
}
