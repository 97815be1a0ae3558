import type { FieldValue } from '../schemas/recordBase';

/** Without it, Excel reads a CSV file in a legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

/** The characters with which a spreadsheet formula can start, full-width forms included. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

export type Cell = FieldValue | undefined;

/** An apostrophe keeps text from being evaluated. A negative number needs none. */
export function formatCell(cell: Cell): string {
  if (typeof cell === 'string' && FORMULA_START.test(cell)) return `'${cell}`;
  return String(cell ?? '');
}
