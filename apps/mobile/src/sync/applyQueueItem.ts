import {
  actionInputSchema,
  applyActionPatch,
  applyInspectionPatch,
  applyReportPatch,
  applyTransition,
  buildPlannedInspection,
  buildRaisedAction,
  buildSubmittedReport,
  inspectionInputSchema,
  reportInputSchema,
  type Actor,
  type ChangeContext,
  type TableRecord,
  type TenantConfig,
} from '@toeboard/shared';
import type { UpsertItem, WriteItem } from './queueItem';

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

function patchRecord(
  current: TableRecord,
  { table, payload }: UpsertItem,
  context: ChangeContext,
): TableRecord {
  if (table === 'reports' && current.table === table) {
    return { table, record: applyReportPatch(current.record, payload, context) };
  }
  if (table === 'corrective_actions' && current.table === table) {
    return { table, record: applyActionPatch(current.record, payload, context) };
  }
  if (table === 'inspections' && current.table === table) {
    return { table, record: applyInspectionPatch(current.record, payload) };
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
