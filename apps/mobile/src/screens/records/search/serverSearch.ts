import {
  actionStatusSchema,
  inspectionStatusSchema,
  reportStatusSchema,
  reportTypeSchema,
  type RecordTable,
  type SearchFilter,
} from '@toeboard/shared';
import type { RecordKind } from '../../../store';
import type { RecordFilter } from '../recordFilter';
import type { RecordStatus } from '../recordRows';

export interface ServerSearch {
  /** The tables in which a record can match. */
  tables: RecordTable[];
  filter: SearchFilter;
}

const PHONE_ONLY_STATUSES: RecordStatus[] = ['draft', 'submitted', 'in_progress'];

const STATUSES_BY_TABLE: Record<RecordTable, RecordStatus[]> = {
  reports: reportStatusSchema.options,
  inspections: inspectionStatusSchema.options,
  corrective_actions: [...actionStatusSchema.options, 'overdue'],
};

function getKindTable(kind: RecordKind): RecordTable {
  if (kind === 'action') return 'corrective_actions';
  return kind === 'inspection' ? 'inspections' : 'reports';
}

function hasServerStatus(table: RecordTable, status: RecordStatus): boolean {
  return STATUSES_BY_TABLE[table].includes(status) && !PHONE_ONLY_STATUSES.includes(status);
}

function canMatchTable(table: RecordTable, filter: RecordFilter): boolean {
  const { kind, status, isOverdueOnly, severityLabel } = filter;
  return (
    (kind === null || getKindTable(kind) === table) &&
    (status === null || hasServerStatus(table, status)) &&
    (!isOverdueOnly || hasServerStatus(table, 'overdue')) &&
    (severityLabel === null || table === 'reports')
  );
}

/** Translates the list's filter for the server. `allowedTables` are those of the role's modules. */
export function buildServerSearch(
  filter: RecordFilter,
  allowedTables: RecordTable[],
): ServerSearch {
  return {
    tables: allowedTables.filter((table) => canMatchTable(table, filter)),
    // To the server, false is a filter too, so an unused flag is undefined.
    filter: {
      ...filter.period,
      search_text: filter.searchText.trim() || undefined,
      type: reportTypeSchema.options.find((type) => type === filter.kind),
      status: filter.status ?? undefined,
      site_id: filter.siteId ?? undefined,
      owner_id: filter.ownerId ?? undefined,
      severity_label: filter.severityLabel ?? undefined,
      is_mine: filter.scope === 'mine' || undefined,
      is_overdue: filter.isOverdueOnly || undefined,
    },
  };
}
