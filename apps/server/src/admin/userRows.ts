import { roleSchema } from '@toeboard/shared';
import { z } from 'zod';
import type { UserFileRow } from './userFile';
import { userFieldsSchema, type UserFields } from './users';

/** What a program writes in place of a character that it could not decode. */
const REPLACEMENT_CHARACTER = '\ufffd';
const MAX_QUOTED_LENGTH = 60;

const rowSchema = userFieldsSchema.extend({
  role: z
    .string()
    .toLowerCase()
    .pipe(z.enum(roleSchema.options, { error: `must be one of ${roleSchema.options.join(', ')}` })),
});

export interface ValidRow extends UserFields {
  rowNumber: number;
}

export interface RowError {
  rowNumber: number;
  message: string;
}

function describeIssue(row: UserFileRow, { path, message }: z.core.$ZodIssue): string {
  const column = path[0] as keyof UserFields;
  if (row[column] === '') return `${column} is empty`;
  return `${column} ${JSON.stringify(row[column].slice(0, MAX_QUOTED_LENGTH))}: ${message}`;
}

function listFormatErrors({ name, email, hasExtraCells }: UserFileRow): string[] {
  if (hasExtraCells) return ['has more cells than the header row'];
  if (!`${name}${email}`.includes(REPLACEMENT_CHARACTER)) return [];
  return [`has a character that an earlier conversion replaced with ${REPLACEMENT_CHARACTER}`];
}

/** Checks everything that needs no database. `errors` covers every row, not only the first. */
export function validateUserRows(rows: UserFileRow[]): {
  validRows: ValidRow[];
  errors: RowError[];
} {
  const rowByEmail = new Map<string, ValidRow>();
  const errors: RowError[] = [];
  for (const row of rows) {
    const { rowNumber } = row;
    const { data, error } = rowSchema.safeParse(row);
    const messages = listFormatErrors(row);
    if (error) {
      messages.push(...error.issues.map((issue) => describeIssue(row, issue)));
    } else {
      const earlierRow = rowByEmail.get(data.email);
      if (earlierRow) messages.push(`email "${data.email}": repeats row ${earlierRow.rowNumber}`);
      else rowByEmail.set(data.email, { ...data, rowNumber });
    }
    errors.push(...messages.map((message) => ({ rowNumber, message })));
  }
  return { validRows: [...rowByEmail.values()], errors };
}
