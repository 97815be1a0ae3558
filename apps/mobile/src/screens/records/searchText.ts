import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatReference, type TableRecord, type TenantConfig } from '@toeboard/shared';
import { findDraftTitle, findRecordTitle, type Draft } from '../../store';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Unicode does not decompose these. iOS types the curly apostrophe. */
const PLAIN_FORM_BY_CHARACTER: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  '’': "'",
};
const UNDECOMPOSED_CHARACTERS = new RegExp(Object.keys(PLAIN_FORM_BY_CHARACTER).join('|'), 'g');

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(
      UNDECOMPOSED_CHARACTERS,
      (character) => PLAIN_FORM_BY_CHARACTER[character] ?? character,
    );
}

export function parseSearchWords(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/).filter(Boolean);
}

/** A report's author, an action's owner or an inspection's assignee. */
export function getOwnerId({ table, record }: TableRecord): string {
  if (table === 'reports') return record.author_id;
  return table === 'inspections' ? record.assignee_id : record.owner_id;
}

function listBodyValues({ table, record }: TableRecord): unknown[] {
  switch (table) {
    case 'reports':
      return [record.description, ...Object.values(record.answers)];
    case 'corrective_actions':
      return [record.description, record.completion_note];
    case 'inspections':
      return record.answers.map((answer) => answer.note);
  }
}

/** The reference is included with and without its hyphen. */
function buildSearchableText(recordId: string, values: unknown[]): string {
  const reference = formatReference(recordId);
  const texts = values.filter((value) => typeof value === 'string');
  return normalizeText([reference, reference.replace('-', ''), ...texts].join(' '));
}

function findSiteName(config: TenantConfig | null, siteId: unknown): string | undefined {
  return config?.sites.find((site) => site.id === siteId)?.name;
}

/** Memoised, so a record is normalised on its first search and not on each keystroke. */
export const getRecordSearchableText = weakMapMemoize(
  (tableRecord: TableRecord, config: TenantConfig | null): string => {
    const ownerId = getOwnerId(tableRecord);
    return buildSearchableText(tableRecord.record.id, [
      findRecordTitle(tableRecord, config),
      findSiteName(config, tableRecord.record.site_id),
      config?.users.find((user) => user.id === ownerId)?.name,
      ...listBodyValues(tableRecord),
    ]);
  },
);

export function getDraftSearchableText(
  draft: Draft,
  target: TableRecord | undefined,
  config: TenantConfig | null,
): string {
  const fields: Record<string, unknown> = 'values' in draft ? draft.values : draft;
  return buildSearchableText(draft.record_id, [
    findDraftTitle(draft, target, config),
    findSiteName(config, fields.site_id ?? target?.record.site_id),
    fields.description,
    fields.completion_note,
  ]);
}
