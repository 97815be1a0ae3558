import {
  applyReportPatch,
  buildSubmittedReport,
  reportInputSchema,
  type ChangeContext,
  type TableRecord,
} from '@toeboard/shared';
import type { WriteItem } from './queueItem';

/** Returns the record as it will be once `item` is accepted, or `current` if it does not apply. */
export function applyQueueItem(
  current: TableRecord | undefined,
  item: WriteItem,
  { actor, config }: Pick<ChangeContext, 'actor' | 'config'>,
): TableRecord | undefined {
  const now = new Date(item.created_at).toISOString();
  const context: ChangeContext = { actor, config, now, generateId: () => item.id };
  if (current?.table === 'reports') {
    return { table: 'reports', record: applyReportPatch(current.record, item.payload, context) };
  }
  const input = reportInputSchema.safeParse(item.payload);
  if (!input.success) return current;
  return { table: 'reports', record: buildSubmittedReport(item.record_id, input.data, context) };
}
