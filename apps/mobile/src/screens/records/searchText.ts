import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatRecordTerms, formatTextTerms, type TenantConfig } from '@toeboard/shared';
import { findDraftTitle } from '../../store';
import type { RecordRow } from './recordRows';

/** Memoised, so that a record's text is normalised once and not on each keystroke. */
const getRecordTerms = weakMapMemoize(formatRecordTerms);

function formatDraftTerms(
  { draft, target, siteId }: Extract<RecordRow, { type: 'draft' }>,
  config: TenantConfig | null,
): string {
  const fields: Record<string, unknown> = 'values' in draft ? draft.values : draft;
  return formatTextTerms(draft.record_id, [
    findDraftTitle(draft, target, config),
    config?.sites.find((site) => site.id === siteId)?.name,
    fields.description,
    fields.completion_note,
  ]);
}

export function formatRowTerms(row: RecordRow, config: TenantConfig | null): string {
  return row.type === 'draft' ? formatDraftTerms(row, config) : getRecordTerms(row.tableRecord);
}
