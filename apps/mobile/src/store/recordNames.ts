import {
  findChecklist,
  type Inspection,
  type ReportType,
  type TableRecord,
  type TenantConfig,
} from '@toeboard/shared';
import type { Draft } from './drafts';

/** Each kind is also the terminology key of its name. */
export type RecordKind = ReportType | 'action' | 'inspection';

export function getRecordKind({ table, record }: TableRecord): RecordKind {
  if (table === 'reports') return record.type;
  return table === 'inspections' ? 'inspection' : 'action';
}

/** `target` is the record that the draft changes. Undefined when only it has the kind and is absent. */
export function findDraftKind(
  draft: Draft,
  target: TableRecord | undefined,
): RecordKind | undefined {
  switch (draft.kind) {
    case 'new_report':
    case 'report_edit':
      return draft.type;
    case 'report_media':
      return target && getRecordKind(target);
    case 'new_action':
    case 'action_completion':
      return 'action';
    case 'inspection_run':
    case 'inspection_answer':
      return 'inspection';
  }
}

function findChecklistName(
  { checklist_id, checklist_version }: Pick<Inspection, 'checklist_id' | 'checklist_version'>,
  config: TenantConfig | null,
): string | undefined {
  return config ? findChecklist(config, checklist_id, checklist_version)?.name : undefined;
}

/** Undefined for an inspection whose checklist is not cached. */
export function findRecordTitle(
  { table, record }: TableRecord,
  config: TenantConfig | null,
): string | undefined {
  return table === 'inspections' ? findChecklistName(record, config) : record.title;
}

/** A draft with no title field takes the title of `target`, the record that it changes. */
export function findDraftTitle(
  draft: Draft,
  target: TableRecord | undefined,
  config: TenantConfig | null,
): string | undefined {
  if (draft.kind === 'inspection_run') return findChecklistName(draft, config);
  if (draft.kind === 'action_completion') return draft.action_title;
  if ('values' in draft && 'title' in draft.values) return draft.values.title.trim() || undefined;
  return target && findRecordTitle(target, config);
}
