import { weakMapMemoize } from '@reduxjs/toolkit';
import { listRecordTerms, listTextTerms, type TenantConfig } from '@toeboard/shared';
import { findDraftTitle } from '../../store';
import type { RecordRow } from './recordRows';

/** Memoised, so a record is split into terms on its first search and not on each keystroke. */
const getRecordTerms = weakMapMemoize(listRecordTerms);

function listDraftTerms(
  { draft, target, siteId }: Extract<RecordRow, { type: 'draft' }>,
  config: TenantConfig | null,
): string[] {
  const fields: Record<string, unknown> = 'values' in draft ? draft.values : draft;
  return listTextTerms(draft.record_id, [
    findDraftTitle(draft, target, config),
    config?.sites.find((site) => site.id === siteId)?.name,
    fields.description,
    fields.completion_note,
  ]);
}

export function listRowTerms(row: RecordRow, config: TenantConfig | null): string[] {
  return row.type === 'draft' ? listDraftTerms(row, config) : getRecordTerms(row.tableRecord);
}
