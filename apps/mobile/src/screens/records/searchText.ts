import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  listRecordTerms,
  listTextTerms,
  type TableRecord,
  type TenantConfig,
} from '@toeboard/shared';
import { findDraftTitle, type Draft } from '../../store';

/** Memoised, so a record is split into terms on its first search and not on each keystroke. */
export const getRecordTerms = weakMapMemoize(listRecordTerms);

export function listDraftTerms(
  draft: Draft,
  target: TableRecord | undefined,
  config: TenantConfig | null,
): string[] {
  const fields: Record<string, unknown> = 'values' in draft ? draft.values : draft;
  const siteId = fields.site_id ?? target?.record.site_id;
  return listTextTerms(draft.record_id, [
    findDraftTitle(draft, target, config),
    config?.sites.find((site) => site.id === siteId)?.name,
    fields.description,
    fields.completion_note,
  ]);
}
