import { z } from 'zod';

// With the u flag, the surrogate range matches unpaired surrogates only.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\uD800-\uDFFF]/gu;

const EARLIEST_TIME = '1000-01-01';
const LATEST_TIME = '9999-12-30T00:00:00.000Z';
const DATE_RANGE_ERROR = 'must be between 1000-01-01 and 9999-12-30';

/** Drops NUL and unpaired surrogates, the only characters that PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Text that a user typed. Its length is counted in Unicode code points, as PostgreSQL counts it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(removeUnstorableCharacters).max(maxLength);
}

/** Like `createTextSchema`, for text that is trimmed and must not be blank. */
export function createRequiredTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(removeUnstorableCharacters).trim().min(minLength).max(maxLength);
}

/** `time` is a date or a normalised timestamp, so it can be compared as a string. */
function isStorableTime(time: string): boolean {
  return time >= EARLIEST_TIME && time <= LATEST_TIME;
}

function normalizeTimestamp(timestamp: string): string {
  const isNormalized = timestamp.length === LATEST_TIME.length && timestamp.endsWith('Z');
  return isNormalized ? timestamp : new Date(timestamp).toISOString();
}

export const idSchema = z.guid().toLowerCase();

/** A calendar date, `YYYY-MM-DD`. It stays a string so that no time zone can shift it. */
export const dateSchema = z.iso.date({ abort: true }).refine(isStorableTime, {
  error: DATE_RANGE_ERROR,
});

/** An ISO 8601 timestamp, normalised to UTC with milliseconds so that strings sort by time. */
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be a timestamp such as 2026-03-15T09:30:00Z or 2026-03-15T10:30:00+01:00',
  })
  .overwrite(normalizeTimestamp)
  .refine(isStorableTime, { error: DATE_RANGE_ERROR, abort: true });
