import type { TenantConfig } from '../schemas/config';
import type { TableRecord } from '../schemas/records';
import { getOwnerId } from './recordAccessors';
import { formatWords, hasTermWithPrefix, splitWords } from './searchWords';

// A record's terms are its words, its reference after `#`, and the ids of its site, owner and
// checklist after `@`. A search resolves names to those ids, so a rename needs no new index.

/** One list of prefixes for each word of a search. A record needs a match from every list. */
export type SearchPattern = string[][];

const RECORD_IDS = /\b([0-9a-f]{8})(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/gi;

/** With fewer digits, a word such as "3" or "bad" would match references by chance. */
const REFERENCE_PART = /^[0-9a-f]{4,8}$/;

function formatIdTerm(...keys: (string | number)[]): string {
  return `@${keys.join('/')}/`;
}

function listTextValues({ table, record }: TableRecord): unknown[] {
  switch (table) {
    case 'reports':
      return [record.title, record.description, ...Object.values(record.answers)];
    case 'corrective_actions':
      return [record.title, record.description, record.completion_note];
    case 'inspections':
      return record.answers.map((answer) => answer.note);
  }
}

function listIdTerms(tableRecord: TableRecord): string[] {
  const { table, record } = tableRecord;
  const terms = [formatIdTerm(getOwnerId(tableRecord))];
  if (record.site_id) terms.push(formatIdTerm(record.site_id));
  if (table === 'inspections') {
    terms.push(formatIdTerm(record.checklist_id, record.checklist_version));
  }
  return terms;
}

/** The terms of a reference and of the strings among `values`, each after a space. */
export function formatTextTerms(recordId: string, values: unknown[]): string {
  const text = values.filter((value) => typeof value === 'string').join(' ');
  return ` #${recordId.slice(0, 8)} #${recordId.slice(4, 8)}${formatWords(text)}`;
}

export function formatRecordTerms(tableRecord: TableRecord): string {
  const textTerms = formatTextTerms(tableRecord.record.id, listTextValues(tableRecord));
  return [textTerms, ...listIdTerms(tableRecord)].join(' ');
}

function listNames({ sites, users, checklists }: TenantConfig): { term: string; name: string }[] {
  return [
    ...[...sites, ...users].map(({ id, name }) => ({ term: formatIdTerm(id), name })),
    ...checklists.map(({ id, version, name }) => ({ term: formatIdTerm(id, version), name })),
  ];
}

/** Blank text matches every record, and text that holds only punctuation matches none. */
export function parseSearchPattern(searchText: string, config: TenantConfig | null): SearchPattern {
  if (searchText.trim() === '') return [];
  const words = splitWords(searchText.replace(RECORD_IDS, '$1'));
  if (words.length === 0) return [[]];
  const names = (config ? listNames(config) : []).map(({ term, name }) => ({
    term,
    nameWords: formatWords(name),
  }));
  return words.map((word) => [
    word,
    ...(REFERENCE_PART.test(word) ? [`#${word}`] : []),
    ...names.filter(({ nameWords }) => hasTermWithPrefix(nameWords, word)).map(({ term }) => term),
  ]);
}

export function matchesSearchPattern(terms: string, pattern: SearchPattern): boolean {
  return pattern.every((prefixes) => prefixes.some((prefix) => hasTermWithPrefix(terms, prefix)));
}
