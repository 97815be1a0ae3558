import { CsvError, parse, type Options } from 'csv-parse/sync';
import { CommandError } from '../commandErrors';

const DELIMITERS = [',', ';', '\t', '|'];

/** Excel takes the delimiter from this first line, and does not count it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?(?:\r\n|\n|\r)/i;

const HEADER_SEARCH_ROW_COUNT = 50;

/** Empty rows are kept, so that a row's index gives its number in a spreadsheet. */
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
} satisfies Options;

const COLUMNS = ['name', 'email', 'role'] as const;
type Column = (typeof COLUMNS)[number];

/** Headings are compared in lower case, by their letters and digits alone. */
const COLUMN_BY_HEADING = new Map<string, Column>([
  ['name', 'name'],
  ['fullname', 'name'],
  ['email', 'email'],
  ['emailaddress', 'email'],
  ['role', 'role'],
]);

/** A row as it is written, before validation. */
export interface UserFileRow extends Record<Column, string> {
  rowNumber: number;
  /** True when the row is longer than the header, as after an unquoted delimiter in a name. */
  hasExtraCells: boolean;
}

function getColumn(heading: string): Column | undefined {
  return COLUMN_BY_HEADING.get(heading.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
}

function listMissingColumns(cells: string[]): Column[] {
  const columns = cells.map(getColumn);
  return COLUMNS.filter((column) => !columns.includes(column));
}

function isHeader(cells: string[]): boolean {
  return listMissingColumns(cells).length === 0;
}

/** Returns the candidate that splits one of the first rows into the required headings. */
function selectDelimiter(text: string, candidates: string[]): string {
  let missingColumns: readonly Column[] = COLUMNS;
  for (const delimiter of candidates) {
    // Under a wrong delimiter, every quoted cell is a syntax error.
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    for (const columns of parse(text, { ...CSV_OPTIONS, ...options }).map(listMissingColumns)) {
      if (columns.length === 0) return delimiter;
      if (columns.length < missingColumns.length) missingColumns = columns;
    }
  }
  throw new CommandError(
    `The file needs a header row with the columns ${COLUMNS.join(', ')}. ` +
      `Missing: ${missingColumns.join(', ')}`,
  );
}

function parseRows(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message =
      `Row ${Number(error.records) + 1} has a misplaced or unclosed quotation mark. Enclose the ` +
      'whole cell in quotation marks, and double each one inside it.';
    throw new CommandError(message, { cause: error });
  }
}

function getColumnIndex(header: string[], column: Column): number {
  const columns = header.map(getColumn);
  const index = columns.indexOf(column);
  if (index === columns.lastIndexOf(column)) return index;
  throw new CommandError(`The header row has more than one ${column} column`);
}

/** Drops zero-width spaces, and turns line breaks and other white space into one plain space. */
function normalizeCell(cell = ''): string {
  return cell.replaceAll('\u200b', '').replace(/\s+/g, ' ').trim().normalize();
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function parseUserFile(fileText: string): UserFileRow[] {
  const declaredDelimiter = fileText.match(SEPARATOR_LINE)?.[1];
  const text = fileText.replace(SEPARATOR_LINE, '');
  const delimiter = selectDelimiter(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);

  const rows: UserFileRow[] = [];
  let header: { width: number; name: number; email: number; role: number } | undefined;
  for (const [index, cells] of parseRows(text, delimiter).entries()) {
    if (isHeader(cells)) {
      header = {
        width: cells.length,
        name: getColumnIndex(cells, 'name'),
        email: getColumnIndex(cells, 'email'),
        role: getColumnIndex(cells, 'role'),
      };
    } else if (header) {
      rows.push({
        rowNumber: index + 1,
        name: normalizeCell(cells[header.name]),
        // NFKC turns the full-width letters of an East Asian keyboard into ASCII.
        email: normalizeCell(cells[header.email]).normalize('NFKC'),
        role: normalizeCell(cells[header.role]).normalize('NFKC'),
        hasExtraCells: cells.slice(header.width).some((cell) => cell !== ''),
      });
    }
  }
  return rows.filter((row) => COLUMNS.some((column) => row[column] !== ''));
}
