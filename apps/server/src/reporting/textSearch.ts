import {
  formatRecordTerms,
  splitTerms,
  type SearchPattern,
  type TableRecord,
} from '@toeboard/shared';

// PostgreSQL takes the lexemes of a tsvector or tsquery literal as they are, so neither its parser
// nor the database's locale affects what matches.

function quoteLexeme(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

/** The value of a record's `search_terms` column. */
export function formatSearchVector(tableRecord: TableRecord): string {
  return splitTerms(formatRecordTerms(tableRecord)).map(quoteLexeme).join(' ');
}

/** The tsquery that is equivalent to `matchesSearchPattern`. No list in `pattern` may be empty. */
export function formatSearchQuery(pattern: SearchPattern): string {
  return pattern
    .map((prefixes) => `(${prefixes.map((prefix) => `${quoteLexeme(prefix)}:*`).join(' | ')})`)
    .join(' & ');
}
