import { isActionOverdue } from '../rules/overdue';
import { getRecordDate } from '../rules/recordAccessors';
import { formatReference } from '../rules/reference';
import type { CorrectiveAction } from '../schemas/correctiveAction';
import {
  createFieldColumns,
  createMetadataColumns,
  createNameColumns,
  IDENTITY_COLUMNS,
  type Column,
  type ExportContext,
} from './columns';

function findReportReference({ source_type, source_id }: CorrectiveAction): string | null {
  return source_type === 'report' && source_id ? formatReference(source_id) : null;
}

export function createActionColumns(context: ExportContext): Column<CorrectiveAction>[] {
  const { tenant, sites, users } = context.config;
  return [
    ...IDENTITY_COLUMNS,
    ['date', (record) => getRecordDate({ table: 'corrective_actions', record }, tenant.time_zone)],
    ...createFieldColumns('status', 'title', 'description', 'due_date'),
    ['is_overdue', (action) => isActionOverdue(action, context.today)],
    ...createNameColumns('site_id', sites),
    ...createNameColumns('owner_id', users),
    ...createNameColumns('raised_by', users),
    ...createFieldColumns('source_type', 'source_id'),
    ['report_reference', findReportReference],
    ...createNameColumns('completed_by', users),
    ...createFieldColumns('completion_note', 'closed_at'),
    ...createMetadataColumns(context),
  ];
}
