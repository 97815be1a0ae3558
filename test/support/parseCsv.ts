import { parse } from 'csv-parse/sync';

/** Reads an export as one object for each row, keyed by header. */
export function parseCsv(content: string | Buffer) {
  return parse<Record<string, string>>(content, { bom: true, columns: true });
}
