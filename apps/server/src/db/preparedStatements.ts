import { sql } from 'kysely';

const MARKER = '/* prepared */';

/**
 * Marks a statement that each connection parses and plans once. Use it for frequent inserts and key
 * lookups with few variants of their text, because a connection keeps every variant. Name the result
 * columns: a prepared `select *` fails after another process's migration adds a column.
 */
export const PREPARED = sql.raw(MARKER);

const nameByText = new Map<string, string>();

/** pg prepares a statement only if it has a name, and Kysely gives it none. */
export function getStatementName(text: string): string | undefined {
  if (!text.includes(MARKER)) return undefined;
  if (!nameByText.has(text)) nameByText.set(text, `statement_${nameByText.size}`);
  return nameByText.get(text);
}
